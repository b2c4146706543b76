import { z } from 'zod';

import { fieldRules, translateIssue } from './fieldRules';

test('a number field accepts Arabic-Indic digits', () => {
  expect(fieldRules.number().parse('٧٫٥')).toBe(7.5);
});

test('a blank optional number is null, not zero', () => {
  expect(fieldRules.optionalNumber().parse(' ')).toBeNull();
});

test.each([
  ['a blank name', fieldRules.name, '  ', 'هذا الحقل مطلوب'],
  ['a long name', fieldRules.name, 'م'.repeat(201), 'الحد الأقصى لعدد الأحرف 200'],
  ['a bad email', fieldRules.email, 'khalid@', 'اكتب بريدًا صحيحًا، مثل name@school.sa'],
  ['text as a number', fieldRules.number(), 'abc', 'اكتب رقمًا'],
  ['a fraction as an integer', fieldRules.number(z.int()), '1.5', 'اكتب عددًا صحيحًا بلا كسور'],
  ['a number past its limit', fieldRules.number(z.number().max(10)), '11', 'أعلى قيمة مقبولة 10'],
])('%s gets its own message', (_, rule, input, expected) => {
  expect(rule.safeParse(input, { error: translateIssue }).error?.issues[0]?.message).toBe(expected);
});
