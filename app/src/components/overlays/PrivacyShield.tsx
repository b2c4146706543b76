import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const PrivacyShieldContext = createContext<ReactNode>(null);

/**
 * Shows the context's shield, if any, instead of `children`, which stay mounted and keep their
 * input. A modal is a window above the app, so each Overlay has a PrivacyShield of its own.
 */
export function PrivacyShield({ children }: { children: ReactNode }) {
  const shield = useContext(PrivacyShieldContext);
  const isShielded = Boolean(shield);

  return (
    <>
      {/* Flattening this view only while it is visible would re-parent the native views in it. */}
      <View
        collapsable={false}
        aria-hidden={isShielded}
        style={{ flex: 1, opacity: isShielded ? 0 : 1 }}
      >
        {children}
      </View>
      {isShielded && <View style={StyleSheet.absoluteFill}>{shield}</View>}
    </>
  );
}
