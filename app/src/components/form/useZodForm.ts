import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { translateIssue } from '../../utils';

/** A form that validates with `schema` on blur and on submit, with translated messages. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: translateIssue }),
    defaultValues,
    mode: 'onTouched',
  });
}
