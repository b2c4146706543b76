import { View } from 'react-native';

import type { StatusTone } from '../../theme';
import { Card } from '../layout/Card';
import { useIsCompact } from '../layout/useIsCompact';
import { Icon, type IconComponent } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface MetricTileProps {
  label: string;
  value: string | number;
  /** Follows the value, such as "of 105". */
  detail?: string;
  icon?: IconComponent;
  tone?: StatusTone;
  /** From 0 to 1. */
  progress?: number;
  onPress?: () => void;
}

/** Shares the width of a `flex-row gap-3` parent with its siblings. */
export function MetricTile({
  label,
  value,
  detail,
  icon,
  tone = 'accent',
  progress,
  onPress,
}: MetricTileProps) {
  const isCompact = useIsCompact();

  return (
    <Card padding="none" onPress={onPress} className={`flex-1 py-3 ${isCompact ? 'px-3' : 'px-4'}`}>
      <View className="flex-row items-start gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {label}
        </Text>
        {icon && <Icon icon={icon} tone={tone} />}
      </View>
      <View className="grow flex-row flex-wrap items-baseline gap-x-2">
        <Text variant={isCompact ? 'title' : 'display'}>{value}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {progress !== undefined && <ProgressBar progress={progress} label={label} tone={tone} />}
    </Card>
  );
}
