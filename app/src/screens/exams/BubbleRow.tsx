import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { Bubble, useOptionLetters } from './Bubble';

type BubbleProps = ComponentProps<typeof Bubble>;

interface BubbleRowProps extends Pick<BubbleProps, 'questionIndex' | 'onSelect'> {
  getAppearance: (optionIndex: number) => Pick<BubbleProps, 'tone' | 'isMissedKey'>;
  trailing?: ReactNode;
}

/** A question's number and four bubbles, as on the printed sheet. */
export function BubbleRow({ getAppearance, trailing, ...bubbleProps }: BubbleRowProps) {
  const { t } = useTranslation();
  const letters = useOptionLetters();
  const number = bubbleProps.questionIndex + 1;

  return (
    <View className="flex-row flex-wrap items-center">
      <Text tone="muted" className="min-w-7">
        {number}
      </Text>
      <View role="radiogroup" aria-label={t('exams.question', { number })} className="flex-row">
        {letters.map((letter, index) => (
          <Bubble key={letter} optionIndex={index} {...bubbleProps} {...getAppearance(index)} />
        ))}
      </View>
      <View className="grow items-end">{trailing}</View>
    </View>
  );
}
