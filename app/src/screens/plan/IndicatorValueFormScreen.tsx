import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, NumberField, TextField, useZodForm } from '../../components';
import {
  useDeleteIndicatorValue,
  useSaveIndicatorValue,
  type Indicator,
  type IndicatorPoint,
} from '../../hooks/plan';
import { createId } from '../../services/api/createId';
import { useToday } from '../../utils';
import { valueSchema } from './indicatorRules';

export type IndicatorValueFormParams = {
  indicator: Pick<Indicator, 'id' | 'name' | 'unit'>;
  point?: IndicatorPoint;
};

export function IndicatorValueFormScreen({ route }: StaticScreenProps<IndicatorValueFormParams>) {
  const { indicator, point } = route.params;
  const { unit } = indicator;
  const { t } = useTranslation();
  const today = useToday();
  const [valueId] = useState(() => point?.id ?? createId());
  const saveValue = useSaveIndicatorValue(indicator.id, valueId);
  const deleteValue = useDeleteIndicatorValue(valueId);
  const form = useZodForm(valueSchema, {
    value: String(point?.value ?? ''),
    measured_on: point?.measured_on ?? today,
    period: point?.period ?? '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(point ? 'plan.value.edit' : 'plan.value.add')}
      subtitle={indicator.name}
      form={form}
      onSubmit={saveValue.mutateAsync}
      deletion={point && { title: t('plan.value.deleteTitle'), onDelete: deleteValue.mutateAsync }}
    >
      <NumberField
        control={control}
        name="value"
        label={unit ? t('plan.value.valueWithUnit', { unit }) : t('plan.value.value')}
        hint={t('plan.value.hint')}
      />
      <DateField
        control={control}
        name="measured_on"
        label={t('plan.value.date')}
        maximum={today}
      />
      <TextField
        control={control}
        name="period"
        label={t('plan.value.period')}
        placeholder={t('plan.value.periodPlaceholder')}
        isOptional
      />
    </FormScreen>
  );
}
