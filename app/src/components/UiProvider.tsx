import { useMemo, type ReactNode } from 'react';

import { ThemeProvider, type ThemeRole } from '../theme';
import { SchoolClockContext, type SchoolClock } from '../utils';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { PrivacyShield, PrivacyShieldContext } from './overlays/PrivacyShield';
import { ToastProvider } from './overlays/ToastProvider';
import { PlatformContext, type PlatformCapabilities } from './platformContext';

interface UiProviderProps extends SchoolClock, PlatformCapabilities {
  role: ThemeRole;
  /** While set, it is shown instead of all content, including open overlays. */
  privacyShield?: ReactNode;
  children: ReactNode;
}

/** Provides the theme, school clock, device capabilities, toasts and confirmation dialogs. */
export function UiProvider(props: UiProviderProps) {
  const { role, timeZone, getNow, isOnline, haptics, DatePicker, privacyShield, children } = props;
  const clock = useMemo(() => ({ timeZone, getNow }), [timeZone, getNow]);
  const platform = useMemo(
    () => ({ isOnline, haptics, DatePicker }),
    [isOnline, haptics, DatePicker],
  );

  return (
    <ThemeProvider role={role}>
      <SchoolClockContext value={clock}>
        <PlatformContext value={platform}>
          <PrivacyShieldContext value={privacyShield}>
            <PrivacyShield>
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </PrivacyShield>
          </PrivacyShieldContext>
        </PlatformContext>
      </SchoolClockContext>
    </ThemeProvider>
  );
}
