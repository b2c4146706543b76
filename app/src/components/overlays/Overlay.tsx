import { useContext, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider, useTheme } from '../../theme';
import { PrivacyShield, PrivacyShieldContext } from './PrivacyShield';

interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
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
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              className="bg-backdrop"
              style={StyleSheet.absoluteFill}
            />
            {children}
          </PrivacyShield>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
