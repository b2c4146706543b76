import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, IconLabel, ListRow } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useVisitDraft } from '../../hooks/visitDrafts';
import type { VisitSummary } from '../../hooks/visits';
import { getRatingLevel, MAX_RATING, RATING_TONES, useFormat, useToday } from '../../utils';

const STATUS_TONES = {
  unsent: 'warning',
  unavailable: 'danger',
  started: 'info',
  overdue: 'warning',
  today: 'accent',
  scheduled: undefined,
} as const;

function getStatus(visit: VisitSummary, today: string) {
  if (visit.is_lesson_unavailable) return 'unavailable';
  if (Object.keys(visit.ratings).length > 0) return 'started';
  if (visit.date < today) return 'overdue';
  return visit.date === today ? 'today' : 'scheduled';
}

function VisitStatusChip({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const today = useToday();
  const { draft } = useVisitDraft(visit.id);

  if (visit.state === 'done' && visit.average_rating !== null) {
    const value = formatNumber(visit.average_rating, 1);
    return (
      <Chip
        icon={Star}
        tone={RATING_TONES[getRatingLevel(visit.average_rating)]}
        label={t('common.countOfTotal', { value, total: MAX_RATING })}
      />
    );
  }
  const status = draft ? 'unsent' : getStatus(visit, today);
  return <Chip tone={STATUS_TONES[status]} label={t(`visits.statuses.${status}`)} />;
}

/** Names the teacher, or the visitor if the user is the teacher. */
export function VisitCard({ visit }: { visit: VisitSummary }) {
  const navigation = useNavigation();
  const { formatClass, formatFullDate, formatList, formatPeriod } = useFormat();
  const { full_name } = useProfile().id === visit.teacher.id ? visit.visitor : visit.teacher;

  return (
    <Card
      padding="none"
      className="px-4 pb-3"
      testID="visit-card"
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    >
      <ListRow
        leading={<Avatar name={full_name} />}
        title={full_name}
        subtitle={formatList([visit.subject, formatClass(visit.school_class)])}
        trailing={<VisitStatusChip visit={visit} />}
      />
      <View className="border-t border-line pt-2.5">
        <IconLabel
          icon={CalendarDays}
          label={formatList([formatFullDate(visit.date), formatPeriod(visit.period_index)])}
        />
      </View>
    </Card>
  );
}
