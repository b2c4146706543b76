import type { GrayImage } from '../../app/src/services/omr';
import { createCamera } from './camera';
import { createTypicalConditions, type Conditions } from './conditions';
import { fillSheet, type StudentMark } from './marks';
import { createRandom, type Random } from './random';
import { convertToGray, convertToSharp, rasterizePdf } from './raster';
import { addNoise, applyLighting, paintDesk, paintPage } from './scene';

/** The smallest deviation that sharp accepts. */
const MIN_BLUR_PIXELS = 0.3;

/** Returns a JPEG of a rasterised page, as a phone's camera would take it. */
export async function simulatePhoto(page: GrayImage, conditions: Conditions, random: Random) {
  const camera = createCamera(conditions, random);
  const scene = paintDesk(conditions, random);
  paintPage(scene, page, camera, conditions);
  applyLighting(scene, camera, conditions, random);
  const sigma = Math.max(MIN_BLUR_PIXELS, conditions.blur * Math.max(scene.width, scene.height));
  const photo = await convertToGray(convertToSharp(scene).blur({ sigma, minAmplitude: 0.02 }));
  addNoise(photo, conditions.noise, random);
  return convertToSharp(photo).jpeg({ quality: 90, optimizeCoding: false }).toBuffer();
}

interface PhotoOptions {
  questionCount: number;
  isRightToLeft: boolean;
  /** Per question: the filled option, several options, or null for none. */
  answers: (number | number[] | null)[];
  seed: number;
}

/** Fills in a page of a PDF with a pen, and returns a JPEG of it under typical conditions. */
export async function photographSheet(pdfPath: string, pageIndex: number, options: PhotoOptions) {
  const page = (await rasterizePdf(pdfPath))[pageIndex];
  if (!page) throw new RangeError(`${pdfPath} has no page at pageIndex ${pageIndex}`);
  const marks = options.answers.flatMap((answer, questionIndex) =>
    [answer ?? []].flat().map((optionIndex): StudentMark => ({
      questionIndex,
      optionIndex,
      shape: 'fill',
      darkness: 0.8,
    })),
  );
  const random = createRandom(options.seed);
  const filledPage = fillSheet(page, options, marks, random);
  return simulatePhoto(filledPage, createTypicalConditions(random), random);
}
