import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { ErrorBoundary, UiProvider } from '../components';
import { ProfileContext, useProfileQuery, type Profile } from '../hooks/profile';
import { SheetQueueContext, useRunningSheetQueue } from '../hooks/sheetQueue';
import { useAppLock } from '../hooks/useAppLock';
import { useServerClock } from '../hooks/useServerClock';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { LockScreen } from '../screens/lock/LockScreen';
import { useAdapters } from '../services/device/AdaptersContext';
import { selectIsOnline, useConnectivityStore } from '../store/connectivity';
import { DeviceDatePicker } from './DeviceDatePicker';

function SignedInProvider({ profile, children }: { profile: Profile; children: ReactNode }) {
  const sheetQueue = useRunningSheetQueue(profile.id);
  if (!sheetQueue) return null;
  return (
    <ProfileContext value={profile}>
      <SheetQueueContext value={sheetQueue}>{children}</SheetQueueContext>
    </ProfileContext>
  );
}

/** Provides the user's profile, theme, school clock, app lock and offline queue. */
export function UserProvider({
  isSignedIn,
  children,
}: {
  isSignedIn: boolean;
  children: ReactNode;
}) {
  const { haptics, crashReporter } = useAdapters();
  const getNow = useServerClock();
  const isOnline = useConnectivityStore(selectIsOnline);
  const isRestoringCache = useIsRestoring();
  const profileQuery = useProfileQuery({ enabled: isSignedIn });
  const profile = profileQuery.data;
  const appLock = useAppLock({ isSignedIn });

  useEffect(() => crashReporter.setRole(profile?.role), [crashReporter, profile?.role]);

  function renderContent() {
    if (!isSignedIn) return children;
    if (!profile) return <ProfileLoadingScreen query={profileQuery} />;
    return <SignedInProvider profile={profile}>{children}</SignedInProvider>;
  }

  if (isRestoringCache) return null;
  return (
    <UiProvider
      role={profile?.role ?? 'deputy'}
      timeZone={profile?.school.timezone ?? 'UTC'}
      getNow={getNow}
      isOnline={isOnline}
      haptics={haptics}
      DatePicker={DeviceDatePicker}
      privacyShield={appLock.isContentHidden ? <LockScreen {...appLock} /> : null}
    >
      <ErrorBoundary onError={crashReporter.reportError}>{renderContent()}</ErrorBoundary>
    </UiProvider>
  );
}
