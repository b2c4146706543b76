import Settings from 'lucide-react-native/icons/settings';

import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Settings: undefined;
    Privacy: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: { Settings: SettingsScreen, Privacy: PrivacyScreen },
  modules: [
    {
      route: 'Settings',
      titleKey: 'settings.title',
      icon: Settings,
      isPermitted: () => true,
      group: 'account',
    },
  ],
};
