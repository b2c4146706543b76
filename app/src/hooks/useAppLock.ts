import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState, BackHandler, Keyboard } from 'react-native';

import { useAdapters } from '../services/device/AdaptersContext';
import { lockIfEnabled, useAppLockStore } from '../store/appLock';
import { usePreferencesStore } from '../store/preferences';
import { useBiometricPrompt } from './useBiometricPrompt';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

export type AppLock = ReturnType<typeof useAppLock>;

/** Locks the app after a long time in the background. Returns true while it is not in front. */
function useBackgroundTimeout(isEnabled: boolean): boolean {
  const { clock } = useAdapters();
  const [isInactive, setIsInactive] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let leftAtMs: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAtMs ??= clock.getTimeMs();
      if (state === 'active' && leftAtMs !== null) {
        const elapsedMs = clock.getTimeMs() - leftAtMs;
        // A negative time means that the phone's clock was set back.
        if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) lockIfEnabled();
        leftAtMs = null;
      }
      setIsInactive(state !== 'active');
    });
    return () => {
      subscription.remove();
      setIsInactive(false);
    };
  }, [clock, isEnabled]);

  return isInactive;
}

export function useAppLock({ isSignedIn }: { isSignedIn: boolean }) {
  const { appSwitcher } = useAdapters();
  const isEnabled = usePreferencesStore((state) => state.isAppLockEnabled) && isSignedIn;
  const isLocked = useAppLockStore((state) => state.isLocked) && isEnabled;
  const isInactive = useBackgroundTimeout(isEnabled);
  const {
    mutate: unlock,
    data: wasAccepted,
    isPending: isPrompting,
  } = useMutation({
    mutationFn: useBiometricPrompt('prompt'),
    networkMode: 'always',
    onSuccess: (isAccepted) => isAccepted && useAppLockStore.setState({ isLocked: false }),
  });

  useEffect(() => void appSwitcher.setSnapshotHidden(isEnabled), [appSwitcher, isEnabled]);

  useEffect(() => {
    // The next session starts with a password, which is proof enough.
    if (!isSignedIn) useAppLockStore.setState({ isLocked: false });
  }, [isSignedIn]);

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    unlock();
    // Android's back button would otherwise close the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isLocked, unlock]);

  return {
    isLocked,
    isContentHidden: isLocked || isInactive,
    isPrompting,
    hasFailed: wasAccepted === false,
    unlock,
  };
}
