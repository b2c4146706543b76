import BellRing from 'lucide-react-native/icons/bell-ring';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Screen, ScrollBody, Text } from '../../components';
import { useChangeLanguage } from '../../hooks/useChangeLanguage';
import { useLanguage } from '../../i18n';
import { useOpenActivationLink } from '../accounts/activationLinks';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const changeLanguage = useChangeLanguage();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  useOpenActivationLink();

  return (
    <Screen>
      <ScrollBody>
        <View className="grow justify-center gap-6 px-2 py-4">
          <View>
            <View className="mb-4 h-[76px] w-[76px] items-center justify-center rounded-hero bg-accent">
              <Icon icon={BellRing} tone="inverse" size={40} />
            </View>
            <Text role="heading" variant="metric">
              {t('common.appName')}
            </Text>
            <Text variant="heading" weight="regular" tone="muted">
              {t('auth.tagline')}
            </Text>
          </View>
          <SignInForm />
          <View className="flex-row items-center justify-center gap-2">
            <Icon icon={ShieldCheck} tone="muted" size={16} />
            <Text variant="caption" tone="muted" className="shrink">
              {t('auth.accountsAreIssued')}
            </Text>
          </View>
        </View>
        <Button
          variant="secondary"
          size="small"
          icon={Languages}
          label={t(`settings.languageNames.${otherLanguage}`)}
          onPress={() => changeLanguage(otherLanguage)}
          className="self-center"
        />
      </ScrollBody>
    </Screen>
  );
}
