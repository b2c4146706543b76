import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { readAnswerSheetPhoto, type SheetResult } from '../../app/src/services/omr';
import { parseQuestionCount, reportFailure, resolveArgumentPath } from '../omr/commandLine';
import { resizePhoto } from '../omr/scanning';
import { SAMPLE_SHEET } from '../omr/sheetPdf';

function readPhoto(photo: Buffer, questionCount: number): Promise<SheetResult> {
  return resizePhoto(photo).then(
    (jpeg) => readAnswerSheetPhoto(jpeg, { examNumber: SAMPLE_SHEET.examNumber, questionCount }),
    () => ({ rejection: 'invalid_image' }),
  );
}

async function readSheetPhotos(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { questions: { type: 'string' } },
    allowPositionals: true,
  });
  const questionCount = parseQuestionCount(values.questions);
  if (files.length === 0) throw new Error('At least one PHOTO path is required');

  for (const file of files) {
    const photo = await readFile(resolveArgumentPath(file));
    const startMs = performance.now();
    const result = await readPhoto(photo, questionCount);
    const { answers, flags } = result.rejection === null ? result : { answers: [], flags: [] };
    const flaggedIndexes = flags.map(({ index }) => index);
    const elapsedMs = Math.round(performance.now() - startMs);
    const { rejection } = result;
    console.log(JSON.stringify({ file, rejection, answers, flaggedIndexes, elapsedMs }));
  }
}

readSheetPhotos().catch(reportFailure);
