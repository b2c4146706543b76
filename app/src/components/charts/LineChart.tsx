import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { splitIntoRuns, type Coordinate } from './geometry';

function serializeCoordinates(coordinates: Coordinate[]): string {
  return coordinates.map(({ x, y }) => `${x},${y}`).join(' ');
}

export function LineChart({ tone = 'accent', ...props }: ChartProps) {
  const color = useTheme().getToneColor(tone);
  const gradientId = useId();

  return (
    <ChartFrame {...props}>
      {({ getX, getY, baselineY }) => {
        const runs = splitIntoRuns(
          props.points.map(({ value }, index) =>
            value === null ? null : { x: getX(index), y: getY(value) },
          ),
        );

        return (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.32} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            {runs.map((run, runIndex) => {
              const baseline = run.map(({ x }) => ({ x, y: baselineY })).reverse();
              // A run of one point has no line, so it gets a marker, as the latest point does.
              const marker =
                run.length === 1 || runIndex === runs.length - 1 ? run.at(-1) : undefined;
              return (
                <G key={runIndex}>
                  <Polygon
                    points={serializeCoordinates([...run, ...baseline])}
                    fill={`url(#${gradientId})`}
                  />
                  <Polyline
                    points={serializeCoordinates(run)}
                    fill="none"
                    stroke={color}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                    strokeLinecap="round"
                  />
                  {marker && <Circle cx={marker.x} cy={marker.y} r={4.5} fill={color} />}
                </G>
              );
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}
