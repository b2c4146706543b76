import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ListCard,
  Screen,
  ScrollBody,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../components';
import { useProfile } from '../../hooks/profile';
import { useChangeLanguage } from '../../hooks/useChangeLanguage';
import { useLanguage } from '../../i18n';
import { isolateLtr } from '../../utils';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { ProfileCard } from './ProfileCard';
import { PrivacyRow } from './PrivacyRow';
import { SecuritySection } from './SecuritySection';
import { SignOutButton } from './SignOutButton';

const LANGUAGES = ['ar', 'en'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();

  return (
    <Screen title={t('settings.title')} subtitle={isolateLtr(email)}>
      <ScrollBody>
        <ProfileCard />
        <SecuritySection />
        <ReminderSettings />

        <SectionHeader title={t('settings.language')} />
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`settings.languageNames.${value}`),
          }))}
          value={language}
          onChange={changeLanguage}
        />
        <Text variant="caption" tone="muted">
          {t('settings.languageHint')}
        </Text>

        <SectionHeader title={t('settings.about')} />
        <ListCard>
          <PrivacyRow />
        </ListCard>

        <View className="grow justify-end gap-3 pt-6">
          <SignOutButton />
          <Text variant="caption" tone="muted" align="center">
            {t('settings.version', { version: isolateLtr(Constants.expoConfig?.version ?? '') })}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
