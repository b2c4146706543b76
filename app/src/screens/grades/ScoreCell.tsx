import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon, Text } from '../../components';
import type { ScoreValue } from '../../store/scoreEdits';
import { applyAlpha, colors } from '../../theme';
import { BLANK_TEXT, useFormat } from '../../utils';
import { formatScore, getShareTone } from './scores';

interface ScoreCellProps {
  label: string;
  score: ScoreValue;
  maxScore: number | null;
  width: number;
  hasFailed: boolean;
  disabled: boolean;
  onPress: () => void;
}

function getTone(score: ScoreValue, maxScore: number | null) {
  if (score === 'absent') return 'warning';
  return typeof score === 'number' && maxScore ? getShareTone(score / maxScore) : 'muted';
}

/** A grid has hundreds of these, so they avoid Touchable's animation state. */
export function ScoreCell({ label, score, maxScore, width, hasFailed, ...props }: ScoreCellProps) {
  const format = useFormat();
  const [isPressed, setIsPressed] = useState(false);
  const restingColor = hasFailed ? applyAlpha(colors.danger, 0.14) : colors.transparent;

  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      className="items-center justify-center rounded-small border"
      style={{
        width,
        borderColor: hasFailed ? colors.danger : colors.transparent,
        backgroundColor: isPressed ? colors.control : restingColor,
      }}
    >
      {typeof score === 'boolean' ? (
        <Icon icon={score ? Check : X} tone={score ? 'success' : 'danger'} />
      ) : (
        <Text
          variant={score === 'absent' ? 'caption' : 'label'}
          tone={getTone(score, maxScore)}
          align="center"
          numberOfLines={1}
        >
          {score === null ? BLANK_TEXT : formatScore(score, format)}
        </Text>
      )}
    </Pressable>
  );
}
