import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useIsCompact } from './useIsCompact';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown before the title where there is no back button. */
  leading?: ReactNode;
  /** Shown at the header's end, usually IconButtons. */
  actions?: ReactNode;
  /** Replaces the default back button, which appears on every pushed screen. */
  onBack?: () => void;
}

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the action that closes this screen, or undefined for a tab or a stack's first screen. */
function useGoBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isTabScreen = useIsTabScreen();
  if (!navigation || isTabScreen || navigation.getState().routes[0]?.key === route?.key)
    return undefined;
  return () => navigation.goBack();
}

export function ScreenHeader({ title, subtitle, leading, actions, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const goBack = useGoBack();
  const backAction = onBack ?? goBack;
  if (!title && !backAction && !actions) return null;

  return (
    <View className="min-h-[68px] flex-row items-center gap-2.5 px-4 pb-3 pt-1">
      {backAction ? (
        <IconButton
          icon={ChevronLeft}
          mirrored
          label={t('common.actions.back')}
          onPress={backAction}
        />
      ) : (
        leading
      )}
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
