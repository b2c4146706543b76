import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this phone. They outlast a sign-out. */
interface Preferences {
  language: 'ar' | 'en';
  /** Server time minus phone time, measured by the last `GET /me`. */
  clockOffsetMs: number;
  isAppLockEnabled: boolean;
  areRemindersEnabled: boolean;
  reminderLeadMinutes: number;
  hasRequestedNotifications: boolean;
  hasSeenExactAlarmGuide: boolean;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: 'ar',
      clockOffsetMs: 0,
      isAppLockEnabled: false,
      areRemindersEnabled: true,
      reminderLeadMinutes: 5,
      hasRequestedNotifications: false,
      hasSeenExactAlarmGuide: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
