import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';
import type { ImportPreview } from '../../hooks/imports';
import { isolateLtr, useFormat } from '../../utils';
import { STATUS_TONES } from './importLabels';

export function ChangeRow({ change }: { change: ImportPreview['changes'][number] }) {
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatWeekday } = useFormat();
  const tone = STATUS_TONES[change.status];

  if (change.kind === 'timetable') {
    const { subject, school_class, weekday, period_index, teacher_name } = change;
    return (
      <ListRow
        leading={<Avatar text={String(period_index)} tone={tone} />}
        title={formatList([subject, formatClass(school_class)])}
        subtitle={formatList([formatWeekday(weekday), formatPeriod(period_index), teacher_name])}
      />
    );
  }

  const details =
    change.kind === 'students'
      ? [
          change.previous_class
            ? t('imports.preview.movedClass', {
                from: formatClass(change.previous_class),
                to: formatClass(change.school_class),
              })
            : formatClass(change.school_class),
          isolateLtr(change.student_no),
          change.is_phone_changed && t('imports.preview.phoneChanged'),
        ]
      : [
          t(`common.roles.${change.role}`),
          change.email ? isolateLtr(change.email) : t('imports.preview.noLogin'),
          change.is_invited && t('imports.preview.invited'),
        ];
  const previousName =
    change.previous_name && t('imports.preview.previousName', { name: change.previous_name });

  return (
    <ListRow
      leading={<Avatar name={change.full_name} tone={tone} />}
      title={change.full_name}
      subtitle={formatList([...details, previousName])}
    />
  );
}
