import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sharp, { type Sharp } from 'sharp';

import type { GrayImage } from '../../app/src/services/omr';
import { PYTHON_PATH } from '../scripts/paths';

export const PIXELS_PER_MM = 6;
const POINTS_PER_MM = 72 / 25.4;

export function convertToSharp({ width, height, pixels }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function convertToGray(image: Sharp): Promise<GrayImage> {
  const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** Calls `callback` with a new directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dawam-omr-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Renders every page with PDFium, at `PIXELS_PER_MM`. */
export function rasterizePdf(pdfPath: string): Promise<GrayImage[]> {
  return withTemporaryDirectory(async (directory) => {
    const scale = String(PIXELS_PER_MM / POINTS_PER_MM);
    const options = ['--output', directory, '--format', 'png', '--scale', scale, '--linear'];
    await promisify(execFile)(PYTHON_PATH, ['-m', 'pypdfium2_cli', 'render', pdfPath, ...options]);
    // The page numbers in the file names are zero-padded.
    const fileNames = (await readdir(directory)).sort();
    return Promise.all(fileNames.map((name) => convertToGray(sharp(path.join(directory, name)))));
  });
}
