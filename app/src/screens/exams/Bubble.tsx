import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable, useHaptics } from '../../components';
import { useLanguage } from '../../i18n';
import { OPTION_LETTERS } from '../../services/omr';
import { colors, useTheme, type StatusTone } from '../../theme';

export const useOptionLetters = () => OPTION_LETTERS[useLanguage()];

interface BubbleProps {
  questionIndex: number;
  optionIndex: number;
  /** Fills the bubble. */
  tone?: StatusTone;
  /** Outlines the correct option where it was not chosen. */
  isMissedKey?: boolean;
  /** Omit for a read-only bubble. */
  onSelect?: (optionIndex: number) => void;
}

export function Bubble({ questionIndex, optionIndex, tone, isMissedKey, onSelect }: BubbleProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { getToneColor } = useTheme();
  const letter = useOptionLetters()[optionIndex];
  const emptyBorderColor = isMissedKey ? colors.success : colors.outline;

  function selectOption() {
    haptics.select();
    onSelect?.(optionIndex);
  }

  return (
    <Touchable
      role="radio"
      aria-label={t('exams.option', { number: questionIndex + 1, letter })}
      aria-checked={tone !== undefined}
      aria-disabled={!onSelect}
      onPress={onSelect && selectOption}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className="h-9 w-9 items-center justify-center rounded-full border"
        style={{
          backgroundColor: tone ? getToneColor(tone) : colors.transparent,
          borderColor: tone ? getToneColor(tone) : emptyBorderColor,
          borderStyle: isMissedKey && !tone ? 'dashed' : 'solid',
        }}
      >
        <Text
          tone={tone ? 'inverse' : 'muted'}
          weight={tone ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}
        >
          {letter}
        </Text>
      </View>
    </Touchable>
  );
}
