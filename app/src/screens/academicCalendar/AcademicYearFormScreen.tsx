import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  DateField,
  FormScreen,
  TextField,
  useZodForm,
} from '../../components';
import {
  useAcademicYears,
  useDeleteAcademicYear,
  useSaveAcademicYear,
  type AcademicYear,
} from '../../hooks/calendar';
import { createId } from '../../services/api/createId';
import { convertToHijri, useToday } from '../../utils';
import { MAX_TERM_COUNT, suggestTermDates, yearSchema } from './years';

export function AcademicYearFormScreen({
  route,
}: StaticScreenProps<{ year?: AcademicYear } | undefined>) {
  const year = route.params?.year;
  const { t } = useTranslation();
  const [yearId] = useState(() => year?.id ?? createId());
  const saveYear = useSaveAcademicYear(yearId);
  const deleteYear = useDeleteAcademicYear(yearId);
  const suggestedDates = suggestTermDates(useToday(), useAcademicYears().data?.[0]);
  const termNames = Object.values(t('academicCalendar.termNames', { returnObjects: true }));

  function createTerm(index: number, dates = { starts_on: '', ends_on: '' }) {
    return { id: createId(), name: termNames[index] ?? '', ...dates };
  }

  const [defaultValues] = useState(
    () =>
      year ?? {
        name: String(convertToHijri(suggestedDates[0].starts_on)?.year ?? ''),
        terms: suggestedDates.map((dates, index) => createTerm(index, dates)),
      },
  );
  const form = useZodForm(yearSchema, defaultValues);
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'terms', keyName: 'key' });

  return (
    <FormScreen
      title={t(year ? 'academicCalendar.editYear' : 'academicCalendar.addYear')}
      form={form}
      onSubmit={saveYear.mutateAsync}
      deletion={
        year && { title: t('academicCalendar.deleteYear'), onDelete: deleteYear.mutateAsync }
      }
    >
      {!year && <Banner message={t('academicCalendar.suggestedDates')} />}
      <TextField control={control} name="name" label={t('academicCalendar.yearName')} />
      {fields.map(({ key }, index) => (
        <Card key={key} className="gap-3">
          <TextField
            control={control}
            name={`terms.${index}.name`}
            label={t('academicCalendar.termName')}
          />
          <DateField
            control={control}
            name={`terms.${index}.starts_on`}
            label={t('academicCalendar.startsOn')}
          />
          <DateField
            control={control}
            name={`terms.${index}.ends_on`}
            label={t('academicCalendar.endsOn')}
          />
          {index > 0 && (
            <Button
              variant="link"
              label={t('academicCalendar.removeTerm')}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < MAX_TERM_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('academicCalendar.addTerm')}
          onPress={() => append(createTerm(fields.length), { shouldFocus: false })}
        />
      )}
    </FormScreen>
  );
}
