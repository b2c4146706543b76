import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateError } from '../../i18n';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useHaptics } from '../platformContext';

const TOAST_ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };
const TOAST_DURATIONS_MS = { success: 3000, info: 5000, danger: 6000 };

interface ToastMessage {
  text: string;
  tone: keyof typeof TOAST_ICONS;
}

interface ToastActions {
  showSuccess: (text: string) => void;
  showInfo: (text: string) => void;
  /** Takes a message, or a request's error to translate. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) throw new Error('useToast requires a UiProvider ancestor');
  return actions;
}

function Toast({ text, tone }: ToastMessage) {
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeInUp}
      style={{
        position: 'absolute',
        top: insets.top + 8,
        left: 16,
        right: 16,
        pointerEvents: 'none',
      }}
    >
      <View
        accessible
        role="status"
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-outline bg-raised px-4 py-3"
      >
        <Icon icon={TOAST_ICONS[tone]} tone={tone} />
        <Text variant="label" className="flex-1">
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const haptics = useHaptics();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATIONS_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (text) => {
        haptics.success();
        setMessage({ text, tone: 'success' });
      },
      showInfo: (text) => setMessage({ text, tone: 'info' }),
      showError: (error) => {
        haptics.error();
        setMessage({
          text: typeof error === 'string' ? error : translateError(error),
          tone: 'danger',
        });
      },
    }),
    [haptics],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {message && <Toast {...message} />}
    </ToastContext>
  );
}
