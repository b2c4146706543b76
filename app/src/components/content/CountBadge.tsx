import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Sits on the top corner of its parent. Renders nothing for zero. */
export function CountBadge({ count = 0 }: { count?: number }) {
  if (count <= 0) return null;

  return (
    <View className="absolute -end-1.5 -top-1.5 min-w-[18px] rounded-full bg-danger px-1">
      <Text variant="micro" weight="bold" tone="inverse" align="center" maxFontSizeMultiplier={1}>
        {Math.min(count, MAX_DISPLAYED_COUNT)}
      </Text>
    </View>
  );
}
