import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FilterChips,
  IconButton,
  MultilineField,
  SelectSheet,
  TextField,
  type FieldProps,
} from '../../components';
import { useProfile } from '../../hooks/profile';
import { useStrategyUsage } from '../../hooks/strategies';
import { fieldRules } from '../../utils';

export const strategySchema = z.object({
  strategy: fieldRules.name,
  notes: fieldRules.optionalNote,
});

const CHIP_COUNT = 6;

/** Free text, with the user's own strategies and then the default catalogue as suggestions. */
export function StrategyFields<Values extends z.input<typeof strategySchema>>({
  control,
}: Pick<FieldProps<Values>, 'control'>) {
  const { t } = useTranslation();
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);
  const { field } = useController({ control, name: 'strategy' as FieldPath<Values> });
  const { data: usage = [] } = useStrategyUsage(useProfile().id);
  const names = new Set([
    ...usage.map(({ strategy }) => strategy),
    ...Object.values(t('strategies.catalogue', { returnObjects: true })),
  ]);
  const options = [...names].map((label) => ({ value: label, label }));
  const choice = { value: String(field.value), onChange: (name: string) => field.onChange(name) };

  return (
    <>
      <TextField
        control={control}
        name={field.name}
        label={t('strategies.strategy')}
        placeholder={t('strategies.placeholder')}
        trailing={
          <IconButton
            icon={BookOpen}
            variant="plain"
            tone="accent"
            label={t('strategies.openCatalogue')}
            onPress={() => setIsCatalogueOpen(true)}
          />
        }
      />
      <FilterChips {...choice} options={options.slice(0, CHIP_COUNT)} />
      <MultilineField
        control={control}
        name={'notes' as FieldPath<Values>}
        label={t('common.labels.notes')}
        placeholder={t('strategies.notesPlaceholder')}
        isOptional
      />
      <SelectSheet
        {...choice}
        options={options}
        title={t('strategies.openCatalogue')}
        isOpen={isCatalogueOpen}
        onClose={() => setIsCatalogueOpen(false)}
      />
    </>
  );
}
