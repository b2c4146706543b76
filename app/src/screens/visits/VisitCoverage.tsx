import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Chip,
  ListRow,
  ProgressBar,
  QueryList,
  Text,
  useIsOnline,
} from '../../components';
import { useVisitCoverage } from '../../hooks/visits';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';

type Teacher = Schemas['TeacherVisitStatus'];

const isUnvisited = (teacher: Teacher) => teacher.done_count === 0;

export function CoverageCard() {
  const { t } = useTranslation();
  const { data: coverage } = useVisitCoverage();
  if (!coverage?.teachers.length) return null;

  const total = coverage.teachers.length;
  const visitedCount = total - coverage.teachers.filter(isUnvisited).length;
  const label = t('visits.coverage.visited');

  return (
    <Card variant="hero" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        {coverage.term_name ? <Chip label={coverage.term_name} /> : null}
      </View>
      <View className="flex-row items-baseline gap-2">
        <Text variant="metric">{visitedCount}</Text>
        <Text tone="muted">{t('common.ofTotal', { total })}</Text>
      </View>
      <ProgressBar progress={visitedCount / total} label={label} />
    </Card>
  );
}

function UnvisitedRow({ teacher }: { teacher: Teacher }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatList, formatShortDate } = useFormat();
  const date = teacher.next_visit_on && formatShortDate(teacher.next_visit_on);

  return (
    <ListRow
      leading={<Avatar name={teacher.full_name} />}
      title={teacher.full_name}
      subtitle={formatList(teacher.subjects)}
      trailing={date && <Chip tone="info" label={t('visits.coverage.nextVisit', { date })} />}
      action={
        !date && (
          <Button
            variant="secondary"
            size="small"
            label={t('visits.coverage.schedule')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('ScheduleVisit', { teacherId: teacher.id })}
          />
        )
      }
    />
  );
}

export function UnvisitedList() {
  const { t } = useTranslation();
  const { data, error, refetch } = useVisitCoverage();
  const emptyKey = data?.teachers.length ? 'allVisited' : 'noTeachers';

  return (
    <QueryList
      query={{ data: data?.teachers.filter(isUnvisited), error, refetch }}
      getKey={(teacher) => teacher.id}
      renderItem={(teacher) => <UnvisitedRow teacher={teacher} />}
      empty={{
        icon: emptyKey === 'allVisited' ? CircleCheck : Users,
        title: t(`visits.empty.${emptyKey}.title`),
        message: t(`visits.empty.${emptyKey}.message`),
      }}
    />
  );
}
