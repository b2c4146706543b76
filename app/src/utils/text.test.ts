import { getInitial, matchesSearch, parseNumber } from './text';

test.each(['7.5', '٧٫٥', '۷.۵', '7,5', ' \u200f7.50 '])('%s parses as 7.5', (text) => {
  expect(parseNumber(text)).toBe(7.5);
});

test.each(['', '1,000', '1e3', '7.5.1', 'سبعة'])('"%s" is not a number', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test.each([
  ['أحمد', 'احمد'],
  ['حمزة', 'حمزه'],
  ['مصطفى', 'مصطفي'],
  ['مُحَمَّـد', 'محمد'],
  ['خالد سعد العتيبي', 'العتيبي خالد'],
])('%s is found by %s', (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('a search needs every word', () => {
  expect(matchesSearch('خالد العتيبي', 'خالد الحربي')).toBe(false);
});

test('an initial skips the honorific', () => {
  expect(getInitial('أ. خالد العتيبي')).toBe('خ');
});
