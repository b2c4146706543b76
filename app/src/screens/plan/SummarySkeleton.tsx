import { View } from 'react-native';

import { Skeleton } from '../../components';

/** The outline of a screen with a hero card above two large cards. */
export function SummarySkeleton() {
  return (
    <View className="gap-3">
      <Skeleton height={140} />
      <Skeleton height={24} width={120} />
      <Skeleton height={180} />
      <Skeleton height={180} />
    </View>
  );
}
