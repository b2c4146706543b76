import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceAdapters } from '../services/device/adapters';
import { AdaptersContext } from '../services/device/AdaptersContext';
import { useSessionStore } from '../store/session';
import { QueryProvider } from './QueryProvider';
import { UserProvider } from './UserProvider';
import { useStartup } from './useStartup';

export interface AppConfiguration {
  adapters: DeviceAdapters;
  apiUrl: string;
}

export function AppProviders({
  adapters,
  apiUrl,
  children,
}: AppConfiguration & { children: ReactNode }) {
  const isReady = useStartup(adapters, apiUrl);
  const sessionId = useSessionStore((state) => state.session?.id);

  useEffect(() => {
    // However the session ended, the next user must get none of its reminders or pushes.
    if (isReady && !sessionId) void adapters.notifications.reset();
  }, [adapters, isReady, sessionId]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <QueryProvider key={sessionId} sessionId={sessionId}>
            <UserProvider isSignedIn={sessionId !== undefined}>{children}</UserProvider>
          </QueryProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
