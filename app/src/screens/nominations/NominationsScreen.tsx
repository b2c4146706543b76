import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen, useIsOnline } from '../../components';
import { useNominations } from '../../hooks/nominations';
import { useHasPermission } from '../../hooks/profile';
import { NominationCard } from './NominationCard';

export function NominationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canNominate = useHasPermission('teach');
  const query = useNominations();

  return (
    <Screen
      title={t('nominations.title')}
      footer={
        canNominate && (
          <Button
            icon={Plus}
            label={t('nominations.add')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('NominationForm')}
          />
        )
      }
    >
      <QueryList
        query={query}
        variant="cards"
        getKey={({ id }) => id}
        getSectionTitle={({ state }) =>
          t(state === 'submitted' ? 'nominations.pending' : 'nominations.reviewed')
        }
        empty={{
          icon: Sparkles,
          title: t('nominations.emptyTitle'),
          message: t(canNominate ? 'nominations.emptyMessage' : 'nominations.emptyReviewerMessage'),
        }}
        renderItem={(nomination) => (
          <NominationCard
            nomination={nomination}
            onPress={() => navigation.navigate('Nomination', { nominationId: nomination.id })}
          />
        )}
      />
    </Screen>
  );
}
