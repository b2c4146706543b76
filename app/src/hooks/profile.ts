import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';

import { api } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { useAdapters } from '../services/device/AdaptersContext';
import { selectIsOnline, useConnectivityStore } from '../store/connectivity';
import { usePreferencesStore } from '../store/preferences';

export type Profile = Omit<Schemas['Profile'], 'server_time'>;
export type Permission = Schemas['Permission'];

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in user. Available on every screen after sign-in, also offline. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile must be called inside ProfileContext');
  return profile;
}

export function useHasPermission(permission: Permission): boolean {
  return useProfile().permissions.includes(permission);
}

/** Loads the profile for `ProfileContext` and measures the phone's clock against the server's. */
export function useProfileQuery({ enabled }: { enabled: boolean }) {
  const { clock } = useAdapters();
  return useQuery({
    queryKey: ['me'],
    async queryFn({ signal }): Promise<Profile> {
      const { server_time, ...profile } = await api.get('/me', { signal });
      // Latency makes the corrected clock run slightly behind, so no edit is dated in the future.
      usePreferencesStore.setState({ clockOffsetMs: Date.parse(server_time) - clock.getTimeMs() });
      return profile;
    },
    enabled,
    staleTime: 0,
  });
}

/** Tells the server the phone's language, which it uses for notifications and mail. */
export function useLanguageSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const serverLanguage = useProfile().language;
  const isOnline = useConnectivityStore(selectIsOnline);

  useEffect(() => {
    if (!isOnline || language === serverLanguage) return;
    // A failure is repeated at the next launch or reconnection.
    api.patch('/me', { body: { language } }).catch(() => undefined);
  }, [isOnline, language, serverLanguage]);
}
