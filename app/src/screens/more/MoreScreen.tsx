import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActionGrid, Screen, ScrollBody, SectionHeader } from '../../components';
import { useMoreSections } from '../../hooks/modules';
import { ProfileCard } from '../settings/ProfileCard';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useMoreSections();

  return (
    <Screen title={t('navigation.more')}>
      <ScrollBody>
        <ProfileCard onPress={() => navigation.navigate('Settings')} />
        {sections.map(({ group, actions }) => (
          <Fragment key={group}>
            <SectionHeader title={t(`navigation.groups.${group}`)} />
            <QuickActionGrid actions={actions} columnCount={3} />
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
