import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, Input, MultilineField, Text } from '../../../components';
import { Bubble, useOptionLetters } from '../Bubble';
import type { ExamControl } from './examForm';

export interface QuestionProps {
  control: ExamControl;
  index: number;
}

function OptionInput({ control, index, optionIndex }: QuestionProps & { optionIndex: number }) {
  const { t } = useTranslation();
  const label = t('exams.editor.optionText', { letter: useOptionLetters()[optionIndex] });
  const { field, fieldState } = useController({
    control,
    name: `questions.${index}.options.${optionIndex}`,
  });

  return (
    <View className="flex-1 gap-1">
      <Input
        aria-label={label}
        placeholder={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

export function QuestionFields({ control, index }: QuestionProps) {
  const { t } = useTranslation();
  const letters = useOptionLetters();
  const { field, fieldState } = useController({ control, name: `questions.${index}.correct` });

  return (
    <>
      <MultilineField
        control={control}
        name={`questions.${index}.text`}
        label={t('exams.editor.text')}
        style={{ minHeight: 76 }}
      />
      <FieldFrame label={t('exams.editor.options')} errorMessage={fieldState.error?.message}>
        {letters.map((letter, optionIndex) => (
          <View key={letter} className="flex-row items-start gap-2">
            <View className="pt-1">
              <Bubble
                questionIndex={index}
                optionIndex={optionIndex}
                tone={field.value === optionIndex ? 'success' : undefined}
                onSelect={field.onChange}
              />
            </View>
            <OptionInput control={control} index={index} optionIndex={optionIndex} />
          </View>
        ))}
      </FieldFrame>
    </>
  );
}
