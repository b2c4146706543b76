import { View } from 'react-native';

import { App } from '../../app/src/App';
import { getConfiguredApiUrl } from '../../app/src/services/api/configuredApiUrl';
import { createDeviceAdapters } from '../../app/src/services/device/adapters';
import { TestLogins } from './TestLogins';

const adapters = createDeviceAdapters();

export function PhoneRoot() {
  return (
    <View className="flex-1">
      <App adapters={adapters} apiUrl={getConfiguredApiUrl()} />
      <TestLogins />
    </View>
  );
}
