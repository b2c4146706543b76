import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppState, Switch, type AppStateStatus } from 'react-native';

import { createFakeAdapters, type FakeAdapters } from '../../../test/fakes/adapters';
import { renderWithProviders } from '../../../test/render';
import { BottomSheet, Text } from '../../components';
import { usePreferencesStore } from '../../store/preferences';
import { getSession, startSession } from '../../store/session';
import { AppLockRow } from './AppLockRow';

const SECRET = 'Student record';
const listeners = new Set<(state: AppStateStatus) => void>();
let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

function setAppState(state: AppStateStatus) {
  act(() => listeners.forEach((listener) => listener(state)));
}

/** Starts at 08:40 with the lock on and no prompt accepted from then on. */
async function renderUnlocked(element: ReactElement = <Text>{SECRET}</Text>) {
  await renderWithProviders(element, { adapters });
  act(() => void usePreferencesStore.setState({ isAppLockEnabled: true }));
  adapters.biometrics.authenticate.mockResolvedValue(false);
}

function leaveUntil(time: string) {
  setAppState('background');
  adapters.clock.setTime(`2027-01-11T${time}+03:00`);
  setAppState('active');
}

async function lockByTimeout(element?: ReactElement) {
  await renderUnlocked(element);
  leaveUntil('08:45:00');
  await screen.findAllByText(/Could not verify you/);
}

test('a launch prompts once', async () => {
  usePreferencesStore.setState({ isAppLockEnabled: true });

  await renderWithProviders(<Text>{SECRET}</Text>, { adapters });

  await waitFor(() => expect(adapters.biometrics.authenticate).toHaveBeenCalledTimes(1));
});

test('five minutes in the background lock the app', async () => {
  await lockByTimeout();

  expect(screen.queryByText(SECRET)).toBeNull();
});

test('under five minutes in the background leave it open', async () => {
  await renderUnlocked();

  leaveUntil('08:44:59');

  expect(screen.getByText(SECRET)).toBeOnTheScreen();
});

test("setting the phone's clock back locks the app", async () => {
  await renderUnlocked();

  leaveUntil('08:00:00');

  expect(await screen.findByText(/Could not verify you/)).toBeOnTheScreen();
});

test('the lock hides an open sheet', async () => {
  await lockByTimeout(
    <BottomSheet isOpen onClose={jest.fn()} title="Case">
      <Text>{SECRET}</Text>
    </BottomSheet>,
  );

  expect(screen.queryByText(SECRET)).toBeNull();
});

test('a second attempt unlocks', async () => {
  await lockByTimeout();
  adapters.biometrics.authenticate.mockResolvedValue(true);

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText(SECRET)).toBeOnTheScreen();
});

test('the password fallback signs out', async () => {
  await lockByTimeout();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with password' }));

  await waitFor(() => expect(getSession()).toBeNull());
});

test('a new sign-in after the fallback starts unlocked', async () => {
  await lockByTimeout();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in with password' }));
  await screen.findByText(SECRET);

  act(() => startSession({ access_token: 'access-2', refresh_token: 'refresh-2' }));

  expect(await screen.findByText(SECRET)).toBeOnTheScreen();
});

test('the app switcher shows no content', async () => {
  await renderUnlocked();

  setAppState('inactive');

  expect(screen.queryByText(SECRET)).toBeNull();
  expect(adapters.appSwitcher.setSnapshotHidden).toHaveBeenLastCalledWith(true);
});

test('the toggle is disabled with an explanation when nothing is enrolled', async () => {
  adapters.biometrics.isEnrolled.mockResolvedValue(false);

  await renderWithProviders(<AppLockRow />, { adapters });

  expect(await screen.findByText(/Add a fingerprint or face/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
});

test('turning the lock off needs the prompt', async () => {
  await renderUnlocked(<AppLockRow />);

  await act(async () => fireEvent(screen.getByLabelText('App lock'), 'valueChange', false));

  expect(usePreferencesStore.getState().isAppLockEnabled).toBe(true);
});
