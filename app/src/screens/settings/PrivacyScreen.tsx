import Bug from 'lucide-react-native/icons/bug';
import Eye from 'lucide-react-native/icons/eye';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import School from 'lucide-react-native/icons/school';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, Screen, ScrollBody, Text } from '../../components';

const TOPICS = [
  ['server', Server],
  ['phone', Smartphone],
  ['access', Eye],
  ['device', Fingerprint],
  ['crashes', Bug],
  ['requests', School],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy.title')}>
      <ScrollBody>
        <Card variant="hero" className="items-center gap-2">
          <Avatar icon={ShieldCheck} size={64} />
          <Text variant="title" align="center">
            {t('settings.privacy.headline')}
          </Text>
          <Text tone="muted" align="center">
            {t('settings.privacy.summary')}
          </Text>
        </Card>
        {TOPICS.map(([topic, icon]) => (
          <Card key={topic} className="gap-1">
            <View className="flex-row items-center gap-2">
              <Icon icon={icon} tone="accent" />
              <Text role="heading" variant="heading" className="flex-1">
                {t(`settings.privacy.topics.${topic}.title`)}
              </Text>
            </View>
            <Text tone="muted">{t(`settings.privacy.topics.${topic}.body`)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
