import BellRing from 'lucide-react-native/icons/bell-ring';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Banner, Button, Screen, ScrollBody, Text, useIsOnline } from '../../components';
import { signOut } from '../../hooks/auth';
import type { AppLock } from '../../hooks/useAppLock';

/** While the app is only inactive, as in the app switcher, it shows just the app's name. */
export function LockScreen({ isLocked, isPrompting, hasFailed, unlock }: AppLock) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = t(isLocked ? 'accounts.lock.title' : 'common.appName');
  const footer = isLocked && (
    <>
      {hasFailed && <Banner tone="warning" message={t('accounts.lock.failed')} />}
      <Button
        icon={Fingerprint}
        label={t('accounts.lock.unlock')}
        onPress={unlock}
        isLoading={isPrompting}
      />
      {hasFailed && (
        <Button
          variant="link"
          label={t('accounts.lock.usePassword')}
          onPress={signOut}
          disabled={!isOnline}
        />
      )}
    </>
  );

  return (
    <View role="dialog" aria-modal aria-label={title} className="flex-1">
      <Screen footer={footer}>
        <ScrollBody>
          <View className="grow items-center justify-center gap-2 px-6">
            <View className="mb-4 rounded-full border border-accent/30 p-4">
              <Avatar icon={isLocked ? Fingerprint : BellRing} size={112} />
            </View>
            <Text role="heading" variant="display" align="center">
              {title}
            </Text>
            {isLocked && (
              <Text tone="muted" align="center">
                {t('accounts.lock.message')}
              </Text>
            )}
          </View>
        </ScrollBody>
      </Screen>
    </View>
  );
}
