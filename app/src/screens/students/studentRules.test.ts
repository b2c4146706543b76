import { studentRules } from './studentRules';

test.each([
  ['٠٥٠ ١٢٣ ٤٥٦٧', '0501234567'],
  ['\u202a+966 (50) 123-4567\u202c', '+966501234567'],
  [' ', null],
])('reads the phone %j as %j', (text, expected) => {
  expect(studentRules.optionalPhone.parse(text)).toBe(expected);
});

test.each(['12345', '05012x4567'])('refuses the phone %j', (text) => {
  expect(studentRules.optionalPhone.safeParse(text).success).toBe(false);
});

test('requires a chosen student', () => {
  expect(studentRules.student.safeParse([]).success).toBe(false);
});
