import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Card,
  FieldFrame,
  FormScreen,
  MultilineField,
  QueryView,
  Screen,
  ScrollBody,
  SegmentedField,
  Text,
  useZodForm,
} from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useRateCriterion, useSelfEvaluation, type Criterion } from '../../hooks/selfEvaluation';
import { fieldRules } from '../../utils';
import { useYearSubtitle } from '../plan/YearButton';
import { EvidencePhotos } from './EvidencePhotos';
import { PreviousRating, RatingChip } from './RatingChips';
import { RemovedItemState } from './RemovedItemState';
import { useRatingLabels } from './useRatingLabels';

interface CriterionProps {
  criterion: Criterion;
  yearId: string;
}

const schema = z.object({ rating: z.number().nullable(), evidence: fieldRules.optionalNote });

function CriterionHeader({ criterion, children }: { criterion: Criterion; children?: ReactNode }) {
  const { getTitle } = useRatingLabels();

  return (
    <Card variant="hero" className="items-start gap-1">
      <Text variant="caption" weight="semibold" tone="accent">
        {criterion.code}
      </Text>
      <Text variant="heading">{getTitle(criterion)}</Text>
      {children}
      <PreviousRating rating={criterion.previous_rating} />
    </Card>
  );
}

function CriterionForm({ criterion, yearId, subtitle }: CriterionProps & { subtitle?: string }) {
  const { t } = useTranslation();
  const { ratingOptions } = useRatingLabels();
  const rate = useRateCriterion(yearId, criterion.id);
  const form = useZodForm(schema, { rating: criterion.rating, evidence: criterion.evidence });
  const { control } = form;
  const rating = useWatch({ control, name: 'rating' });

  return (
    <FormScreen
      title={t('selfEvaluation.evidence.title')}
      subtitle={subtitle}
      form={form}
      onSubmit={rate.mutateAsync}
    >
      <CriterionHeader criterion={criterion} />
      <SegmentedField
        control={control}
        name="rating"
        label={t('selfEvaluation.rating')}
        options={ratingOptions}
      />
      {rating !== null && (
        <Button
          variant="link"
          label={t('selfEvaluation.clearRating')}
          className="-mb-3 -mt-2 self-end"
          onPress={() => form.setValue('rating', null, { shouldDirty: true })}
        />
      )}
      <MultilineField
        control={control}
        name="evidence"
        label={t('selfEvaluation.evidence.notes')}
        placeholder={t('selfEvaluation.evidence.placeholder')}
        isOptional
      />
      <EvidencePhotos criterion={criterion} yearId={yearId} />
    </FormScreen>
  );
}

function CriterionDetails({ criterion, yearId }: CriterionProps) {
  const { t } = useTranslation();

  return (
    <ScrollBody>
      <CriterionHeader criterion={criterion}>
        <RatingChip rating={criterion.rating} />
      </CriterionHeader>
      <FieldFrame label={t('selfEvaluation.evidence.notes')}>
        <Card>
          <Text>{criterion.evidence || t('selfEvaluation.evidence.none')}</Text>
        </Card>
      </FieldFrame>
      <EvidencePhotos criterion={criterion} yearId={yearId} />
    </ScrollBody>
  );
}

export function CriterionScreen({
  route,
}: StaticScreenProps<{ yearId?: string; criterionId: string }>) {
  const { t } = useTranslation();
  const canManage = useHasPermission('manage_plan');
  const query = useSelfEvaluation(route.params.yearId);
  const year = query.data?.year;
  const subtitle = useYearSubtitle(year);
  const criterion = query.data?.domains
    .flatMap((domain) => domain.standards)
    .flatMap((standard) => standard.criteria)
    .find(({ id }) => id === route.params.criterionId);

  if (canManage && criterion && year) {
    return <CriterionForm criterion={criterion} yearId={year.id} subtitle={subtitle} />;
  }
  return (
    <Screen title={t('selfEvaluation.evidence.title')} subtitle={subtitle}>
      <QueryView query={query}>
        {(data) =>
          criterion ? (
            <CriterionDetails criterion={criterion} yearId={data.year.id} />
          ) : (
            <RemovedItemState />
          )
        }
      </QueryView>
    </Screen>
  );
}
