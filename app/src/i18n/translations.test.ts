import { i18n, translateError, translations } from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function findMissingPluralKeys(tree: object, forms: string[]) {
  const keys = listKeys(tree);
  return keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !keys.includes(key));
}

const listBaseKeys = (tree: object) =>
  new Set(listKeys(tree).map((key) => key.replace(PLURAL_SUFFIX, '')));

test('Arabic and English have the same keys', () => {
  expect(listBaseKeys(translations.ar)).toEqual(listBaseKeys(translations.en));
});

test('every Arabic plural has all six forms', () => {
  expect(findMissingPluralKeys(translations.ar, ['zero', 'one', 'two', 'few', 'many'])).toEqual([]);
});

test('every English plural has a singular', () => {
  expect(findMissingPluralKeys(translations.en, ['one'])).toEqual([]);
});

test('no error code has messages in two features', () => {
  const codes = Object.values(translations.en).flatMap((feature) =>
    Object.keys('errors' in feature ? feature.errors : {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test.each([
  [2, 'طالبان'],
  [3, '3 طلاب'],
  [29, '29 طالبًا'],
  [100, '100 طالب'],
])('a count of %i takes its Arabic form', (count, expected) => {
  expect(i18n.t('common.counts.students', { count })).toBe(expected);
});

test('an error is translated by its code', () => {
  expect(translateError({ code: 'forbidden' })).toBe('هذا الإجراء خارج صلاحياتك.');
});

test('an unknown error code is never shown', () => {
  expect(translateError({ code: 'added_by_a_newer_server' })).toBe(
    'حدث خطأ غير متوقع. أعد المحاولة بعد قليل.',
  );
});
