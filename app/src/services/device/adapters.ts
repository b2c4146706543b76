import Constants from 'expo-constants';

import { appSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { scanFiles } from './scanFiles';
import { secureStorage } from './secureStorage';
import { uploadFiles } from './uploadFiles';

export function createDeviceAdapters() {
  return {
    appSwitcher,
    biometrics,
    camera,
    clipboard,
    clock,
    crashReporter: createCrashReporter(Constants.expoConfig?.extra?.sentryDsn),
    datePicker,
    filePicker,
    haptics,
    layoutDirection,
    links,
    network,
    notifications,
    photoPicker,
    printer,
    scanFiles,
    secureStorage,
    uploadFiles,
  };
}

export type DeviceAdapters = ReturnType<typeof createDeviceAdapters>;
