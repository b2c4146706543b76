import { measureBlock, type BubbleMeasurement } from './bubbles';
import { classifyRows } from './classification';
import { readSheetCode } from './codeReading';
import type { Projection } from './geometry';
import { getQuestionBlocks, PAGE } from './layout';
import { findMarkers } from './markers';
import { decodePhoto } from './photo';
import { listPoses } from './poses';
import { explainMissingSheet, isResolved, isTooDark, measureExposure } from './quality';
import { registerPage } from './registration';
import type { ExamIdentity, GrayImage, SheetCode, SheetRejection, SheetResult } from './types';
import { getEmptyBubble } from './visibility';

/** Awaited between steps, so that the caller can let the screen update. */
export type YieldControl = () => Promise<void>;

interface LocatedSheet {
  rejection: null;
  code: SheetCode;
  project: Projection;
}

const BLOCKS_PER_STEP = 5;

/** Tries each pose until one shows the registration marks and a valid code. */
async function locateSheet(
  image: GrayImage,
  yieldControl?: YieldControl,
): Promise<LocatedSheet | SheetRejection> {
  const markers = findMarkers(image);
  let isPageFound = false;
  for (const pose of listPoses(image, markers)) {
    await yieldControl?.();
    const project = registerPage(image, pose.project);
    if (!project) continue;
    isPageFound = true;
    const code = readSheetCode(image, project);
    if (code)
      return pose.isMirrored ? { rejection: 'mirrored' } : { rejection: null, code, project };
  }
  return { rejection: isPageFound ? 'unreadable_code' : explainMissingSheet(image, markers) };
}

/** Reads a photo of one of `exam`'s answer sheets. The result depends only on the arguments. */
export async function readAnswerSheet(
  image: GrayImage,
  exam: ExamIdentity,
  yieldControl?: YieldControl,
): Promise<SheetResult> {
  const sheet = await locateSheet(image, yieldControl);
  if (sheet.rejection !== null) return sheet;
  const { code, project } = sheet;
  if (code.examNumber !== exam.examNumber) return { rejection: 'other_exam' };
  if (code.questionCount !== exam.questionCount) return { rejection: 'other_question_count' };

  const { inkDarkness, isUnderexposed } = measureExposure(image, project);
  if (isUnderexposed) return { rejection: 'too_dark' };

  const blocks: BubbleMeasurement[][][] = [];
  for (const [index, block] of getQuestionBlocks(code).entries()) {
    if (index % BLOCKS_PER_STEP === 0) await yieldControl?.();
    blocks.push(measureBlock(image, project, block));
  }
  if (!isResolved(getEmptyBubble(blocks.flat()), inkDarkness)) {
    return { rejection: isTooDark(image) ? 'too_dark' : 'too_blurred' };
  }

  const decisions = classifyRows(blocks, inkDarkness);
  const { width, height } = PAGE;
  return {
    rejection: null,
    examNumber: code.examNumber,
    seatNumber: code.seatNumber,
    answers: decisions.map(({ answer }) => answer),
    flags: decisions.flatMap(({ reason, optionIndexes }, index) =>
      reason ? [{ index, reason, optionIndexes }] : [],
    ),
    corners: [project(0, 0), project(width, 0), project(width, height), project(0, height)],
  };
}

/** Decodes a JPEG already resized to `getScanSize`, and reads it. */
export async function readAnswerSheetPhoto(
  jpeg: Uint8Array,
  exam: ExamIdentity,
  yieldControl?: YieldControl,
): Promise<SheetResult> {
  const image = decodePhoto(jpeg);
  if (!image) return { rejection: 'invalid_image' };
  await yieldControl?.();
  return readAnswerSheet(image, exam, yieldControl);
}
