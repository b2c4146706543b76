import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, DateField, FormScreen, SelectField, useZodForm } from '../../components';
import { useProfile } from '../../hooks/profile';
import {
  useCreateStrategyLog,
  useDeleteStrategyLog,
  useUpdateStrategyLog,
  type StrategyLog,
} from '../../hooks/strategies';
import { useTimetable } from '../../hooks/timetable';
import { translateError } from '../../i18n';
import { createId } from '../../services/api/createId';
import { fieldRules, getWeekStart, useFormat, useSchoolClock, useToday } from '../../utils';
import { StrategyFields, strategySchema } from './StrategyFields';

const newLogSchema = strategySchema.extend({
  date: fieldRules.selection,
  lesson_id: fieldRules.selection,
});

/** The user's timetabled lessons on `date`. The default is the last one that has started. */
function useLessonOptions(date: string) {
  const { formatClass, formatList, formatPeriod } = useFormat();
  const { getNow } = useSchoolClock();
  const userId = useProfile().id;
  const { data, error, refetch } = useTimetable(getWeekStart(date));
  const lessons = (data?.lessons ?? [])
    .filter((lesson) => lesson.date === date && lesson.teacher.id === userId)
    .sort((first, second) => first.period_index - second.period_index);
  const started = lessons.filter(({ starts_at }) => new Date(starts_at) <= getNow());
  return {
    isLoaded: data !== undefined,
    error,
    refetch,
    defaultId: (started.at(-1) ?? lessons[0])?.lesson_id ?? '',
    options: lessons.map(({ lesson_id, period_index, school_class, subject }) => ({
      value: lesson_id,
      label: formatList([formatPeriod(period_index), subject, formatClass(school_class)]),
    })),
  };
}

export function AddStrategyScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(createId);
  const createLog = useCreateStrategyLog();
  const form = useZodForm(newLogSchema, { date: today, lesson_id: '', strategy: '', notes: '' });
  const { control, resetField } = form;
  const [date, lessonId] = useWatch({ control, name: ['date', 'lesson_id'] });
  const { options, defaultId, isLoaded, error, refetch } = useLessonOptions(date);
  const isLessonListed = options.some(({ value }) => value === lessonId);

  useEffect(() => {
    if (!isLessonListed) resetField('lesson_id', { defaultValue: defaultId });
  }, [defaultId, isLessonListed, resetField]);

  return (
    <FormScreen
      title={t('strategies.add')}
      form={form}
      onSubmit={(values) => createLog.mutateAsync({ id, ...values })}
    >
      <DateField control={control} name="date" label={t('common.labels.date')} maximum={today} />
      <SelectField
        control={control}
        name="lesson_id"
        label={t('strategies.lesson')}
        options={options}
        hint={isLoaded && options.length === 0 ? t('strategies.noLessons') : undefined}
      />
      {!isLoaded && error && (
        <Banner
          tone="warning"
          message={translateError(error)}
          action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
        />
      )}
      <StrategyFields control={control} />
    </FormScreen>
  );
}

export function EditStrategyScreen({ route }: StaticScreenProps<{ log: StrategyLog }>) {
  const { log } = route.params;
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatShortDate } = useFormat();
  const updateLog = useUpdateStrategyLog(log.id);
  const deleteLog = useDeleteStrategyLog(log.id);
  const form = useZodForm(strategySchema, { strategy: log.strategy, notes: log.notes });

  return (
    <FormScreen
      title={t('strategies.edit')}
      subtitle={formatList([
        log.school_class && formatClass(log.school_class),
        formatPeriod(log.period_index),
        formatShortDate(log.date),
      ])}
      form={form}
      onSubmit={updateLog.mutateAsync}
      deletion={{ title: t('strategies.deleteQuestion'), onDelete: () => deleteLog.mutateAsync() }}
    >
      <StrategyFields control={form.control} />
    </FormScreen>
  );
}
