import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';

import type { ImportKind } from '../../hooks/imports';
import { i18n, translateError } from '../../i18n';
import { ApiError } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/types';

export const KIND_ICONS = { students: GraduationCap, staff: Users, timetable: CalendarDays };

export const STATUSES = ['new', 'changed', 'moved', 'missing', 'unchanged'] as const;

export const STATUS_TONES = {
  new: 'success',
  changed: 'info',
  moved: 'warning',
  missing: 'danger',
  unchanged: undefined,
} as const;

export function countFileRows(counts: Schemas['ImportCounts']): number {
  return counts.new + counts.changed + counts.moved + counts.unchanged;
}

/** Like `translateError`, with the columns and the kind in `error.details` translated too. */
export function translateImportError(error: unknown): string {
  if (!(error instanceof ApiError)) return translateError(error);
  if (error.code === 'not_found') return i18n.t('imports.preview.expired');
  const { columns = [], detected_kind } = error.details as {
    columns?: Schemas['ImportColumn'][];
    detected_kind?: ImportKind;
  };
  const columnNames = columns.map((column) => i18n.t(`imports.columns.${column}`));
  const details = {
    ...error.details,
    columns: columnNames.join(i18n.t('common.listSeparator')),
    detected_kind: detected_kind && i18n.t(`imports.kinds.${detected_kind}`),
  };
  return translateError({ code: error.code, details });
}
