import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  MultilineField,
  PickerField,
  SegmentedField,
  SelectSheet,
  TextField,
  TimeField,
  type Option,
} from '../../components';
import { useToday } from '../../utils';
import {
  formatCategory,
  getSeverityTone,
  isCatalogued,
  SEVERITIES,
  SEVERITY_BY_CATEGORY,
} from './categories';
import { OTHER_CATEGORY, type IncidentValues } from './incidentForm';

interface IncidentFieldsProps {
  form: Pick<UseFormReturn<IncidentValues, unknown, unknown>, 'control' | 'setValue'>;
  /** Follows the severity. */
  children?: ReactNode;
}

const SEVERITY_OPTIONS = SEVERITIES.map((value): Option<number> => {
  return { value, label: String(value), tone: getSeverityTone(value) };
});

/** Choosing from the catalogue also sets the severity, which stays editable. */
function CategoryField({ form: { control, setValue } }: IncidentFieldsProps) {
  const { t } = useTranslation();
  const label = t('incidents.category');
  const options: Option[] = [
    ...Object.entries(SEVERITY_BY_CATEGORY).map(([value, severity]) => ({
      value,
      label: formatCategory(t, value),
      description: t('incidents.severityLevel', { severity }),
    })),
    { value: OTHER_CATEGORY, label: t('incidents.otherCategory') },
  ];

  return (
    <PickerField<IncidentValues, string>
      control={control}
      name="category"
      label={label}
      icon={ShieldAlert}
      emptyValue=""
      formatValue={(value) => options.find((option) => option.value === value)?.label}
      renderPicker={({ onChange, ...picker }) => (
        <SelectSheet
          {...picker}
          isOpen
          title={label}
          options={options}
          onChange={(category) => {
            if (isCatalogued(category)) setValue('severity', SEVERITY_BY_CATEGORY[category]);
            onChange(category);
          }}
        />
      )}
    />
  );
}

export function IncidentFields({ form, children }: IncidentFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const today = useToday();
  const category = useWatch({ control, name: 'category' });

  return (
    <>
      <CategoryField form={form} />
      {category === OTHER_CATEGORY && (
        <TextField control={control} name="customCategory" label={t('incidents.customCategory')} />
      )}
      <SegmentedField
        control={control}
        name="severity"
        label={t('incidents.severity')}
        hint={t('incidents.severityHint')}
        options={SEVERITY_OPTIONS}
      />
      {children}
      <MultilineField control={control} name="note" label={t('incidents.note')} isOptional />
      <MultilineField
        control={control}
        name="action_taken"
        label={t('incidents.actionTaken')}
        isOptional
      />
      <DateField control={control} name="date" label={t('common.labels.date')} maximum={today} />
      <TimeField control={control} name="time" label={t('incidents.time')} />
    </>
  );
}
