// Paints a simulated photo: the desk, the page on it, and the light.
import type { GrayImage, Point } from '../../app/src/services/omr';
import { sampleImage } from '../../app/src/services/omr/geometry';
import { PAGE } from '../../app/src/services/omr/layout';
import type { Transform } from './camera';
import type { Conditions } from './conditions';
import type { Random } from './random';
import { PIXELS_PER_MM } from './raster';

const PAPER_LUMINANCE = 240;
const TILE_SIZE_MM = 3;
const CLUTTER_COUNT = 60;
/** A prime, so that the repeating noise does not line up between rows. */
const NOISE_PERIOD = 30_011;

/** Clutter includes dark rings, which resemble the corner markers. */
function paintClutter({ width, height, pixels }: GrayImage, random: Random): void {
  const [centerX, centerY] = [random.getIndex(width), random.getIndex(height)];
  const isRing = random.getBoolean(0.15);
  const radius = width * (isRing ? random.getFloat(0.008, 0.03) : random.getFloat(0.005, 0.08));
  const luminance = random.getIndex(isRing ? 60 : 255);
  const [left, right] = [Math.max(0, Math.round(centerX - radius)), centerX + radius];
  for (let y = Math.max(0, Math.round(centerY - radius)); y < centerY + radius && y < height; y++) {
    for (let x = left; x < right && x < width; x++) {
      const distance = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2) / radius;
      if (!isRing || (distance > 0.45 && distance < 1)) pixels[y * width + x] = luminance;
    }
  }
}

export function paintDesk({ frame, desk }: Conditions, random: Random): GrayImage {
  const luminance = desk === 'white' ? PAPER_LUMINANCE : random.getFloat(25, 190);
  const scene = { ...frame, pixels: new Uint8Array(frame.width * frame.height).fill(luminance) };
  if (desk === 'cluttered') {
    for (let index = 0; index < CLUTTER_COUNT; index++) paintClutter(scene, random);
  }
  return scene;
}

/** Draws the page in small tiles, within each of which the camera's mapping is affine. */
export function paintPage(
  scene: GrayImage,
  page: GrayImage,
  camera: Transform,
  { photocopyScale, inkLuminance }: Conditions,
): void {
  const contrast = (PAPER_LUMINANCE - inkLuminance) / 255;
  const rasterScale = PIXELS_PER_MM / photocopyScale;
  const [centerX, centerY] = [PAGE.width / 2, PAGE.height / 2];
  const samplePrint = (xMm: number, yMm: number): number => {
    const x = (xMm - centerX) * rasterScale + page.width / 2;
    const y = (yMm - centerY) * rasterScale + page.height / 2;
    const isPrinted = x >= 0 && y >= 0 && x < page.width - 1 && y < page.height - 1;
    return isPrinted ? inkLuminance + contrast * sampleImage(page, x, y) : PAPER_LUMINANCE;
  };

  const paintTile = (corner: Point): void => {
    const origin = camera(corner);
    const right = camera({ x: corner.x + TILE_SIZE_MM, y: corner.y });
    const below = camera({ x: corner.x, y: corner.y + TILE_SIZE_MM });
    const [ux, uy] = [right.x - origin.x, right.y - origin.y];
    const [vx, vy] = [below.x - origin.x, below.y - origin.y];
    const area = ux * vy - uy * vx;
    const left = Math.max(0, Math.floor(origin.x + Math.min(0, ux) + Math.min(0, vx)));
    const top = Math.max(0, Math.floor(origin.y + Math.min(0, uy) + Math.min(0, vy)));
    const endX = Math.min(scene.width, origin.x + Math.max(0, ux) + Math.max(0, vx) + 1);
    const endY = Math.min(scene.height, origin.y + Math.max(0, uy) + Math.max(0, vy) + 1);
    for (let y = top; y < endY; y++) {
      for (let x = left; x < endX; x++) {
        const u = ((x - origin.x) * vy - (y - origin.y) * vx) / area;
        const v = ((y - origin.y) * ux - (x - origin.x) * uy) / area;
        // Tiles overlap slightly, so that no pixel falls between two.
        if (u < -0.05 || u > 1.05 || v < -0.05 || v > 1.05) continue;
        scene.pixels[y * scene.width + x] = samplePrint(
          corner.x + u * TILE_SIZE_MM,
          corner.y + v * TILE_SIZE_MM,
        );
      }
    }
  };

  for (let y = 0; y < PAGE.height; y += TILE_SIZE_MM) {
    for (let x = 0; x < PAGE.width; x += TILE_SIZE_MM) paintTile({ x, y });
  }
}

/** Applies exposure, a gradient, a shadow over about half of the page, a narrow shadow and glare. */
export function applyLighting(
  { width, height, pixels }: GrayImage,
  camera: Transform,
  { exposure, shadowTransmission, bandTransmission, glare }: Conditions,
  random: Random,
): void {
  const pickPoint = () => camera({ x: random.getFloat(40, 170), y: random.getFloat(50, 250) });
  const [shadow, band, reflection] = [pickPoint(), pickPoint(), pickPoint()];
  const angle = random.getFloat(0, 2 * Math.PI);
  const [normalX, normalY] = [Math.cos(angle), Math.sin(angle)];
  const penumbra = random.getBoolean(0.5) ? 1 : width * random.getFloat(0.005, 0.1);
  const bandRadius = width * random.getFloat(0.003, 0.012);
  const glareRadius = width * random.getFloat(0.04, 0.2);
  const gradient = random.getSigned(0.3) / height;

  for (let y = 0; y < height; y++) {
    const rowExposure = exposure * (1 + gradient * (y - height / 2));
    for (let x = 0; x < width; x++) {
      const depth = (x - shadow.x) * normalX + (y - shadow.y) * normalY;
      const shade = Math.min(1, Math.max(0, depth / penumbra));
      let light = rowExposure * (1 - shade * (1 - shadowTransmission));
      const bandDistance = Math.abs((x - band.x) * normalY - (y - band.y) * normalX);
      if (bandDistance < bandRadius) light *= bandTransmission;
      let luminance = Math.min(255, pixels[y * width + x]! * light);
      if (glare > 0) {
        const distanceSquared = (x - reflection.x) ** 2 + (y - reflection.y) ** 2;
        const opacity = Math.min(1, glare / (1 + distanceSquared / glareRadius ** 2) ** 2);
        luminance += (255 - luminance) * opacity;
      }
      pixels[y * width + x] = luminance;
    }
  }
}

export function addNoise({ pixels }: GrayImage, deviation: number, random: Random): void {
  // The difference of two uniform values has a standard deviation of 1 / sqrt(6).
  const amplitude = deviation * Math.sqrt(6);
  const samples = Float32Array.from(
    { length: NOISE_PERIOD },
    () => amplitude * (random.getFraction() - random.getFraction()),
  );
  const clampedPixels = new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    clampedPixels[index]! += samples[index % NOISE_PERIOD]!;
  }
}
