import { z } from 'zod';

import type { Indicator } from '../../hooks/plan';
import { i18n } from '../../i18n';
import { fieldRules } from '../../utils';

export const SOURCES = [
  'manual',
  'attendance_rate',
  'sheets_submitted',
  'covers_filled',
  'visits_done',
] as const;
export const DIRECTIONS = ['higher', 'lower'] as const;

const quantity = fieldRules.number(z.number().min(0).max(1_000_000_000));
const shortText = z.string().trim().max(40);

export function isComputedRate(source: Indicator['source']): boolean {
  return source !== 'manual' && source !== 'visits_done';
}

export const indicatorSchema = z
  .object({
    name: fieldRules.name,
    source: z.enum(SOURCES),
    direction: z.enum(DIRECTIONS),
    target: quantity,
    unit: shortText,
    owner_id: fieldRules.optionalSelection,
  })
  .refine(({ source, target }) => !isComputedRate(source) || target <= 100, {
    path: ['target'],
    error: () => i18n.t('validation.maximum', { limit: 100 }),
  });

export const valueSchema = z.object({
  value: quantity,
  measured_on: fieldRules.selection,
  period: shortText,
});
