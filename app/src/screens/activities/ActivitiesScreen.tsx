import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton, QueryList, Screen, SegmentedControl } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useActivities } from '../../hooks/schoolLife';
import { ActivityCard } from './ActivityCard';

const VIEWS = ['upcoming', 'past'] as const;

export function ActivitiesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasPermission('manage_activities');
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const query = useActivities(view === 'past');
  const openForm = () => navigation.navigate('ActivityForm');

  return (
    <Screen
      title={t('activities.title')}
      footer={canEdit && <AddButton label={t('activities.add')} onPress={openForm} />}
    >
      <SegmentedControl
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`activities.views.${value}`) }))}
      />
      <QueryList
        query={query}
        variant="cards"
        getKey={(activity) => activity.id}
        empty={{
          icon: PartyPopper,
          title: t(`activities.emptyTitles.${view}`),
          message: t(canEdit ? 'activities.emptyEditorMessage' : 'activities.emptyMessage'),
        }}
        renderItem={(activity, index) => (
          <ActivityCard
            activity={activity}
            isNext={view === 'upcoming' && index === 0}
            onPress={canEdit ? () => navigation.navigate('ActivityForm', { activity }) : undefined}
          />
        )}
      />
    </Screen>
  );
}
