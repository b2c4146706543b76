import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../services/device/AdaptersContext';
import { usePreferencesStore } from '../store/preferences';

const QUERY_KEY = ['notification-permission'];

/** Reads the permission again on each return to the app, such as from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const hasRequested = usePreferencesStore((state) => state.hasRequestedNotifications);
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false, poll: false },
  });

  async function requestAccess() {
    await (data?.canAskAgain ? notifications.requestPermission() : notifications.openSettings());
    await refetch();
  }

  return {
    isGranted: data?.granted === true,
    isDenied: data?.granted === false && hasRequested,
    requestAccess,
  };
}

/** Sets up the channels, then asks for the permission if this phone has never been asked. */
export function useNotificationSetup(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function setUpNotifications() {
      // Android shows the permission dialog only once a channel exists.
      await notifications.configure({
        alerts: t('notifications.channelName'),
        reminders: t('reminders.title'),
      });
      if (usePreferencesStore.getState().hasRequestedNotifications) return;
      await notifications.requestPermission();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      usePreferencesStore.setState({ hasRequestedNotifications: true });
    }
    void setUpNotifications();
  }, [notifications, queryClient, t]);
}
