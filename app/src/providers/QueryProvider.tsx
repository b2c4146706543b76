import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { useIsAppActive } from '../hooks/useIsAppActive';
import {
  clearPersistedQueries,
  createPersistOptions,
  createQueryClient,
} from '../services/offline/queryCache';

interface QueryProviderProps {
  /** Also pass it as the `key`, so that each session has a cache of its own. */
  sessionId: string | undefined;
  children: ReactNode;
}

export function QueryProvider({ sessionId, children }: QueryProviderProps) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => sessionId && createPersistOptions(sessionId));
  const isAppActive = useIsAppActive();

  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(() => {
    if (!sessionId) void clearPersistedQueries();
  }, [sessionId]);

  if (!persistOptions) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
