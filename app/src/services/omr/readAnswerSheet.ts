import { measureBlock, type BubbleMeasurement } from './bubbles';
import { classifyRows } from './classification';
import { readSheetCode } from './codeReading';
import type { Projection } from './geometry';
import { getQuestionBlocks, PAGE } from './layout';
import { DISTANT_PROBE_RADII, findMarkers, PROBE_RADII, type Marker } from './markers';
import { decodePhoto } from './photo';
import { listPoses } from './poses';
import { explainMissingSheet, isResolved, isTooDark, measureExposure } from './quality';
import { registerPage } from './registration';
import { isBlockRegistered, listVerifiedMarks } from './registrationCheck';
import type {
  ExamIdentity,
  GrayImage,
  Point,
  SheetCode,
  SheetRejection,
  SheetResult,
} from './types';
import { getEmptyBubble } from './visibility';

/** Awaited between steps, so that the caller can let the screen update. */
export type YieldControl = () => Promise<void>;

interface LocatedSheet {
  rejection: null;
  code: SheetCode;
  project: Projection;
  verifiedMarks: Point[];
}

const BLOCKS_PER_STEP = 5;

/** Tries each pose until one shows the registration marks and a valid code. */
async function fitSheet(
  image: GrayImage,
  markers: Marker[],
  yieldControl?: YieldControl,
): Promise<LocatedSheet | SheetRejection | null> {
  let isPageFound = false;
  for (const pose of listPoses(image, markers)) {
    await yieldControl?.();
    const project = registerPage(image, pose.project);
    if (!project) continue;
    isPageFound = true;
    const code = readSheetCode(image, project);
    if (!code) continue;
    if (pose.isMirrored) return { rejection: 'mirrored' };
    const verifiedMarks = listVerifiedMarks(image, project, pose.project);
    return { rejection: null, code, project, verifiedMarks };
  }
  return isPageFound ? { rejection: 'unreadable_code' } : null;
}

/** Searches for small markers only when the faster search finds no page. */
async function locateSheet(
  image: GrayImage,
  yieldControl?: YieldControl,
): Promise<LocatedSheet | SheetRejection> {
  const markers = findMarkers(image, PROBE_RADII);
  const sheet = await fitSheet(image, markers, yieldControl);
  if (sheet) return sheet;
  await yieldControl?.();
  const distantSheet = await fitSheet(image, findMarkers(image, DISTANT_PROBE_RADII), yieldControl);
  return distantSheet ?? { rejection: explainMissingSheet(image, markers) };
}

/** Reads a photo of one of `exam`'s answer sheets. The result depends only on the arguments. */
export async function readAnswerSheet(
  image: GrayImage,
  exam: ExamIdentity,
  yieldControl?: YieldControl,
): Promise<SheetResult> {
  const sheet = await locateSheet(image, yieldControl);
  if (sheet.rejection !== null) return sheet;
  const { code, project, verifiedMarks } = sheet;
  if (code.examNumber !== exam.examNumber) return { rejection: 'other_exam' };
  if (code.questionCount !== exam.questionCount) return { rejection: 'other_question_count' };

  const { inkDarkness, isUnderexposed } = measureExposure(image, project);
  if (isUnderexposed) return { rejection: 'too_dark' };

  const blocks: BubbleMeasurement[][][] = [];
  const questionBlocks = getQuestionBlocks(code);
  for (const [index, block] of questionBlocks.entries()) {
    if (index % BLOCKS_PER_STEP === 0) await yieldControl?.();
    blocks.push(measureBlock(image, project, block));
  }
  if (!isResolved(getEmptyBubble(blocks.flat()), inkDarkness, project)) {
    return { rejection: isTooDark(image) ? 'too_dark' : 'too_blurred' };
  }

  const registeredBlocks = blocks.filter((_, index) =>
    isBlockRegistered(questionBlocks[index]!, verifiedMarks),
  );
  const decisions = classifyRows(blocks, registeredBlocks, inkDarkness);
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
