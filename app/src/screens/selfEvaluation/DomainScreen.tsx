import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, QueryView, Screen, ScrollBody, SectionHeader, Text } from '../../components';
import { useSelfEvaluation, type Standard } from '../../hooks/selfEvaluation';
import { getRatingLevel, RATING_TONES } from '../../utils';
import { SummarySkeleton } from '../plan/SummarySkeleton';
import { useYearSubtitle } from '../plan/YearButton';
import { CriterionCard } from './CriterionCard';
import { formatAverage } from './ratings';
import { RatingSummaryCard } from './RatingSummaryCard';
import { RemovedItemState } from './RemovedItemState';
import { useRatingLabels } from './useRatingLabels';

function StandardHeader({ standard }: { standard: Standard }) {
  const { getTitle } = useRatingLabels();
  const average = standard.average_rating;

  return (
    <SectionHeader
      title={`${standard.code} ${getTitle(standard)}`}
      trailing={
        average !== null && (
          <Chip tone={RATING_TONES[getRatingLevel(average)]} label={formatAverage(average)} />
        )
      }
    />
  );
}

export function DomainScreen({ route }: StaticScreenProps<{ yearId?: string; domainId: string }>) {
  const { yearId, domainId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useRatingLabels();
  const query = useSelfEvaluation(yearId);
  const domain = query.data?.domains.find(({ id }) => id === domainId);
  const openCriterion = (criterionId: string) =>
    navigation.navigate('EvaluationCriterion', { yearId, criterionId });

  return (
    <Screen
      title={domain ? getTitle(domain) : t('selfEvaluation.levels.domain')}
      subtitle={useYearSubtitle(query.data?.year)}
    >
      <QueryView query={query} skeleton={<SummarySkeleton />}>
        {({ year }) => (
          <ScrollBody onRefresh={query.refetch}>
            {domain ? <RatingSummaryCard summary={domain} /> : <RemovedItemState />}
            {domain?.standards.map((standard) => (
              <Fragment key={standard.id}>
                <StandardHeader standard={standard} />
                {standard.criteria.map((criterion) => (
                  <CriterionCard
                    key={criterion.id}
                    criterion={criterion}
                    yearId={year.id}
                    onOpenEvidence={() => openCriterion(criterion.id)}
                  />
                ))}
              </Fragment>
            ))}
            {domain?.criterion_count === 0 && (
              <Text tone="muted" align="center">
                {t('selfEvaluation.noCriteria')}
              </Text>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
