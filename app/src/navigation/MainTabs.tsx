import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useContext, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabBar, type IconComponent } from '../components';
import { ModulesContext } from '../hooks/modules';
import { MoreScreen } from '../screens/more/MoreScreen';
import { signedInScreens } from './registry';

const Tab = createBottomTabNavigator();

function createTabOptions(
  title: string,
  Glyph: IconComponent,
  Badge?: ComponentType,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => (
      <>
        <Glyph color={color} size={size} />
        {Badge && (
          <View className="absolute -end-1.5 top-0.5 w-6">
            <Badge />
          </View>
        )}
      </>
    ),
  };
}

export function MainTabs() {
  const { t } = useTranslation();
  const { tabs } = useContext(ModulesContext);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ route, tab, icon, TabBadge }) => {
        const component = signedInScreens[route];
        if (!component || !tab) throw new Error(`The tab module ${route} has no screen`);
        const options = createTabOptions(t(`navigation.tabs.${tab}`), icon, TabBadge);
        return <Tab.Screen key={route} name={route} component={component} options={options} />;
      })}
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(t('navigation.more'), LayoutGrid)}
      />
    </Tab.Navigator>
  );
}
