import './browser.css';

import { View } from 'react-native';

import { App } from '../../app/src/App';
import { navigationRef } from '../../app/src/navigation/navigationRef';
import { getConfiguredApiUrl } from '../../app/src/services/api/configuredApiUrl';
import { createBrowserAdapters } from '../fakes/adapters';
import { useBrowserDirection } from '../fakes/layoutDirection';
import { TestLogins } from './TestLogins';

const { automation } = window;
if (automation) automation.navigationRef = navigationRef;

const adapters = createBrowserAdapters();
const apiUrl = automation?.apiUrl ?? getConfiguredApiUrl();

/** Runs the app in a phone-wide column, with a fake for each device capability. */
export function BrowserRoot() {
  // `dir` is a react-native-web prop, which React Native's types lack.
  const directionProps = { dir: useBrowserDirection() };

  return (
    <View className="flex-1 items-center bg-inverse">
      <View {...directionProps} className="w-full max-w-[480px] flex-1">
        <App adapters={adapters} apiUrl={apiUrl} />
        {!automation && <TestLogins />}
      </View>
    </View>
  );
}
