import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useDirection } from '../../i18n';
import { colors, textVariants, type StatusTone } from '../../theme';
import { useFormat } from '../../utils';
import { Text } from '../content/Text';
import { calculateTicks, type ChartPoint } from './geometry';

export interface ChartProps {
  /** Oldest first. The time axis runs right to left in Arabic. */
  points: readonly ChartPoint[];
  /** Read by screen readers before the values. */
  label: string;
  /** Spread evenly under the chart. The default is the first and last point's labels. */
  axisLabels?: string[];
  /** Draws a dashed reference line. */
  target?: number;
  tone?: StatusTone;
  height?: number;
}

interface ChartScale {
  /** Returns the centre of a point's slot. */
  getX: (index: number) => number;
  getY: (value: number) => number;
  slotWidth: number;
  baselineY: number;
}

interface ChartFrameProps extends ChartProps {
  includesZero?: boolean;
  children: (scale: ChartScale) => ReactNode;
}

const VERTICAL_PADDING = textVariants.micro.lineHeight / 2;

/** The axes, grid lines and accessible description that line and bar charts share. */
export function ChartFrame({
  points,
  label,
  axisLabels,
  target,
  height = 88,
  includesZero,
  children,
}: ChartFrameProps) {
  const isRtl = useDirection() === 'rtl';
  const { formatNumber, formatList } = useFormat();
  const [width, setWidth] = useState(0);

  const plottedValues = [...points.map((point) => point.value), target, includesZero ? 0 : null];
  const ticks = calculateTicks(plottedValues.filter((value) => typeof value === 'number'));
  const minimum = Math.min(...ticks);
  const maximum = Math.max(...ticks);
  const slotWidth = width / points.length;
  const baselineY = height - VERTICAL_PADDING;
  const getX = (index: number) => ((isRtl ? points.length - 1 - index : index) + 0.5) * slotWidth;
  const getY = (value: number) =>
    baselineY - ((value - minimum) / (maximum - minimum)) * (baselineY - VERTICAL_PADDING);

  const descriptions = points.map(
    (point) => point.value !== null && `${point.label}: ${formatNumber(point.value)}`,
  );
  const edgeLabels = points
    .filter((_, index) => index === 0 || index === points.length - 1)
    .map((point) => point.label);

  function renderRule(value: number, color: string) {
    return (
      <Line
        key={value}
        x1={0}
        x2={width}
        y1={getY(value)}
        y2={getY(value)}
        stroke={color}
        strokeDasharray="3 4"
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={formatList([label, ...descriptions])}
      className="flex-row gap-1.5"
    >
      <View className="flex-1">
        <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {ticks.map((tick) => renderRule(tick, colors.line))}
              {target !== undefined && renderRule(target, colors.muted)}
              {children({ getX, getY, slotWidth, baselineY })}
            </Svg>
          )}
        </View>
        <View className="flex-row justify-between gap-1">
          {(axisLabels ?? edgeLabels).map((text, index) => (
            <Text key={index} variant="micro" tone="muted" numberOfLines={1} className="shrink">
              {text}
            </Text>
          ))}
        </View>
      </View>
      <View className="flex-col-reverse justify-between" style={{ height }}>
        {ticks.map((tick) => (
          <Text key={tick} variant="micro" tone="muted" maxFontSizeMultiplier={1}>
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
    </View>
  );
}
