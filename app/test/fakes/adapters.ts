import type { DeviceAdapters } from '../../src/services/device/adapters';
import type { PickedFile } from '../../src/services/device/filePicker';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import { fakeDatePicker } from './datePicker';
import { createFakeLinks } from './links';
import { createFakePhotoPicker, createFakeUploadFiles } from './media';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePrinter } from './printer';
import { createFakeScanFiles } from './scanFiles';
import { createFakeSecureStorage } from './secureStorage';

export function createFakeAdapters() {
  return {
    appSwitcher: { setSnapshotHidden: jest.fn(async (_isHidden: boolean) => {}) },
    biometrics: {
      isEnrolled: jest.fn(async (): Promise<boolean> => true),
      authenticate: jest.fn(async (): Promise<boolean> => true),
    },
    camera: createFakeCamera(),
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    clock: createFakeClock(),
    crashReporter: { setRole: jest.fn(), reportError: jest.fn() },
    datePicker: fakeDatePicker,
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    haptics: { select: jest.fn(), success: jest.fn(), error: jest.fn() },
    layoutDirection: { apply: jest.fn(async () => {}) },
    links: createFakeLinks(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(),
    printer: createFakePrinter(),
    scanFiles: createFakeScanFiles(),
    secureStorage: createFakeSecureStorage(),
    uploadFiles: createFakeUploadFiles(),
  } satisfies DeviceAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
