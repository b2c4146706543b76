import { View } from 'react-native';

import { Text } from './Text';

/** A label and its value on one line, for a ListCard on a detail screen. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="min-h-11 flex-row items-center gap-4 py-2.5">
      <Text tone="muted" className="max-w-[50%]">
        {label}
      </Text>
      <Text variant="label" align="end" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
