import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormScreen, QueryView, Screen, useZodForm } from '../../components';
import { useRubric, useSaveRubric } from '../../hooks/visits';
import type { Schemas } from '../../services/api/types';
import { createRubricItem, MAX_SECTION_COUNT, rubricSchema } from './rubricForm';
import { RubricSectionFields } from './RubricSectionFields';

function RubricForm({ rubric }: { rubric: Schemas['Rubric'] }) {
  const { t } = useTranslation();
  const saveRubric = useSaveRubric();
  const form = useZodForm(rubricSchema, rubric);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'sections' });

  return (
    <FormScreen title={t('visits.rubric.title')} form={form} onSubmit={saveRubric.mutateAsync}>
      <Banner message={t('visits.rubric.hint')} />
      {fields.map((field, index) => (
        <RubricSectionFields
          key={field.id}
          control={form.control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_SECTION_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('visits.rubric.section.add')}
          onPress={() => append({ ...createRubricItem(), items: [createRubricItem()] })}
        />
      )}
    </FormScreen>
  );
}

export function RubricScreen() {
  const { t } = useTranslation();
  const query = useRubric();
  // A form keeps its first values, so it must not start from the cache.
  const rubric = query.isFetchedAfterMount ? query.data : undefined;
  if (rubric) return <RubricForm rubric={rubric} />;

  return (
    <Screen title={t('visits.rubric.title')}>
      <QueryView query={{ ...query, data: rubric }}>{() => null}</QueryView>
    </Screen>
  );
}
