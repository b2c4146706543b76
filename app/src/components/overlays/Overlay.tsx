import { useContext, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider, useTheme } from '../../theme';
import { PrivacyShield, PrivacyShieldContext } from './PrivacyShield';

interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="bg-backdrop"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Covers its parent view like an Overlay, but presents no native modal. */
export function InlineOverlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { zIndex: 1 }]}
    >
      <Backdrop onPress={onClose} />
      {children}
    </View>
  );
}

/** A modal with a dimmed backdrop, open while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { role } = useTheme();
  const isShielded = Boolean(useContext(PrivacyShieldContext));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={isShielded ? undefined : label}
      onRequestClose={() => isShielded || onClose()}
    >
      {/* A modal has its own view root, which needs its own gesture root and theme variables. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeProvider role={role}>
          <PrivacyShield>
            <Backdrop onPress={onClose} />
            {children}
          </PrivacyShield>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
