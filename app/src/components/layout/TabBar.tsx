import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { colors } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useIsCompact } from './useIsCompact';

const TAB_BAR_HEIGHT = 66;
const MIN_BOTTOM_OFFSET = 12;

/** Returns the distance from the bottom of the screen to the top of the floating tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return TAB_BAR_HEIGHT + Math.max(bottomInset, MIN_BOTTOM_OFFSET);
}

/** Reads each route's `title` and `tabBarIcon` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  // Equal widths would truncate long titles in a compact layout.
  const widthClassName = useIsCompact() ? 'min-w-11 shrink grow' : 'flex-1';

  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-full border border-line bg-raised p-1.5"
      style={{ height: TAB_BAR_HEIGHT, bottom: Math.max(insets.bottom, MIN_BOTTOM_OFFSET) }}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;

        function openTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={openTab}
            className={`items-center justify-center rounded-full pt-0.5 ${widthClassName} ${focused ? 'bg-accent' : 'bg-transparent'}`}
          >
            <View aria-hidden>
              {tabBarIcon?.({ focused, color: focused ? colors.inverse : colors.muted, size: 20 })}
            </View>
            <Text
              variant="micro"
              weight={focused ? 'bold' : 'regular'}
              tone={focused ? 'inverse' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
