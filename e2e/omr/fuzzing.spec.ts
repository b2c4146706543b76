import { expect, test } from '@playwright/test';

import { readAnswerSheet, readAnswerSheetPhoto } from '../../app/src/services/omr';
import { createRandom, type Random } from '../../dev/omr/random';
import { convertToSharp } from '../../dev/omr/raster';

const EXAM = { examNumber: 1, questionCount: 20 };

function createNoise(width: number, height: number, random: Random) {
  const pixels = Uint8Array.from({ length: width * height }, () => random.getIndex(256));
  return { width, height, pixels };
}

function createJpeg(random: Random): Promise<Buffer> {
  return convertToSharp(createNoise(61, 47, random))
    .jpeg()
    .toBuffer();
}

test('rejects noise of empty, tiny and odd sizes', async () => {
  const random = createRandom(1);
  const sides = [0, 1, 2, 3, 9, 17, 55, 301];
  for (const width of sides) {
    for (const height of sides) {
      const result = await readAnswerSheet(createNoise(width, height, random), EXAM);

      expect(result.rejection, `${width} x ${height}`).not.toBeNull();
    }
  }
});

test('rejects a field of rings, in which many quadrilaterals resemble a page', async () => {
  for (const pitch of [24, 37, 60, 110]) {
    const pixels = Uint8Array.from({ length: 700 * 900 }, (_, index) => {
      const [x, y] = [index % 700, Math.floor(index / 700)];
      const radius = Math.hypot((x % pitch) - pitch / 2, (y % pitch) - pitch / 2);
      return radius > 3.5 && radius < 8.5 ? 20 : 230;
    });

    const result = await readAnswerSheet({ width: 700, height: 900, pixels }, EXAM);

    expect(result.rejection, `pitch ${pitch}`).not.toBeNull();
  }
});

test('rejects a truncated JPEG as invalid', async () => {
  const jpeg = await createJpeg(createRandom(2));
  for (let length = 0; length < jpeg.length; length += 13) {
    const result = await readAnswerSheetPhoto(jpeg.subarray(0, length), EXAM);

    expect(result.rejection, `length ${length}`).toBe('invalid_image');
  }
});

test('rejects a JPEG with corrupted bytes', async () => {
  const random = createRandom(3);
  const jpeg = await createJpeg(random);
  for (let attempt = 0; attempt < 500; attempt++) {
    const corrupted = Uint8Array.from(jpeg);
    // Most changes go to the headers, which declare the size and the tables.
    for (const end of [200, 400, jpeg.length])
      corrupted[random.getIndex(end)] = random.getIndex(256);

    expect((await readAnswerSheetPhoto(corrupted, EXAM)).rejection).not.toBeNull();
  }
});
