import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyAlpha, useTheme } from '../../theme';
import { ScreenHeader, useIsTabScreen, type ScreenHeaderProps } from './ScreenHeader';
import { getTabBarClearance } from './TabBar';

export const SCREEN_MARGIN = 16;

/** The space that scrolling content leaves at its end to clear the tab bar or home indicator. */
export const BottomPaddingContext = createContext(SCREEN_MARGIN);

export interface ScreenProps extends ScreenHeaderProps {
  /** Laid out in a column with the screen margin. Put a ScrollBody, List or QueryView in it. */
  children: ReactNode;
  /** The primary action, pinned above the keyboard, home indicator and tab bar. */
  footer?: ReactNode;
  /** Drawn over the gradient and behind the header. */
  background?: ReactNode;
  testID?: string;
}

/** Fades out the content that scrolls behind the floating tab bar. */
function TabBarScrim({ height, color }: { height: number; color: string }) {
  return (
    <LinearGradient
      colors={[applyAlpha(color, 0), color]}
      locations={[0, 0.45]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}

export function Screen({ children, footer, background, testID, ...headerProps }: ScreenProps) {
  const { gradient } = useTheme();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const clearance = isTabScreen ? getTabBarClearance(insets.bottom) : insets.bottom;

  return (
    <View testID={testID} className="flex-1" style={{ paddingTop: insets.top + 8 }}>
      <LinearGradient colors={gradient} locations={[0, 0.6]} style={StyleSheet.absoluteFill} />
      {background}
      {/* The keyboard covers the bottom clearance, so the offset removes it from the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-clearance}
        style={{ flex: 1 }}
      >
        <ScreenHeader {...headerProps} />
        <BottomPaddingContext value={footer ? SCREEN_MARGIN : clearance + SCREEN_MARGIN}>
          <View className="flex-1 gap-3 px-4">{children}</View>
        </BottomPaddingContext>
        {footer ? (
          <View
            className={`gap-2 px-4 pt-3 ${isTabScreen ? '' : 'border-t border-line bg-raised'}`}
            style={{ paddingBottom: clearance + 12 }}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {isTabScreen && <TabBarScrim height={clearance} color={gradient[1]} />}
    </View>
  );
}
