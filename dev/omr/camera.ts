// The geometry of a simulated photo: a curled page under a tilted camera with an imperfect lens.
import type { Point } from '../../app/src/services/omr';
import { PAGE } from '../../app/src/services/omr/layout';
import type { Conditions } from './conditions';
import type { Random } from './random';

export type Transform = (point: Point) => Point;

const CAMERA_DISTANCE_MM = 380;

function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function createPerspective({ curlMm, tilt, rotation }: Conditions, random: Random): Transform {
  const tiltDirection = random.getFloat(0, 2 * Math.PI);
  const curlDirection = random.getFloat(0, 2 * Math.PI);
  const curlPhase = random.getFloat(0, 2 * Math.PI);
  const curlWavelength = random.getFloat(260, 600);
  return ({ x, y }) => {
    const centered = { x: x - PAGE.width / 2, y: y - PAGE.height / 2 };
    const curlAngle = (2 * Math.PI * rotatePoint(centered, curlDirection).x) / curlWavelength;
    const elevation = (curlMm * Math.sin(curlAngle + curlPhase)) / 2;
    const aligned = rotatePoint(centered, tiltDirection);
    const tilted = rotatePoint({ x: aligned.y, y: elevation }, tilt);
    const scale = CAMERA_DISTANCE_MM / (CAMERA_DISTANCE_MM - tilted.y);
    return rotatePoint({ x: aligned.x * scale, y: tilted.x * scale }, rotation - tiltDirection);
  };
}

/** Returns the mapping from page millimetres to the photo's pixels. */
export function createCamera(conditions: Conditions, random: Random): Transform {
  const { frame, coverage, lensDistortion } = conditions;
  const applyPerspective = createPerspective(conditions, random);
  const outline = [0, 0.5, 1].flatMap((u) =>
    [0, 0.5, 1].map((v) => applyPerspective({ x: u * PAGE.width, y: v * PAGE.height })),
  );
  const [xs, ys] = [outline.map(({ x }) => x), outline.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const scale = coverage * Math.min(frame.width / width, frame.height / height);
  const offsetX = random.getFraction() * (frame.width - width * scale) - frame.width / 2;
  const offsetY = random.getFraction() * (frame.height - height * scale) - frame.height / 2;
  const cornerRadius = Math.hypot(frame.width, frame.height) / 2;

  return (point) => {
    const projected = applyPerspective(point);
    const x = (projected.x - left) * scale + offsetX;
    const y = (projected.y - top) * scale + offsetY;
    const magnification = 1 + lensDistortion * ((x * x + y * y) / cornerRadius ** 2 - 1);
    return { x: x * magnification + frame.width / 2, y: y * magnification + frame.height / 2 };
  };
}
