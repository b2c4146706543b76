import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, NumberField, SelectField, Text, useZodForm } from '../../components';
import type { PeriodTimes } from '../../hooks/calendar';
import { i18n } from '../../i18n';
import { fieldRules, useFormat } from '../../utils';
import { FieldGrid, ShortTimeField } from './FieldGrid';
import { generatePeriods, MAX_PERIOD_COUNT, type BellPattern } from './periods';

const PERIOD_INDEXES = Array.from({ length: MAX_PERIOD_COUNT }, (_, offset) => offset + 1);
const breakMinutes = fieldRules.number(z.int().min(0).max(120));

const schema = z
  .object({
    firstBell: fieldRules.selection,
    periodCount: z.number(),
    periodMinutes: fieldRules.number(z.int().min(10).max(180)),
    gapMinutes: breakMinutes,
    recessAfter: z.number(),
    recessMinutes: breakMinutes,
    prayerAfter: z.number(),
    prayerMinutes: breakMinutes,
  })
  .refine((pattern) => generatePeriods(pattern) !== null, {
    path: ['firstBell'],
    error: () => i18n.t('bells.pastMidnight'),
  });

interface PeriodGeneratorProps {
  initialPattern: BellPattern;
  /** Called after every edit that leaves the pattern valid. */
  onGenerate: (periods: PeriodTimes[]) => void;
}

export function PeriodGenerator({ initialPattern, onGenerate }: PeriodGeneratorProps) {
  const { t } = useTranslation();
  const { formatPeriodOrdinal } = useFormat();
  const { control, subscribe, trigger } = useZodForm(schema, {
    ...initialPattern,
    periodMinutes: String(initialPattern.periodMinutes),
    gapMinutes: String(initialPattern.gapMinutes),
    recessMinutes: String(initialPattern.recessMinutes),
    prayerMinutes: String(initialPattern.prayerMinutes),
  });
  const breakOptions = [
    { value: 0, label: t('bells.noBreak') },
    ...PERIOD_INDEXES.slice(0, -1).map((value) => ({ value, label: formatPeriodOrdinal(value) })),
  ];

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== 'change') return;
          const pattern = schema.safeParse(values).data;
          const periods = pattern && generatePeriods(pattern);
          if (periods) onGenerate(periods);
          void trigger('firstBell');
        },
      }),
    [onGenerate, subscribe, trigger],
  );

  const renderMinutesField = (name: Extract<keyof BellPattern, `${string}Minutes`>) => (
    <NumberField control={control} name={name} label={t(`bells.${name}`)} inputMode="numeric" />
  );
  const renderBreakField = (name: 'recessAfter' | 'prayerAfter') => (
    <SelectField control={control} name={name} label={t(`bells.${name}`)} options={breakOptions} />
  );

  return (
    <Card variant="hero" className="gap-3">
      <Text role="heading" variant="heading" weight="bold">
        {t('bells.generator')}
      </Text>
      <FieldGrid>
        <ShortTimeField control={control} name="firstBell" label={t('bells.firstBell')} />
        <SelectField
          control={control}
          name="periodCount"
          label={t('bells.periodCount')}
          options={PERIOD_INDEXES.map((value) => ({ value, label: String(value) }))}
        />
        {renderMinutesField('periodMinutes')}
        {renderMinutesField('gapMinutes')}
        {renderBreakField('recessAfter')}
        {renderMinutesField('recessMinutes')}
        {renderBreakField('prayerAfter')}
        {renderMinutesField('prayerMinutes')}
      </FieldGrid>
      <Text variant="caption" tone="muted">
        {t('bells.generatorHint')}
      </Text>
    </Card>
  );
}
