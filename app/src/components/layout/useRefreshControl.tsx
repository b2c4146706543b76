import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';
import { useIsOnline } from '../platformContext';

/** Returns a control that spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { accent, raised } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      // A refetch stays pending for as long as the device is offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={raised}
    />
  );
}
