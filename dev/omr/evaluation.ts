// Measures the reader on seeded simulated photos of the real printed sheet.
import path from 'node:path';

import {
  readAnswerSheetPhoto,
  type GrayImage,
  type SheetCode,
  type SheetResult,
} from '../../app/src/services/omr';
import { createHarshConditions, createTypicalConditions } from './conditions';
import { fillSheet } from './marks';
import { createRandom } from './random';
import { rasterizePdf, withTemporaryDirectory } from './raster';
import { resizePhoto } from './scanning';
import { SAMPLE_SHEET, writeSheetPdf } from './sheetPdf';
import { simulatePhoto } from './simulator';
import { generateAnswers } from './students';

export interface PrintedSheet {
  code: SheetCode;
  page: GrayImage;
}

export type Severity = 'typical' | 'harsh';

/**
 * - `exact`: every answer is right, and every blank and double is flagged.
 * - `flagged`: some answer differs, and each one that does is flagged.
 * - `wrong`: an answer differs without a flag, or the seat number differs.
 */
export type Outcome = 'exact' | 'flagged' | 'rejected' | 'wrong';

export interface Trial {
  seed: number;
  outcome: Outcome;
  singleMarkCount: number;
  flaggedSingleMarkCount: number;
  /** The single marks that have an erasure in their row. They are among `singleMarkCount`. */
  correctedMarkCount: number;
  flaggedCorrectedMarkCount: number;
}

const QUESTION_COUNTS = { ar: [1, 10, 20, 37, 60, 100], en: [3, 25, 81, 100] };

export function printSheets(language: 'ar' | 'en', questionCounts = QUESTION_COUNTS[language]) {
  const codes = questionCounts.map((questionCount) => {
    const random = createRandom(questionCount);
    const [examNumber, seatNumber] = [random.getIndex(2 ** 24), random.getIndex(256)];
    return { examNumber, seatNumber, questionCount, isRightToLeft: language === 'ar' };
  });
  return withTemporaryDirectory(async (directory): Promise<PrintedSheet[]> => {
    const pdfPath = path.join(directory, 'sheets.pdf');
    await writeSheetPdf(
      pdfPath,
      codes.map((code) => ({ ...SAMPLE_SHEET, ...code })),
      language,
    );
    const pages = await rasterizePdf(pdfPath);
    return pages.map((page, index) => ({ page, code: codes[index]! }));
  });
}

/** Returns a filled and photographed sheet, resized as in the app. */
export async function createScan({ code, page }: PrintedSheet, seed: number, severity: Severity) {
  const random = createRandom(seed);
  const isHarsh = severity === 'harsh';
  const conditions = isHarsh ? createHarshConditions(random) : createTypicalConditions(random);
  const { marks, expectedAnswers } = generateAnswers(code.questionCount, isHarsh, random);
  const photo = await simulatePhoto(fillSheet(page, code, marks, random), conditions, random);
  return { jpeg: await resizePhoto(photo), expectedAnswers, conditions, marks };
}

function getOutcome(result: SheetResult, seatNumber: number, expected: (number | null)[]): Outcome {
  if (result.rejection !== null) return 'rejected';
  const isFlagged = (index: number) => result.flags.some((flag) => flag.index === index);
  const isRight = (index: number) => result.answers[index] === expected[index];
  const isSafe = expected.every(
    (answer, index) => isFlagged(index) || (isRight(index) && answer !== null),
  );
  if (!isSafe || result.seatNumber !== seatNumber) return 'wrong';
  return expected.every((_, index) => isRight(index)) ? 'exact' : 'flagged';
}

async function runTrial(sheet: PrintedSheet, seed: number, severity: Severity): Promise<Trial> {
  const { jpeg, expectedAnswers, marks } = await createScan(sheet, seed, severity);
  const result = await readAnswerSheetPhoto(jpeg, sheet.code);
  const isRead = result.rejection === null;
  const flags = isRead ? result.flags : [];
  const correctedIndexes = marks
    .filter((mark) => isRead && mark.shape === 'erasure')
    .map((mark) => mark.questionIndex)
    .filter((index) => expectedAnswers[index] !== null);
  return {
    seed,
    outcome: getOutcome(result, sheet.code.seatNumber, expectedAnswers),
    singleMarkCount: isRead ? expectedAnswers.filter((answer) => answer !== null).length : 0,
    flaggedSingleMarkCount: flags.filter(({ index }) => expectedAnswers[index] !== null).length,
    correctedMarkCount: correctedIndexes.length,
    flaggedCorrectedMarkCount: flags.filter(({ index }) => correctedIndexes.includes(index)).length,
  };
}

/** Runs one trial for each of `count` consecutive seeds, and returns the seeds by outcome. */
export async function evaluateReader(firstSeed: number, count: number, severity: Severity) {
  const sheets = [...(await printSheets('ar')), ...(await printSheets('en'))];
  const seeds: Record<Outcome, number[]> = { exact: [], flagged: [], rejected: [], wrong: [] };
  const summary = {
    seeds,
    singleMarkCount: 0,
    flaggedSingleMarkCount: 0,
    correctedMarkCount: 0,
    flaggedCorrectedMarkCount: 0,
  };
  let nextSeed = firstSeed;
  const runTrials = async () => {
    while (nextSeed < firstSeed + count) {
      const seed = nextSeed++;
      const trial = await runTrial(sheets[seed % sheets.length]!, seed, severity);
      seeds[trial.outcome].push(seed);
      summary.singleMarkCount += trial.singleMarkCount;
      summary.flaggedSingleMarkCount += trial.flaggedSingleMarkCount;
      summary.correctedMarkCount += trial.correctedMarkCount;
      summary.flaggedCorrectedMarkCount += trial.flaggedCorrectedMarkCount;
    }
  };
  // With two trials in flight, sharp's threads work while JavaScript runs.
  await Promise.all([runTrials(), runTrials()]);
  return summary;
}
