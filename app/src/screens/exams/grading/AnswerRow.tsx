import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Icon } from '../../../components';
import type { AnswerFlag } from '../../../services/omr';
import { BubbleRow } from '../BubbleRow';

interface AnswerRowProps {
  index: number;
  answer: number | null;
  correctIndex: number;
  flag?: AnswerFlag;
  onSelect?: (questionIndex: number, optionIndex: number) => void;
}

/** Memoised, so that a correction re-renders one row of up to 100. */
export const AnswerRow = memo(function AnswerRow(props: AnswerRowProps) {
  const { index, answer, correctIndex, flag, onSelect } = props;
  const { t } = useTranslation();
  const isCorrect = answer === correctIndex;
  const tone = isCorrect ? 'success' : 'danger';
  const reason = flag?.reason ?? (answer === null ? 'blank' : null);

  function getTone(optionIndex: number) {
    if (flag?.reason === 'double' && flag.optionIndexes.includes(optionIndex)) return 'warning';
    if (optionIndex !== answer) return undefined;
    return flag ? 'warning' : tone;
  }

  return (
    <BubbleRow
      questionIndex={index}
      onSelect={onSelect && ((optionIndex) => onSelect(index, optionIndex))}
      getAppearance={(option) => ({ tone: getTone(option), isMissedKey: option === correctIndex })}
      trailing={
        reason ? (
          <Chip tone="warning" label={t(`exams.review.flags.${reason}`)} />
        ) : (
          <View
            accessible
            role="img"
            aria-label={t(isCorrect ? 'exams.review.correct' : 'exams.review.wrong')}
          >
            <Icon icon={isCorrect ? Check : X} tone={tone} />
          </View>
        )
      }
    />
  );
});
