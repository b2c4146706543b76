import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Card,
  Chip,
  FormScreen,
  SegmentedField,
  Text,
  ToggleChipsField,
  useZodForm,
} from '../../components';
import { useClasses, useCreateClasses } from '../../hooks/classes';
import { ARABIC_SECTIONS, useFormat, type ClassIdentity } from '../../utils';
import { useGradeOptions } from './useGradeOptions';

const NAMINGS = ['letters', 'numbers'] as const;
const SECTION_NAMES = {
  letters: ARABIC_SECTIONS,
  numbers: ARABIC_SECTIONS.map((_, index) => String(index + 1)),
};

const fieldsSchema = z.object({
  grades: z.array(z.number()).min(1),
  naming: z.enum(NAMINGS),
  sectionIndexes: z.array(z.number()).min(1),
});

function listSections({ naming, sectionIndexes }: Omit<z.infer<typeof fieldsSchema>, 'grades'>) {
  return SECTION_NAMES[naming].filter((_, index) => sectionIndexes.includes(index));
}

const schema = fieldsSchema.transform((values) => ({
  grades: values.grades,
  sections: listSections(values),
}));

function NewClassesCard({ classes }: { classes: ClassIdentity[] }) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const storedNames = useClasses().data?.map(formatClass) ?? [];
  const newNames = classes.map(formatClass).filter((name) => !storedNames.includes(name));

  return (
    <Card variant="hero" className="gap-3">
      <Text variant="label">
        {newNames.length > 0
          ? `${t('classes.preview')}: ${t('classes.count', { count: newNames.length })}`
          : t('classes.allExist')}
      </Text>
      {newNames.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {newNames.map((name) => (
            <Chip key={name} tone="accent" label={name} />
          ))}
        </View>
      )}
    </Card>
  );
}

export function AddClassesScreen() {
  const { t } = useTranslation();
  const { formatSection } = useFormat();
  const gradeOptions = useGradeOptions();
  const createClasses = useCreateClasses();
  const form = useZodForm(schema, { grades: [], naming: 'letters', sectionIndexes: [] });
  const { control } = form;
  const [grades, naming, sectionIndexes] = useWatch({
    control,
    name: ['grades', 'naming', 'sectionIndexes'],
  });
  const sections = listSections({ naming, sectionIndexes });
  const classes = [...grades]
    .sort((first, second) => first - second)
    .flatMap((grade) => sections.map((section) => ({ grade, section })));

  return (
    <FormScreen
      title={t('classes.add')}
      form={form}
      onSubmit={createClasses.mutateAsync}
      submitLabel={t('common.actions.add')}
      successMessage={t('classes.added')}
    >
      <ToggleChipsField
        control={control}
        name="grades"
        label={t('classes.grades')}
        options={gradeOptions}
      />
      <SegmentedField
        control={control}
        name="naming"
        label={t('classes.naming')}
        options={NAMINGS.map((value) => ({ value, label: t(`classes.${value}`) }))}
      />
      <ToggleChipsField
        control={control}
        name="sectionIndexes"
        label={t('classes.sections')}
        options={SECTION_NAMES[naming].map((name, value) => ({
          value,
          label: formatSection(name),
        }))}
      />
      {classes.length > 0 && <NewClassesCard classes={classes} />}
    </FormScreen>
  );
}
