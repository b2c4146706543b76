import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';

import { ModulesContext } from '../hooks/modules';
import { useLanguageSync, useProfile } from '../hooks/profile';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useDirection } from '../i18n';
import { useSessionStore } from '../store/session';
import { useTheme } from '../theme';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import { allModules, sessionTasks, signedInScreens, signedOutScreens } from './registry';
import { selectModules, selectTabs } from './tabs';

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  initialRouteName: string;
  screens: Record<string, ComponentType>;
}

function ScreenStack({ initialRouteName, screens }: ScreenStackProps) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function SignedInNavigator() {
  const profile = useProfile();
  const modules = useMemo(() => {
    const permitted = selectModules(profile, allModules);
    return { permitted, tabs: selectTabs(profile, permitted) };
  }, [profile]);
  useLiveUpdates();
  useLanguageSync();

  return (
    <ModulesContext value={modules}>
      <ScreenStack initialRouteName="Tabs" screens={{ Tabs: MainTabs, ...signedInScreens }} />
      {sessionTasks.map((SessionTask, index) => (
        <SessionTask key={index} />
      ))}
    </ModulesContext>
  );
}

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const direction = useDirection();
  const [, background] = useTheme().gradient;
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {isSignedIn ? (
        <SignedInNavigator />
      ) : (
        <ScreenStack initialRouteName="SignIn" screens={signedOutScreens} />
      )}
    </NavigationContainer>
  );
}
