import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyAlpha, colors, useTheme, type StatusTone } from '../../theme';
import { Touchable } from '../controls/Touchable';

const PADDINGS = { none: '', compact: 'p-3', regular: 'p-4' };

interface CardProps {
  children: ReactNode;
  /** `hero` is the screen's leading card, outlined in the accent colour. */
  variant?: 'regular' | 'hero';
  /** Tints the border and background. */
  tone?: StatusTone;
  padding?: keyof typeof PADDINGS;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({
  variant = 'regular',
  tone,
  padding = 'regular',
  onPress,
  accessibilityLabel,
  className = '',
  ...props
}: CardProps) {
  const { getToneColor } = useTheme();
  const borderTone = tone ?? (variant === 'hero' ? 'accent' : undefined);
  const surfaceProps = {
    ...props,
    className: `border ${variant === 'hero' ? 'rounded-hero' : 'rounded-card'} ${PADDINGS[padding]} ${className}`,
    style: {
      backgroundColor: tone ? applyAlpha(getToneColor(tone), 0.1) : colors.card,
      borderColor: borderTone ? applyAlpha(getToneColor(borderTone), 0.45) : colors.line,
    },
  };

  if (!onPress) return <View {...surfaceProps} />;
  return <Touchable {...surfaceProps} aria-label={accessibilityLabel} onPress={() => onPress()} />;
}
