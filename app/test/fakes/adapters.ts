import type { DeviceAdapters } from '../../src/services/device/adapters';
import type { PickedFile } from '../../src/services/device/filePicker';
import { createFakeClock } from './clock';
import { fakeDatePicker } from './datePicker';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePrinter } from './printer';
import { createFakeSecureStorage } from './secureStorage';

export function createFakeAdapters() {
  return {
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    clock: createFakeClock(),
    datePicker: fakeDatePicker,
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    haptics: { select: jest.fn(), success: jest.fn(), error: jest.fn() },
    layoutDirection: { apply: jest.fn(async () => {}) },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    secureStorage: createFakeSecureStorage(),
  } satisfies DeviceAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
