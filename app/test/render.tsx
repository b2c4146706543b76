import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Language } from '../src/i18n';
import { AppProviders } from '../src/providers/AppProviders';
import type { Schemas } from '../src/services/api/types';
import { usePreferencesStore } from '../src/store/preferences';
import { SESSION_STORAGE_KEY } from '../src/store/session';
import { buildProfile } from './factories/profile';
import { createFakeAdapters, type FakeAdapters } from './fakes/adapters';
import { FakeWebSocket } from './fakes/FakeWebSocket';
import { API_URL, mockApi } from './mockApi';

interface RenderOptions {
  /** The signed-in user; `null` renders signed out. A teacher by default. */
  profile?: Schemas['Profile'] | null;
  /** English by default. */
  language?: Language;
  /** Pass the adapters of an earlier render to restart the app on the same phone. */
  adapters?: FakeAdapters;
}

const TOKENS = { access_token: 'access-1', refresh_token: 'refresh-1' };
const Stack = createNativeStackNavigator();
let sessionCount = 0;

beforeEach(async () => {
  // A new session id makes the app discard a late cache write from the previous test.
  sessionCount += 1;
  FakeWebSocket.instances = [];
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});

/** Renders `element` inside the app's real providers, with fake adapters and the mock API. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { profile = buildProfile(), language = 'en', adapters = createFakeAdapters() } = options;
  usePreferencesStore.setState({ language });
  if (profile) {
    mockApi.get('/me', profile);
    const session = { id: `session-${sessionCount}`, tokens: TOKENS };
    await adapters.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  render(
    <AppProviders adapters={adapters} apiUrl={API_URL}>
      <View testID="app-content">{element}</View>
    </AppProviders>,
  );
  await screen.findByTestId('app-content', { includeHiddenElements: true });
  return { adapters };
}

/**
 * Renders one screen, pushed on a stack. `onNavigate` receives the name and params of each route
 * that it opens; `isClosed` tells whether it has gone back.
 */
export async function renderScreen(element: ReactElement, options?: RenderOptions) {
  const onNavigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  const { adapters } = await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ index: 1, routes: [{ name: 'Previous' }, { name: 'Tested' }] }}
      onUnhandledAction={({ payload }) => {
        const { name, params } = payload as { name?: string; params?: object };
        onNavigate(name, params);
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous">{() => null}</Stack.Screen>
        <Stack.Screen name="Tested">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { adapters, onNavigate, isClosed: () => !navigationRef.canGoBack() };
}
