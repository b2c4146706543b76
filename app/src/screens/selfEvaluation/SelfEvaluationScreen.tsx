import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryView, ScrollBody, SectionHeader, Text } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useSelfEvaluation, type Criterion } from '../../hooks/selfEvaluation';
import { SummarySkeleton } from '../plan/SummarySkeleton';
import { YearScreen } from '../plan/YearScreen';
import { DomainCard } from './DomainCard';
import { RatingChip } from './RatingChips';
import { RatingSummaryCard } from './RatingSummaryCard';
import { buildSelfEvaluationDocument } from './selfEvaluationDocument';
import { useRatingLabels } from './useRatingLabels';

function WeakestCriteria({ criteria, yearId }: { criteria: Criterion[]; yearId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useRatingLabels();
  if (criteria.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('selfEvaluation.weakest')} />
      <ListCard>
        {criteria.map((criterion) => (
          <ListRow
            key={criterion.id}
            title={getTitle(criterion)}
            subtitle={criterion.code}
            trailing={<RatingChip rating={criterion.rating} />}
            onPress={() =>
              navigation.navigate('EvaluationCriterion', { yearId, criterionId: criterion.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function SelfEvaluationScreen({
  route,
}: StaticScreenProps<{ yearId?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [yearId, setYearId] = useState(route.params?.yearId);
  const query = useSelfEvaluation(yearId);
  const evaluation = query.data;
  const editAction = useHasPermission('manage_plan')
    ? {
        label: t('selfEvaluation.framework.edit'),
        onPress: () => navigation.navigate('EvaluationFramework'),
      }
    : undefined;

  return (
    <YearScreen
      title={t('selfEvaluation.title')}
      year={evaluation?.year}
      onYearChange={setYearId}
      report={
        evaluation?.domains.length
          ? {
              title: t('selfEvaluation.print.title'),
              buildDocument: (context) => buildSelfEvaluationDocument(context, evaluation),
            }
          : undefined
      }
    >
      <QueryView
        query={query}
        skeleton={<SummarySkeleton />}
        isEmpty={({ domains }) => domains.length === 0}
        empty={{
          icon: ListTree,
          title: t('selfEvaluation.emptyTitle'),
          message: t('selfEvaluation.emptyMessage'),
          action: editAction,
        }}
      >
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            <RatingSummaryCard summary={data} />
            <SectionHeader title={t('selfEvaluation.domains')} action={editAction} />
            {data.domains.map((domain) => (
              <DomainCard
                key={domain.id}
                domain={domain}
                yearName={data.year.name}
                previousYearName={data.previous_year?.name}
                onPress={() =>
                  navigation.navigate('EvaluationDomain', { yearId, domainId: domain.id })
                }
              />
            ))}
            <WeakestCriteria criteria={data.weakest_criteria} yearId={yearId} />
            <Text variant="caption" tone="muted" align="center">
              {t('selfEvaluation.disclaimer')}
            </Text>
          </ScrollBody>
        )}
      </QueryView>
    </YearScreen>
  );
}
