import { decode } from 'jpeg-js';

import type { GrayImage, Size } from './types';

/** Decoding time grows with the pixel count, so the resize target is an area. */
export const SCAN_PIXEL_COUNT = 940_000;
/** From 0 to 1, as expo-image-manipulator takes it. */
export const SCAN_JPEG_QUALITY = 0.75;

const MAX_MEGAPIXELS = 4;

/** Returns the size to resize a photo to before reading it. A small photo keeps its size. */
export function getScanSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(SCAN_PIXEL_COUNT / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the luminance of a resized photo, or null when `jpeg` cannot be decoded. */
export function decodePhoto(jpeg: Uint8Array): GrayImage | null {
  let decoded;
  try {
    // Without the colour transform the channels stay YCbCr, so the first is the luminance.
    decoded = decode(jpeg, {
      useTArray: true,
      colorTransform: false,
      formatAsRGBA: false,
      maxResolutionInMP: MAX_MEGAPIXELS,
    });
  } catch {
    return null;
  }
  const { width, height, data } = decoded;
  const pixelCount = width * height;
  const pixels = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) pixels[index] = data[index * 3]!;
  return { width, height, pixels };
}
