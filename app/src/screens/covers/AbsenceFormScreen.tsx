import type { StaticScreenProps } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  DateField,
  FormScreen,
  MultiSelectField,
  SegmentedField,
  SelectField,
  useZodForm,
} from '../../components';
import { useCreateAbsences } from '../../hooks/covers';
import { useColleagueOptions } from '../../hooks/directory';
import { translateError } from '../../i18n';
import { countDaysBetween, fieldRules, useFormat } from '../../utils';

const MAX_DAY_COUNT = 366;

function createAbsenceSchema(t: TFunction) {
  return z
    .object({
      staffIds: z.array(z.string()).min(1, t('covers.absence.noTeacher')),
      startsOn: fieldRules.selection,
      endsOn: fieldRules.selection,
      duration: z.enum(['wholeDay', 'somePeriods']),
      firstPeriod: z.int(),
      lastPeriod: z.int(),
    })
    .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
      path: ['endsOn'],
      error: t('covers.absence.endsBeforeStart'),
    })
    .refine(({ startsOn, endsOn }) => countDaysBetween(startsOn, endsOn) < MAX_DAY_COUNT, {
      path: ['endsOn'],
      error: t('covers.absence.tooLong'),
    })
    .refine((values) => values.duration === 'wholeDay' || values.lastPeriod >= values.firstPeriod, {
      path: ['lastPeriod'],
      error: t('covers.absence.periodsReversed'),
    });
}

export function AbsenceFormScreen({
  route,
}: StaticScreenProps<{ date: string; periodCount: number }>) {
  const { date, periodCount } = route.params;
  const { t } = useTranslation();
  const { formatPeriodOrdinal } = useFormat();
  const colleagues = useColleagueOptions();
  const creation = useCreateAbsences();
  const form = useZodForm(createAbsenceSchema(t), {
    staffIds: [],
    startsOn: date,
    endsOn: date,
    duration: 'wholeDay',
    firstPeriod: 1,
    lastPeriod: periodCount,
  });
  const { control } = form;
  const [startsOn, duration] = useWatch({ control, name: ['startsOn', 'duration'] });
  const isPartial = duration === 'somePeriods';
  const periodOptions = Array.from({ length: periodCount }, (_, offset) => ({
    value: offset + 1,
    label: formatPeriodOrdinal(offset + 1),
  }));
  const durationOptions = (['wholeDay', 'somePeriods'] as const).map((value) => ({
    value,
    label: t(`covers.absence.${value}`),
  }));

  useEffect(() => {
    if (form.getValues('endsOn') < startsOn) form.setValue('endsOn', startsOn);
  }, [form, startsOn]);

  return (
    <FormScreen
      title={t('covers.absence.add')}
      form={form}
      submitLabel={t('covers.absence.submit')}
      successMessage={t('covers.absence.saved')}
      onSubmit={(values) =>
        creation.mutateAsync({
          staff_ids: values.staffIds,
          starts_on: values.startsOn,
          ends_on: values.endsOn,
          first_period_index: isPartial ? values.firstPeriod : null,
          last_period_index: isPartial ? values.lastPeriod : null,
        })
      }
    >
      {colleagues.error && !colleagues.data && (
        <Banner
          tone="danger"
          message={translateError(colleagues.error)}
          action={{ label: t('common.actions.retry'), onPress: colleagues.refetch }}
        />
      )}
      <MultiSelectField
        control={control}
        name="staffIds"
        label={t('covers.distribution.absentTeachers')}
        options={colleagues.data ?? []}
        isLoading={colleagues.isPending}
      />
      <DateField control={control} name="startsOn" label={t('covers.absence.startsOn')} />
      <DateField
        control={control}
        name="endsOn"
        label={t('covers.absence.endsOn')}
        minimum={startsOn}
      />
      {periodCount > 0 && (
        <SegmentedField
          control={control}
          name="duration"
          label={t('covers.absence.duration')}
          options={durationOptions}
        />
      )}
      {isPartial && (
        <View className="flex-row gap-3">
          {(['firstPeriod', 'lastPeriod'] as const).map((name) => (
            <View key={name} className="flex-1">
              <SelectField
                control={control}
                name={name}
                label={t(`covers.absence.${name}`)}
                options={periodOptions}
              />
            </View>
          ))}
        </View>
      )}
      <Banner message={t('covers.absence.hint')} />
    </FormScreen>
  );
}
