import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListCard, ListRow, SectionHeader } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import type { Schemas } from '../../services/api/types';
import { isolateText, useFormat } from '../../utils';

interface ReassignmentSectionProps {
  account: Schemas['StaffAccount'];
  /** The covers that the account held when it was disabled. */
  covers: Schemas['StaffCover'][];
}

/** What a disabled teacher leaves for others to take. */
export function ReassignmentSection({
  account: { id, lessons },
  covers,
}: ReassignmentSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReassign = useHasPermission('manage_school');
  const { formatClass, formatDate, formatList, formatPeriod, formatWeekday } = useFormat();

  return (
    <>
      {covers.length > 0 && (
        <>
          <SectionHeader title={t('staff.detail.coversReopened')} />
          <Button
            variant="secondary"
            label={t('staff.detail.openCovers')}
            onPress={() => navigation.navigate('CoverDistribution', { date: covers[0]?.date })}
          />
          <ListCard>
            {covers.map(({ date, period_index, absent_teacher_name }) => (
              <ListRow
                key={`${date}:${period_index}`}
                leading={<Avatar icon={Repeat} tone="warning" />}
                title={t('staff.detail.coverFor', { name: isolateText(absent_teacher_name) })}
                subtitle={formatList([formatDate(date), formatPeriod(period_index)])}
              />
            ))}
          </ListCard>
        </>
      )}
      {lessons.length > 0 && (
        <>
          <SectionHeader title={t('staff.detail.reassignTitle')} />
          {canReassign && (
            <Button
              variant="secondary"
              label={t('staff.detail.reassignLessons')}
              onPress={() => navigation.navigate('ReassignLessons', { teacherId: id })}
            />
          )}
          <ListCard>
            {lessons.map(({ weekday, period_index, school_class, subject }) => (
              <ListRow
                key={`${weekday}:${period_index}:${school_class.id}`}
                leading={<Avatar text={String(period_index)} tone="warning" />}
                title={formatList([subject, formatClass(school_class)])}
                subtitle={formatList([formatWeekday(weekday), formatPeriod(period_index)])}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
