import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { BottomPaddingContext } from '../layout/Screen';
import { ConfirmHost } from './ConfirmProvider';
import { Overlay } from './Overlay';

export interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Mounted only while open. Wrap content that can overflow in a ScrollBody. */
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen's height instead of fitting the content. Required around a List. */
  isTall?: boolean;
}

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 96;
const SLIDE_SPRING = { duration: 280, dampingRatio: 1 };

function SheetPanel({
  onClose,
  title,
  subtitle,
  children,
  footer,
  isTall,
}: Omit<BottomSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, SLIDE_SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      offset.set(withSpring(0, SLIDE_SPRING));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
    >
      <Animated.View style={[{ flexShrink: 1, flexGrow: isTall ? 1 : 0 }, slideStyle]}>
        <View
          onAccessibilityEscape={onClose}
          className="shrink grow gap-3 rounded-t-hero border-x border-t border-line bg-raised px-4"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="my-2 h-1 w-10 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <Text role="heading" variant="heading" weight="bold">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" tone="muted">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <BottomPaddingContext value={0}>{children}</BottomPaddingContext>
          {footer}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function BottomSheet({ isOpen, ...panelProps }: BottomSheetProps) {
  if (!isOpen) return null;

  return (
    <Overlay label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
      <ConfirmHost />
    </Overlay>
  );
}
