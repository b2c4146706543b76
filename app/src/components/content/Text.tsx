import { I18nManager, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useDirection, type Direction } from '../../i18n';
import {
  fontFamilies,
  textVariants,
  useTheme,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '../../theme';

type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: Alignment;
}

export const MAX_FONT_SCALE = 1.6;

function resolveTextAlign(align: Alignment, direction: Direction) {
  if (align === 'center') return 'center';
  // React Native swaps "left" and "right" on Text while I18nManager.isRTL is set.
  const isStartLeft = (direction === 'rtl') === Boolean(I18nManager.isRTL);
  return (align === 'start') === isStartLeft ? 'left' : 'right';
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  weight,
  align = 'start',
  style,
  ...props
}: TextProps) {
  const direction = useDirection();
  const { getToneColor } = useTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = textVariants[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        {
          color: getToneColor(tone),
          fontFamily: fontFamilies[weight ?? defaultWeight],
          fontSize,
          lineHeight,
          textAlign: resolveTextAlign(align, direction),
          writingDirection: direction,
        },
        style,
      ]}
    />
  );
}
