import type { DeviceAdapters } from '../../app/src/services/device/adapters';
import { clock } from '../../app/src/services/device/clock';
import { clipboard } from './clipboard';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStorage } from './secureStorage';

export function createBrowserAdapters(): DeviceAdapters {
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
