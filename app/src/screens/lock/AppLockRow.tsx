import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, SwitchRow } from '../../components';
import { useBiometricPrompt } from '../../hooks/useBiometricPrompt';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useAdapters } from '../../services/device/AdaptersContext';
import { usePreferencesStore } from '../../store/preferences';

export function AppLockRow() {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const isEnabled = usePreferencesStore((state) => state.isAppLockEnabled);
  const authenticate = useBiometricPrompt('confirmPrompt');
  const isAppActive = useIsAppActive();
  const [isEnrolled, setIsEnrolled] = useState(true);
  // A lock that is on still opens with the passcode, and can still be turned off.
  const isUnavailable = !isEnrolled && !isEnabled;

  useEffect(() => {
    // The user may come back from adding a fingerprint in the phone's settings.
    if (isAppActive) void biometrics.isEnrolled().then(setIsEnrolled);
  }, [biometrics, isAppActive]);

  async function changeSetting(isAppLockEnabled: boolean) {
    if (await authenticate()) usePreferencesStore.setState({ isAppLockEnabled });
  }

  return (
    <SwitchRow
      leading={<Avatar icon={Fingerprint} />}
      title={t('accounts.lock.setting')}
      subtitle={t(isUnavailable ? 'accounts.lock.unavailable' : 'accounts.lock.settingHint')}
      value={isEnabled}
      onChange={changeSetting}
      disabled={isUnavailable}
    />
  );
}
