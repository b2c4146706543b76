import { clipboard } from './clipboard';
import { clock } from './clock';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStorage } from './secureStorage';

export function createDeviceAdapters() {
  return {
    clipboard,
    clock,
    datePicker,
    filePicker,
    haptics,
    layoutDirection,
    network,
    notifications,
    printer,
    secureStorage,
  };
}

export type DeviceAdapters = ReturnType<typeof createDeviceAdapters>;
