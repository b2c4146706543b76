import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface AppSwitcher {
  setSnapshotHidden: (isHidden: boolean) => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const appSwitcher: AppSwitcher = {
  setSnapshotHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android takes its snapshot before JavaScript can draw. FLAG_SECURE also blocks screenshots.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
