import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  NumberField,
  SegmentedField,
  SelectField,
  TextField,
  useZodForm,
} from '../../components';
import { useColleagueOptions } from '../../hooks/directory';
import { useSaveIndicator, type Indicator } from '../../hooks/plan';
import { createId } from '../../services/api/createId';
import { DIRECTIONS, indicatorSchema, isComputedRate, SOURCES } from './indicatorRules';

export type IndicatorFormParams = {
  goalId: string;
  indicator?: Indicator;
};

/** The active staff, and the stored owner even if since disabled. */
function useOwnerOptions(owner: Indicator['owner'] | undefined) {
  const { data: options = [] } = useColleagueOptions();
  const isListed = !owner || options.some(({ value }) => value === owner.id);
  return isListed ? options : [{ value: owner.id, label: owner.full_name }, ...options];
}

export function IndicatorFormScreen({ route }: StaticScreenProps<IndicatorFormParams>) {
  const { goalId, indicator } = route.params;
  const { t } = useTranslation();
  const [indicatorId] = useState(() => indicator?.id ?? createId());
  const saveIndicator = useSaveIndicator(indicatorId);
  const ownerOptions = useOwnerOptions(indicator?.owner);
  const form = useZodForm(indicatorSchema, {
    name: indicator?.name ?? '',
    source: indicator?.source ?? 'manual',
    direction: indicator?.direction ?? 'higher',
    target: String(indicator?.target ?? ''),
    unit: indicator?.unit ?? '',
    owner_id: indicator?.owner?.id ?? '',
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

  return (
    <FormScreen
      title={t(indicator ? 'plan.indicator.edit' : 'plan.indicator.add')}
      form={form}
      onSubmit={(values) => saveIndicator.mutateAsync({ ...values, goal_id: goalId })}
    >
      <TextField
        control={control}
        name="name"
        label={t('plan.indicator.name')}
        placeholder={t('plan.indicator.namePlaceholder')}
      />
      <SelectField
        control={control}
        name="source"
        label={t('plan.indicator.source')}
        hint={t(`plan.sourceHints.${source}`)}
        options={SOURCES.map((value) => ({
          value,
          label: t(`plan.sources.${value}`),
          description: t(`plan.sourceHints.${value}`),
        }))}
      />
      <NumberField
        control={control}
        name="target"
        label={t(isComputedRate(source) ? 'plan.indicator.percentTarget' : 'plan.indicator.target')}
      />
      {source === 'manual' && (
        <>
          <TextField
            control={control}
            name="unit"
            label={t('plan.indicator.unit')}
            placeholder={t('plan.indicator.unitPlaceholder')}
            isOptional
          />
          <SegmentedField
            control={control}
            name="direction"
            label={t('plan.indicator.direction')}
            options={DIRECTIONS.map((value) => ({ value, label: t(`plan.directions.${value}`) }))}
          />
        </>
      )}
      <SelectField
        control={control}
        name="owner_id"
        label={t('plan.indicator.owner')}
        options={ownerOptions}
        isOptional
      />
    </FormScreen>
  );
}
