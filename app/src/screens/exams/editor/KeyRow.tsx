import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components';
import { BubbleRow } from '../BubbleRow';
import type { QuestionProps } from './QuestionFields';

export function KeyRow({ control, index }: QuestionProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `questions.${index}.correct` });

  return (
    <BubbleRow
      questionIndex={index}
      onSelect={field.onChange}
      getAppearance={(option) => ({ tone: option === field.value ? 'success' : undefined })}
      trailing={fieldState.invalid && <Chip tone="danger" label={t('exams.editor.missingKey')} />}
    />
  );
}
