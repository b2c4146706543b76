import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { fieldRules } from '../../utils';

export const ROLES = ['teacher', 'counsellor', 'deputy', 'principal'] as const;
export const DUTIES = ['student_affairs', 'staff_affairs', 'gate', 'activities', 'plan'] as const;

export const staffSchema = z
  .object({
    full_name: fieldRules.name,
    email: fieldRules.optionalEmail,
    role: z.enum(ROLES),
    duties: z.array(z.enum(DUTIES)),
    teaching: z.array(z.object({ scope_class_id: fieldRules.selection, subject: fieldRules.name })),
    isExempt: z.boolean(),
    exemptReason: fieldRules.optionalName,
    isDisabled: z.boolean(),
  })
  .refine(({ role, email, isDisabled }) => role === 'teacher' || isDisabled || email !== null, {
    path: ['email'],
    error: () => i18n.t('staff.form.emailRequired'),
  })
  .refine(({ isExempt, exemptReason }) => !isExempt || exemptReason !== '', {
    path: ['exemptReason'],
    error: () => i18n.t('validation.required'),
  })
  .transform(({ full_name, email, role, duties, teaching, isExempt, exemptReason }) => ({
    full_name,
    email,
    role,
    assignments: [
      ...duties.map((kind) => ({ kind })),
      ...teaching.map((scope) => ({ kind: 'teach' as const, ...scope })),
    ],
    exempt_reason: isExempt ? exemptReason : null,
  }));

type StaffFormValues = z.input<typeof staffSchema>;

export interface StaffFieldsProps {
  control: UseFormReturn<StaffFormValues, unknown, z.output<typeof staffSchema>>['control'];
  /** Absent for a new staff member. */
  account?: Schemas['StaffAccount'];
}

export function getFormValues(account?: Schemas['StaffAccount']): StaffFormValues {
  return {
    full_name: account?.full_name ?? '',
    email: account?.email ?? '',
    role: account?.role ?? 'teacher',
    duties: DUTIES.filter((kind) => account?.assignment_kinds.includes(kind)),
    teaching: (account?.assignments ?? []).flatMap(({ school_class, subject, is_timetabled }) =>
      school_class && subject && !is_timetabled
        ? [{ scope_class_id: school_class.id, subject }]
        : [],
    ),
    isExempt: account?.cover_exempt ?? false,
    exemptReason: account?.exempt_reason ?? '',
    isDisabled: account?.status === 'disabled',
  };
}
