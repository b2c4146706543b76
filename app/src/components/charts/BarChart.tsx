import { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { ChartFrame, type ChartProps } from './ChartFrame';

const MAX_BAR_WIDTH = 28;

/** Bars start at zero; the latest is emphasised. */
export function BarChart({ tone = 'accent', ...props }: ChartProps) {
  const color = useTheme().getToneColor(tone);

  return (
    <ChartFrame {...props} includesZero>
      {({ getX, getY, slotWidth }) => {
        const barWidth = Math.min(slotWidth * 0.6, MAX_BAR_WIDTH);
        return props.points.map(
          ({ value }, index) =>
            value !== null && (
              <Rect
                key={index}
                x={getX(index) - barWidth / 2}
                y={Math.min(getY(value), getY(0))}
                width={barWidth}
                height={Math.abs(getY(0) - getY(value))}
                rx={3}
                fill={color}
                fillOpacity={index === props.points.length - 1 ? 1 : 0.55}
              />
            ),
        );
      }}
    </ChartFrame>
  );
}
