import { StatusBar } from 'expo-status-bar';

import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders, type AppConfiguration } from './providers/AppProviders';

export function App(configuration: AppConfiguration) {
  return (
    <AppProviders {...configuration}>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
