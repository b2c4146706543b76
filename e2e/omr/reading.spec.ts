import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { readAnswerSheetPhoto, type SheetReading } from '../../app/src/services/omr';
import { IDEAL_CONDITIONS, type Conditions } from '../../dev/omr/conditions';
import { printSheets, type PrintedSheet } from '../../dev/omr/evaluation';
import { fillSheet, type MarkShape, type StudentMark } from '../../dev/omr/marks';
import { createRandom } from '../../dev/omr/random';
import { convertToSharp } from '../../dev/omr/raster';
import { resizePhoto } from '../../dev/omr/scanning';
import { simulatePhoto } from '../../dev/omr/simulator';

test.describe.configure({ mode: 'default' });

const ANSWERS = [0, 1, 2, 3, 3, 2, 1, 0];
let sheet: PrintedSheet;

test.beforeAll(async () => {
  sheet = (await printSheets('ar', [ANSWERS.length]))[0]!;
});

function createMark(questionIndex: number, optionIndex: number, shape: MarkShape = 'fill') {
  return { questionIndex, optionIndex, shape, darkness: shape === 'erasure' ? 0.15 : 0.8 };
}

const CLEAR_MARKS = ANSWERS.map((optionIndex, index) => createMark(index, optionIndex));
const LATER_MARKS = CLEAR_MARKS.slice(1);

function takePhoto(conditions: Partial<Conditions> = {}, marks: StudentMark[] = CLEAR_MARKS) {
  const random = createRandom(1);
  const page = fillSheet(sheet.page, sheet.code, marks, random);
  return simulatePhoto(page, { ...IDEAL_CONDITIONS, ...conditions }, random);
}

async function readPhoto(photo: Buffer, exam = sheet.code) {
  return readAnswerSheetPhoto(await resizePhoto(photo), exam);
}

const READABLE_CONDITIONS: Record<string, Partial<Conditions>> = {
  upright: {},
  'upside down': { rotation: Math.PI },
  sideways: { rotation: Math.PI / 2 },
  'half in shadow': { shadowTransmission: 0.4 },
  curled: { curlMm: 25, tilt: 0.4 },
  'on a white desk': { desk: 'white' },
  'among dark rings': { desk: 'cluttered', coverage: 0.5 },
};

for (const [name, conditions] of Object.entries(READABLE_CONDITIONS)) {
  test(`reads clear marks without flags: ${name}`, async () => {
    const result = await readPhoto(await takePhoto(conditions));

    expect(result).toMatchObject({
      answers: ANSWERS,
      flags: [],
      seatNumber: sheet.code.seatNumber,
    });
  });
}

const FIRST_ROWS: [string, StudentMark[], number | null, string | undefined][] = [
  ['no mark', [], null, 'blank'],
  ['two marks', [createMark(0, 1), createMark(0, 2)], null, 'double'],
  ['only an erasure', [createMark(0, 1, 'erasure')], null, 'blank'],
  ['a mark and an erasure', [createMark(0, 1), createMark(0, 2, 'erasure')], 1, undefined],
  ['a tick', [createMark(0, 3, 'tick')], 3, 'uncertain'],
  ['a mark and a tick', [createMark(0, 1), createMark(0, 3, 'tick')], 1, 'uncertain'],
];

for (const [name, marks, expectedAnswer, expectedReason] of FIRST_ROWS) {
  test(`classifies a row with ${name}`, async () => {
    const result = (await readPhoto(
      await takePhoto({}, [...marks, ...LATER_MARKS]),
    )) as SheetReading;

    expect([result.answers[0], result.flags[0]?.reason]).toEqual([expectedAnswer, expectedReason]);
  });
}

test('flags a fill beside a tick that blur has smoothed', async () => {
  const marks = [createMark(0, 1), createMark(0, 3, 'tick'), ...LATER_MARKS];

  const result = await readPhoto(await takePhoto({ blur: 0.002 }, marks));

  expect(result).toMatchObject({ flags: [{ index: 0, optionIndexes: [1, 3] }] });
});

test('lists both options of a double mark', async () => {
  const photo = await takePhoto({}, [createMark(0, 3), createMark(0, 1), ...LATER_MARKS]);

  expect(await readPhoto(photo)).toMatchObject({ flags: [{ index: 0, optionIndexes: [1, 3] }] });
});

test('flags every question of an unfilled sheet as blank', async () => {
  expect(await readPhoto(await takePhoto({}, []))).toMatchObject({
    answers: ANSWERS.map(() => null),
    flags: ANSWERS.map((_, index) => ({ index, reason: 'blank' })),
  });
});

test("lists the page's own top-left corner first in an upside-down photo", async () => {
  const { corners } = (await readPhoto(await takePhoto({ rotation: Math.PI }))) as SheetReading;

  expect(corners[0]!.x).toBeGreaterThan(corners[2]!.x);
  expect(corners[0]!.y).toBeGreaterThan(corners[2]!.y);
});

test('applies a mirroring EXIF orientation before reading', async () => {
  const photo = sharp(await takePhoto())
    .flop()
    .withMetadata({ orientation: 2 });

  expect(await readPhoto(await photo.toBuffer())).toMatchObject({ answers: ANSWERS });
});

test('yields between steps', async () => {
  let yieldCount = 0;

  await readAnswerSheetPhoto(await resizePhoto(await takePhoto()), sheet.code, async () => {
    yieldCount++;
  });

  expect(yieldCount).toBeGreaterThanOrEqual(3);
});

const REJECTED_PHOTOS: Record<string, () => Promise<Buffer>> = {
  mirrored: async () =>
    sharp(await takePhoto())
      .flop()
      .toBuffer(),
  cropped: async () =>
    sharp(await takePhoto())
      .extract({ left: 0, top: 0, width: 1200, height: 1000 })
      .toBuffer(),
  too_dark: () => takePhoto({ exposure: 0.02 }),
  too_blurred: () => takePhoto({ blur: 0.004 }),
  no_sheet: () => takePhoto({ inkLuminance: 240 }),
};

for (const [rejection, createPhoto] of Object.entries(REJECTED_PHOTOS)) {
  test(`rejects a photo as ${rejection}`, async () => {
    expect(await readPhoto(await createPhoto())).toEqual({ rejection });
  });
}

test("rejects another exam's sheet", async () => {
  const exam = { ...sheet.code, examNumber: sheet.code.examNumber + 1 };

  expect(await readPhoto(await takePhoto(), exam)).toEqual({ rejection: 'other_exam' });
});

test('rejects a sheet printed with another question count', async () => {
  const exam = { ...sheet.code, questionCount: 9 };

  expect(await readPhoto(await takePhoto(), exam)).toEqual({ rejection: 'other_question_count' });
});

async function readWithBlackAreas(topsMm: number[]) {
  const pixelsPerMm = sheet.page.width / 210;
  const input = { create: { width: 300, height: 60, channels: 3, background: 'black' } } as const;
  const areas = topsMm.map((top) => ({ input, left: 300, top: Math.round(top * pixelsPerMm) }));
  return readPhoto(await convertToSharp(sheet.page).composite(areas).jpeg().toBuffer());
}

test('reads the seat number when one copy of the code is inked over', async () => {
  expect(await readWithBlackAreas([13])).toMatchObject({ seatNumber: sheet.code.seatNumber });
});

test('rejects a sheet when both copies of the code are inked over', async () => {
  expect(await readWithBlackAreas([13, 274])).toEqual({ rejection: 'unreadable_code' });
});
