import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** A muted line of a card, such as a date or a location, led by its icon. */
export function IconLabel({ icon, label }: { icon: IconComponent; label: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} tone="muted" size={16} />
      <Text variant="caption" tone="muted" className="flex-1">
        {label}
      </Text>
    </View>
  );
}
