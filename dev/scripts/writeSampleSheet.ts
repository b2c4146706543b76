import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { BUBBLE_RADIUS, getQuestionBlocks } from '../../app/src/services/omr/layout';
import { parseQuestionCount, reportFailure, resolveArgumentPath } from '../omr/commandLine';
import { SAMPLE_SHEET, writeSheetPdf } from '../omr/sheetPdf';

async function writeSampleSheet(): Promise<void> {
  const { values } = parseArgs({
    options: { questions: { type: 'string' }, 'output-directory': { type: 'string' } },
  });
  const questionCount = parseQuestionCount(values.questions);
  if (!values['output-directory']) throw new Error('--output-directory is required');
  const directory = resolveArgumentPath(values['output-directory']);

  await mkdir(directory, { recursive: true });
  await writeSheetPdf(
    path.join(directory, 'sheet.pdf'),
    [{ ...SAMPLE_SHEET, questionCount }],
    'ar',
  );
  const questions = getQuestionBlocks({ questionCount, isRightToLeft: true })
    .flat()
    .map(({ bubbles }) => bubbles.map(({ x, y }) => [x, y]));
  const layout = { bubbleRadiusMm: BUBBLE_RADIUS, questions };
  await writeFile(path.join(directory, 'layout.json'), `${JSON.stringify(layout)}\n`);
}

writeSampleSheet().catch(reportFailure);
