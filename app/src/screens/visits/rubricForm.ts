import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createId } from '../../services/api/createId';
import { fieldRules } from '../../utils';

export const MAX_SECTION_COUNT = 10;
export const MAX_ITEM_COUNT = 20;

export const itemSchema = z.object({
  id: z.string(),
  title: fieldRules.name,
  english_title: fieldRules.optionalName,
});

export const rubricSchema = z.object({
  sections: z.array(itemSchema.extend({ items: z.array(itemSchema) })),
});

export type RubricControl = Control<z.input<typeof rubricSchema>, unknown, unknown>;

export function createRubricItem() {
  return { id: createId(), title: '', english_title: '' };
}
