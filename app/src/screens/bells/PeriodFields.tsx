import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SectionHeader, SelectField } from '../../components';
import { useFormat } from '../../utils';
import { FieldGrid, ShortTimeField } from './FieldGrid';
import { PeriodGenerator } from './PeriodGenerator';
import { createNextPeriod, inferPattern, MAX_PERIOD_COUNT } from './periods';
import { FULL_DAY, isShortDay, type ScheduleControl } from './scheduleForm';

export function PeriodFields({ control, isNew }: { control: ScheduleControl; isNew: boolean }) {
  const { t } = useTranslation();
  const { formatPeriodOrdinal } = useFormat();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'periods' });
  const periods = useWatch({ control, name: 'periods' });
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(isNew);
  const lastPeriod = periods.at(-1);

  return (
    <>
      {isGeneratorOpen ? (
        <PeriodGenerator initialPattern={inferPattern(periods)} onGenerate={replace} />
      ) : (
        <Button
          variant="secondary"
          icon={Calculator}
          label={t('bells.showGenerator')}
          onPress={() => setIsGeneratorOpen(true)}
        />
      )}
      <SectionHeader title={t('bells.periods')} />
      {fields.map(({ id }, index) => {
        const ordinal = formatPeriodOrdinal(index + 1);
        return (
          <FieldGrid key={id}>
            <ShortTimeField
              control={control}
              name={`periods.${index}.start_time`}
              label={t('bells.periodStart', { ordinal })}
            />
            <ShortTimeField
              control={control}
              name={`periods.${index}.end_time`}
              label={t('bells.periodEnd', { ordinal })}
            />
          </FieldGrid>
        );
      })}
      <FieldGrid>
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('bells.addPeriod')}
          disabled={fields.length >= MAX_PERIOD_COUNT}
          onPress={() => lastPeriod && append(createNextPeriod(lastPeriod))}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('bells.removePeriod')}
          disabled={fields.length === 1}
          onPress={() => remove(fields.length - 1)}
        />
      </FieldGrid>
    </>
  );
}

export function DayLengthFields({ control }: { control: ScheduleControl }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const [periods, days] = useWatch({ control, name: ['periods', 'days'] });
  const shortOptions = periods.slice(1).map((_, offset) => {
    const count = periods.length - 1 - offset;
    return { value: count, label: t('common.counts.lessons', { count }) };
  });

  return (
    <>
      <SectionHeader title={t('bells.dayLengths')} />
      <FieldGrid>
        {days.map((day, index) => {
          // After periods are removed, a count that was short may cover the whole day.
          const fullValue = isShortDay(day, periods.length) ? FULL_DAY : day.period_count;
          return (
            <SelectField
              key={day.weekday}
              control={control}
              name={`days.${index}.period_count`}
              label={formatWeekday(day.weekday)}
              options={[{ value: fullValue, label: t('bells.fullDay') }, ...shortOptions]}
            />
          );
        })}
      </FieldGrid>
    </>
  );
}
