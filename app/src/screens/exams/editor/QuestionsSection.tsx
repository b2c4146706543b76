import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  IconButton,
  ListCard,
  SectionHeader,
  SegmentedField,
  useConfirm,
} from '../../../components';
import { MAX_QUESTION_COUNT } from '../../../services/omr';
import { createQuestion, EXAM_MODES, type ExamFormValues, type ParsedExamForm } from './examForm';
import { KeyRow } from './KeyRow';
import { CollapsedQuestion, OpenQuestion } from './QuestionCard';

interface QuestionsSectionProps {
  form: UseFormReturn<ExamFormValues, unknown, ParsedExamForm>;
}

/** Both modes edit the same questions, so switching between them loses nothing. */
export function QuestionsSection({ form: { control, getValues } }: QuestionsSectionProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isKeyOnly = useWatch({ control, name: 'mode' }) === 'keyOnly';
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });
  const questionCount = fields.length;
  const [openIndex, setOpenIndex] = useState(questionCount === 1 ? 0 : null);

  function getAddProps(count: number) {
    return {
      variant: 'secondary',
      size: 'small',
      icon: Plus,
      className: 'flex-1',
      disabled: questionCount + count > MAX_QUESTION_COUNT,
      onPress() {
        append(Array.from({ length: count }, createQuestion), { shouldFocus: false });
        setOpenIndex(questionCount);
      },
    } as const;
  }

  function moveQuestion(fromIndex: number, toIndex: number) {
    move(fromIndex, toIndex);
    setOpenIndex(toIndex);
  }

  async function removeQuestion(index: number) {
    const { text, options } = getValues(`questions.${index}`);
    const title = t('exams.editor.removeTitle', { number: index + 1 });
    const prompt = { title, message: text, confirmLabel: t('common.actions.delete') };
    const hasText = [text, ...options].some(Boolean);
    if (hasText && !(await confirm({ ...prompt, isDestructive: true }))) return;
    remove(index);
    setOpenIndex(null);
  }

  function renderQuestion({ id }: { id: string }, index: number) {
    const props = { control, index };
    if (isKeyOnly) return <KeyRow key={id} {...props} />;
    if (index !== openIndex) {
      return <CollapsedQuestion key={id} {...props} onOpen={() => setOpenIndex(index)} />;
    }
    return (
      <OpenQuestion
        key={id}
        {...props}
        questionCount={questionCount}
        onMove={(toIndex) => moveQuestion(index, toIndex)}
        onRemove={() => removeQuestion(index)}
      />
    );
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="mode"
        label={t('exams.editor.mode')}
        hint={isKeyOnly ? t('exams.editor.keyOnlyHint') : undefined}
        options={EXAM_MODES.map((value) => ({ value, label: t(`exams.editor.modes.${value}`) }))}
      />
      <SectionHeader
        title={t(isKeyOnly ? 'exams.editor.answerKey' : 'exams.editor.questions')}
        trailing={<Chip tone="accent" label={t('exams.questionCount', { count: questionCount })} />}
      />
      {isKeyOnly ? <ListCard>{fields.map(renderQuestion)}</ListCard> : fields.map(renderQuestion)}
      <View className="flex-row items-center gap-2">
        <Button label={t('exams.editor.addQuestion')} {...getAddProps(1)} />
        {isKeyOnly && (
          <>
            <Button label={t('exams.editor.addFive')} {...getAddProps(5)} />
            <IconButton
              icon={Minus}
              label={t('exams.editor.removeLast')}
              disabled={questionCount === 1}
              onPress={() => removeQuestion(questionCount - 1)}
            />
          </>
        )}
      </View>
    </>
  );
}
