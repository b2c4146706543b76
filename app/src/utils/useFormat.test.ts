import { createFormatter } from './useFormat';

// Saturday in UTC, and already Sunday 00:30 in Riyadh.
const clock = { timeZone: 'Asia/Riyadh', getNow: () => new Date('2027-01-09T21:30:00Z') };
const arabic = createFormatter('ar', clock);
const english = createFormatter('en', clock);

test('an Arabic date leads with the Hijri calendar', () => {
  expect(arabic.formatFullDate('2027-01-11')).toBe('الاثنين 3 شعبان، 11 يناير');
});

test('an English date leads with the Gregorian calendar', () => {
  expect(english.formatFullDate('2027-01-11')).toBe('Monday 11 Jan, 3 Shaban');
});

test("today is the school's date, not the UTC date", () => {
  expect(english.formatRelativeDate('2027-01-10')).toBe('Today');
});

test("an instant shows the school's time", () => {
  expect(arabic.formatTime('2027-01-11T05:30:00Z')).toBe('8:30');
});

test('a time of day is not shifted', () => {
  expect(arabic.formatTime('07:45:00')).toBe('7:45');
});

test('a recent instant shows the elapsed minutes', () => {
  expect(arabic.formatTimeAgo('2027-01-09T21:21:00Z')).toBe('منذ 9 دقائق');
});

test('an Arabic class name counts years within its stage', () => {
  expect(arabic.formatClass({ grade: 8, section: 'ب' })).toBe('ثاني متوسط ب');
  expect(arabic.formatShortClass({ grade: 8, section: 'ب' })).toBe('2 / ب');
});

test('an English class name has a Latin section letter', () => {
  expect(english.formatClass({ grade: 8, section: 'ب' })).toBe('Grade 8 B');
});

test('a list isolates a part in the other script', () => {
  expect(english.formatList(['رياضيات', null, '12 students'])).toBe(
    '\u2068رياضيات\u2069, 12 students',
  );
});

test('a date range names a shared month once', () => {
  expect(english.formatDateRange('2027-01-31', '2027-02-04')).toBe(
    '31 Jan – 4 Feb, 23 – 27 Shaban',
  );
});
