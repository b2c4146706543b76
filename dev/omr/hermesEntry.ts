// The program that `omr:benchmark` runs on the Hermes VM. It prints one JSON line.
import { readAnswerSheetPhoto } from '../../app/src/services/omr/readAnswerSheet';
import type { ExamIdentity } from '../../app/src/services/omr/types';

declare const print: (text: string) => void;
/** Defined by the script: the JPEG with one character per byte, and the exam that it belongs to. */
declare const INPUT: { jpeg: string; exam: ExamIdentity };

async function readSheet(): Promise<void> {
  const jpeg = new Uint8Array(INPUT.jpeg.length);
  for (let index = 0; index < jpeg.length; index++) jpeg[index] = INPUT.jpeg.charCodeAt(index);
  const stepEndsMs = [Date.now()];
  const recordStep = async () => void stepEndsMs.push(Date.now());
  const { rejection } = await readAnswerSheetPhoto(jpeg, INPUT.exam, recordStep);
  await recordStep();
  const stepsMs = stepEndsMs.slice(1).map((endMs, index) => endMs - stepEndsMs[index]!);
  print(JSON.stringify({ rejection, stepsMs }));
}

readSheet().catch((error: Error) => print(String(error.stack)));
