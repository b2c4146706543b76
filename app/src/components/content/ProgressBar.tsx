import { View } from 'react-native';

import { useTheme, type StatusTone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: StatusTone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps) {
  const { getToneColor } = useTheme();
  // `|| 0` maps the NaN of 0 / 0 to an empty bar.
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-control"
    >
      <View
        className="rounded-full"
        style={{ width: `${percent}%`, backgroundColor: getToneColor(tone) }}
      />
    </View>
  );
}
