import { View } from 'react-native';

import { CountBadge } from '../content/CountBadge';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsCompact } from '../layout/useIsCompact';
import type { Action } from './Button';
import { Touchable } from './Touchable';

export interface QuickAction extends Action {
  icon: IconComponent;
  badgeCount?: number;
}

interface QuickActionGridProps {
  actions: QuickAction[];
  /** Defaults to 4, or to 2 in a compact layout. */
  columnCount?: number;
}

export function QuickActionGrid({ actions, columnCount }: QuickActionGridProps) {
  const defaultColumnCount = useIsCompact() ? 2 : 4;

  return (
    <View className="-mx-[5px] flex-row flex-wrap gap-y-3">
      {actions.map(({ label, icon, badgeCount, disabled, onPress }) => (
        <Touchable
          key={label}
          disabled={disabled}
          onPress={() => onPress()}
          className="gap-1 px-[5px]"
          // Rounded down so that floating-point error never wraps the last column.
          style={{ width: `${Math.floor(10_000 / (columnCount ?? defaultColumnCount)) / 100}%` }}
        >
          <View className="h-[54px] items-center justify-center rounded-button border border-line bg-card">
            <Icon icon={icon} tone="accent" size={22} />
            <CountBadge count={badgeCount} />
          </View>
          <Text variant="caption" align="center" numberOfLines={3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
