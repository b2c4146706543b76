import { create } from 'zustand';

import { usePreferencesStore } from './preferences';
import { getSession } from './session';

export const useAppLockStore = create(() => ({ isLocked: false }));

/** Locks the app if a user is signed in and has turned the lock on. */
export function lockIfEnabled(): void {
  const isLocked = usePreferencesStore.getState().isAppLockEnabled && getSession() !== null;
  useAppLockStore.setState({ isLocked });
}
