import type { StaticScreenProps } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, QueryView, Screen } from '../../components';
import { useCoverFairness } from '../../hooks/covers';
import { getWeekStart, useFormat, useToday } from '../../utils';
import { TeacherLoadRow } from './TeacherLoadRow';
import { WeeklyLimitCard } from './WeeklyLimitCard';

export function CoverFairnessScreen({ route }: StaticScreenProps<{ date: string } | undefined>) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormat();
  const today = useToday();
  const date = route.params?.date ?? today;
  const query = useCoverFairness(date);

  return (
    <Screen
      title={t('covers.fairness.title')}
      subtitle={t('covers.fairness.weekOf', { date: formatFullDate(getWeekStart(date)) })}
    >
      <QueryView query={query}>
        {({ teachers, weekly_limit }) => (
          <List
            items={teachers}
            getKey={({ id }) => id}
            getSectionTitle={() => t('covers.fairness.teachers')}
            header={<WeeklyLimitCard weeklyLimit={weekly_limit} />}
            onRefresh={query.refetch}
            emptyContent={
              <EmptyState
                icon={Scale}
                title={t('covers.fairness.emptyTitle')}
                message={t('covers.fairness.emptyMessage')}
              />
            }
            renderItem={(teacher) => (
              <TeacherLoadRow
                teacher={teacher}
                weeklyLimit={weekly_limit}
                maxTermCount={teachers[0]?.term_count ?? 0}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
