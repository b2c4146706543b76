import { useContext, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomPaddingContext } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  /** Enables pull to refresh; return a promise to keep the spinner until it settles. */
  onRefresh?: () => unknown;
}

/** The scrolling body of a Screen or BottomSheet: a column with 12-point gaps. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps) {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View className="-mx-4 shrink grow">
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="grow gap-3 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
