import { z } from 'zod';

import { fieldRules } from '../../utils';
import type { PhotoValue } from './NotePhotoField';

export const noteSchema = z.object({
  text: fieldRules.note,
  date: fieldRules.selection,
  is_confidential: z.boolean(),
  photo: z.custom<PhotoValue>(),
});
