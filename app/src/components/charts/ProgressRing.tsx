import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, useTheme, type StatusTone } from '../../theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Shown in the centre. It states the value, so the ring is hidden from screen readers. */
  children: ReactNode;
  tone?: StatusTone;
  size?: number;
}

export function ProgressRing({
  progress,
  children,
  tone = 'accent',
  size = 104,
}: ProgressRingProps) {
  const color = useTheme().getToneColor(tone);
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.control} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={`${progress * circumference} ${circumference}`}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
