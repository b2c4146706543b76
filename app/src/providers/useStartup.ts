import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { applyLanguage } from '../hooks/useChangeLanguage';
import { setApiUrl } from '../services/api/http';
import type { DeviceAdapters } from '../services/device/adapters';
import { storeActivationLink } from '../store/activation';
import { lockIfEnabled } from '../store/appLock';
import { useConnectivityStore } from '../store/connectivity';
import { usePreferencesStore } from '../store/preferences';
import { restoreSession } from '../store/session';
import { fontAssets } from '../theme';

void SplashScreen.preventAutoHideAsync();

function updateConnectivity(isDeviceConnected: boolean): void {
  // A new connection deserves a new attempt, so the server counts as reachable again.
  useConnectivityStore.setState({ isDeviceConnected, isServerReachable: true });
  onlineManager.setOnline(isDeviceConnected);
}

/** Loads what the first screen needs, all from the phone. Returns true once it has. */
export function useStartup(adapters: DeviceAdapters, apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => adapters.network.subscribe(updateConnectivity), [adapters]);
  useEffect(() => adapters.links.subscribe(storeActivationLink), [adapters]);

  useEffect(() => {
    async function restoreState() {
      setApiUrl(apiUrl);
      await usePreferencesStore.persist.rehydrate();
      await applyLanguage(usePreferencesStore.getState().language, adapters.layoutDirection);
      const stopStoringSession = await restoreSession(adapters.secureStorage);
      lockIfEnabled();
      setIsRestored(true);
      return stopStoringSession;
    }
    const restoration = restoreState();
    return () => void restoration.then((stopStoringSession) => stopStoringSession());
  }, [adapters, apiUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
