import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import * as ExpoHaptics from 'expo-haptics';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { I18nManager, Linking, Platform } from 'react-native';

import { appSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { datePicker, type PickerProps } from './datePicker';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { network } from './network';
import { secureStorage } from './secureStorage';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

describe('biometrics', () => {
  const prompt = { promptMessage: 'Unlock', cancelLabel: 'Cancel', fallbackLabel: 'Passcode' };

  test('accepts the device passcode as a fallback', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

    expect(await biometrics.authenticate(prompt)).toBe(true);
    expect(authenticateAsync).toHaveBeenCalledWith({ ...prompt, disableDeviceFallback: false });
  });

  test('a cancelled prompt is a refusal', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await biometrics.authenticate(prompt)).toBe(false);
  });

  test('a native error is a refusal', async () => {
    jest.mocked(authenticateAsync).mockRejectedValue(new Error('No activity'));

    expect(await biometrics.authenticate(prompt)).toBe(false);
  });

  test('a failed enrolment check counts as not enrolled', async () => {
    jest.mocked(isEnrolledAsync).mockRejectedValue(new Error('No hardware'));

    expect(await biometrics.isEnrolled()).toBe(false);
  });
});

test.each([
  [true, isIos ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync'],
  [false, isIos ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
] as const)('appSwitcher.setSnapshotHidden(%s) calls %s', async (isHidden, functionName) => {
  await appSwitcher.setSnapshotHidden(isHidden);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});

describe('layoutDirection in a left-to-right layout', () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  beforeEach(() => AsyncStorage.clear());

  test('forces right-to-left and reloads', async () => {
    await layoutDirection.apply('rtl');

    expect(forceRtl).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('does not reload for the current direction', async () => {
    await layoutDirection.apply('ltr');

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('does not reload again in a host that resets the direction', async () => {
    await layoutDirection.apply('rtl');
    await layoutDirection.apply('rtl');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('datePicker', () => {
  const getNativeProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];

  function buildPicker(overrides: Partial<PickerProps>) {
    const appearance = { title: 'Date', language: 'ar', accentColor: 'white' };
    const callbacks = { onChange: jest.fn(), onCancel: jest.fn() };
    const props = { ...appearance, ...callbacks, value: '2027-01-11', ...overrides };
    return <datePicker.Picker mode="date" {...props} />;
  }

  test('is inline on iOS and a dialog on Android', () => {
    expect(datePicker.presentation).toBe(isIos ? 'inline' : 'dialog');
  });

  test("opens a date at the phone's midnight", () => {
    render(buildPicker({ value: '2027-01-11' }));

    expect(getNativeProps()?.value).toEqual(new Date(2027, 0, 11));
  });

  test.each([
    ['date', '2027-01-11', '2027-02-03'],
    ['time', '08:00', '23:05'],
  ] as const)("reports a %s in the phone's time zone", (mode, value, expected) => {
    const onChange = jest.fn();
    render(buildPicker({ mode, value, onChange }));

    const date = new Date(2027, 1, 3, 23, 5);
    const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
    getNativeProps()?.onValueChange?.({ nativeEvent }, date);

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('keeps its native callbacks across renders', () => {
    const { rerender } = render(buildPicker({}));
    const onDismiss = getNativeProps()?.onDismiss;

    rerender(buildPicker({}));

    expect(getNativeProps()?.onDismiss).toBe(onDismiss);
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('turns off the third-party reachability probe', () => {
    network.subscribe(jest.fn());

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});

test('links reports the URL that launched the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('dawam://activate');

  expect(await new Promise(links.subscribe)).toBe('dawam://activate');
});

test('secureStorage keeps a value on this device only', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('clipboard copies text', async () => {
  await clipboard.copyText('code');

  expect(setStringAsync).toHaveBeenCalledWith('code');
});

test.each(['success', 'error'] as const)('haptics plays the %s pattern', (pattern) => {
  haptics[pattern]();

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith(pattern);
});
