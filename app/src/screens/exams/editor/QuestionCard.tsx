import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, IconButton, Text } from '../../../components';
import { useOptionLetters } from '../Bubble';
import { QuestionFields, type QuestionProps } from './QuestionFields';

export function CollapsedQuestion({
  control,
  index,
  onOpen,
}: QuestionProps & { onOpen: () => void }) {
  const { t } = useTranslation();
  const letters = useOptionLetters();
  const name = `questions.${index}` as const;
  const { text, options, correct } = useWatch({ control, name });
  const hasError = Boolean(useFormState({ control, name }).errors.questions?.[index]);
  const isComplete = !hasError && [text, ...options].every((value) => value.trim());
  const keyLetter = isComplete && correct !== null ? letters[correct] : undefined;

  return (
    <Card
      padding="compact"
      tone={hasError ? 'danger' : undefined}
      onPress={onOpen}
      className="flex-row items-center gap-3"
    >
      <Avatar text={String(index + 1)} size={36} />
      <Text tone={text ? 'foreground' : 'muted'} numberOfLines={2} className="flex-1">
        {text || t('exams.editor.untitled')}
      </Text>
      {keyLetter ? (
        <Chip tone="success" icon={Check} label={keyLetter} />
      ) : (
        <Chip tone="warning" label={t('exams.editor.incomplete')} />
      )}
    </Card>
  );
}

interface OpenQuestionProps extends QuestionProps {
  questionCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function OpenQuestion({ questionCount, onMove, onRemove, ...props }: OpenQuestionProps) {
  const { t } = useTranslation();
  const { index } = props;

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {t('exams.question', { number: index + 1 })}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t('exams.editor.moveUp')}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('exams.editor.moveDown')}
          disabled={index === questionCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash}
          tone="danger"
          label={t('exams.editor.remove')}
          disabled={questionCount === 1}
          onPress={onRemove}
        />
      </View>
      <QuestionFields {...props} />
    </Card>
  );
}
