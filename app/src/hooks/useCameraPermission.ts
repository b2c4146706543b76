import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAdapters } from '../services/device/AdaptersContext';

/** Asks once on mount, and reads the permission again on each return to the app. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const hasRequested = useRef(false);

  async function fetchPermission() {
    const current = await camera.getPermission();
    if (current.granted || !current.canAskAgain || hasRequested.current) return current;
    hasRequested.current = true;
    return camera.requestPermission();
  }

  const { data, isPending, refetch } = useQuery({
    queryKey: ['camera-permission'],
    queryFn: fetchPermission,
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false, poll: false },
  });

  async function openSettings() {
    await camera.openSettings();
    await refetch();
  }

  const isGranted = data?.granted === true;
  return { isGranted, isDenied: !isPending && !isGranted, openSettings };
}
