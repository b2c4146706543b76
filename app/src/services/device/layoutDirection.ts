import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction } from '../../i18n';

export interface LayoutDirection {
  /** Lays the app out in `direction`, reloading it if the direction changes. */
  apply: (direction: Direction) => Promise<void>;
}

const RELOAD_MARKER_KEY = 'direction-reload';

export const layoutDirection: LayoutDirection = {
  async apply(direction) {
    const isRtl = direction === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    // The marker prevents a reload loop in hosts that reset the direction, such as Expo Go.
    const hasJustReloaded = (await AsyncStorage.getItem(RELOAD_MARKER_KEY)) === direction;
    if (I18nManager.isRTL === isRtl || hasJustReloaded) {
      await AsyncStorage.removeItem(RELOAD_MARKER_KEY);
      return;
    }
    await AsyncStorage.setItem(RELOAD_MARKER_KEY, direction);
    await reloadAppAsync();
  },
};
