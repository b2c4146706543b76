import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { isolateLtr, type Formatter } from '../../utils';

type AuditEntry = Schemas['AuditEntry'];
type AuditValue = AuditEntry['details']['old_value'];

function formatValue(action: AuditEntry['action'], value: AuditValue, format: Formatter): string {
  if (value === null) return i18n.t('audit.noValue');
  if (typeof value === 'number') return format.formatNumber(value);
  if (typeof value === 'boolean') return i18n.t(value ? 'audit.done' : 'audit.notDone');
  if (action === 'role_changed') return i18n.t(`common.roles.${value as Schemas['Role']}`);
  if (action === 'attendance_corrected' || value === 'absent') {
    return i18n.t(`common.attendance.${value as Schemas['Attendance']}`);
  }
  return isolateLtr(value);
}

/** Returns what changed, in words, or "" for an action without details. */
export function describeEvent({ action, details }: AuditEntry, format: Formatter): string {
  const { old_value, new_value, role, kind, school_class, date, period_index } = details;
  return format.formatList([
    role && i18n.t(`common.roles.${role}`),
    kind && i18n.t(`staff.kinds.${kind}`),
    details.subject,
    school_class && format.formatClass(school_class),
    details.reason,
    details.assessment_title,
    old_value !== new_value &&
      i18n.t('audit.change', {
        oldValue: formatValue(action, old_value, format),
        newValue: formatValue(action, new_value, format),
      }),
    period_index !== null && format.formatPeriod(period_index),
    date && format.formatShortDate(date),
  ]);
}
