import fc from 'fast-check';

import { decodeSheetCode, encodeSheetCode, MAX_EXAM_NUMBER, MAX_SEAT_NUMBER } from './sheetCode';

const codes = fc.record({
  examNumber: fc.integer({ min: 0, max: MAX_EXAM_NUMBER }),
  seatNumber: fc.integer({ min: 0, max: MAX_SEAT_NUMBER }),
  questionCount: fc.integer({ min: 1, max: 100 }),
  isRightToLeft: fc.boolean(),
});

it('decodes what it encodes', () => {
  const property = fc.property(codes, (code) => {
    expect(decodeSheetCode(encodeSheetCode(code))).toEqual(code);
  });

  fc.assert(property, { seed: 1 });
});

it('detects every error of up to three bits', () => {
  const errors = fc.uniqueArray(fc.nat(55), { minLength: 1, maxLength: 3 });
  const property = fc.property(codes, errors, (code, indexes) => {
    const bits = encodeSheetCode(code).map((bit, index) => bit !== indexes.includes(index));
    expect(decodeSheetCode(bits)).toBeNull();
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it.each([true, false])('refuses a strip whose bits are all %s', (bit) => {
  expect(decodeSheetCode(Array(56).fill(bit))).toBeNull();
});

it.each([
  ['examNumber', 2 ** 24],
  ['seatNumber', 256],
  ['questionCount', 0],
  ['questionCount', 101],
])('refuses to encode %s %d', (name, value) => {
  const code = { examNumber: 1, seatNumber: 1, questionCount: 1, isRightToLeft: true };

  expect(() => encodeSheetCode({ ...code, [name]: value })).toThrow(name);
});
