import { useMemo, type ReactNode } from 'react';

import { ThemeProvider, type ThemeRole } from '../theme';
import { SchoolClockContext, type SchoolClock } from '../utils';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { ToastProvider } from './overlays/ToastProvider';
import { PlatformContext, type PlatformCapabilities } from './platformContext';

interface UiProviderProps extends SchoolClock, PlatformCapabilities {
  role: ThemeRole;
  children: ReactNode;
}

/** Provides the theme, school clock, device capabilities, toasts and confirmation dialogs. */
export function UiProvider(props: UiProviderProps) {
  const { role, timeZone, getNow, isOnline, haptics, DatePicker, children } = props;
  const clock = useMemo(() => ({ timeZone, getNow }), [timeZone, getNow]);
  const platform = useMemo(
    () => ({ isOnline, haptics, DatePicker }),
    [isOnline, haptics, DatePicker],
  );

  return (
    <ThemeProvider role={role}>
      <SchoolClockContext value={clock}>
        <PlatformContext value={platform}>
          <ToastProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ToastProvider>
        </PlatformContext>
      </SchoolClockContext>
    </ThemeProvider>
  );
}
