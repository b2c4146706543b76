import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen, SegmentedControl, useIsOnline } from '../../components';
import { useIncidents } from '../../hooks/incidents';
import { useHasPermission } from '../../hooks/profile';
import type { Student } from '../../hooks/students';
import { IncidentCard } from './IncidentCard';

const VIEWS = ['all', 'referred', 'handled'] as const;

export type IncidentsParams = { view?: (typeof VIEWS)[number]; student?: Student } | undefined;

export function IncidentsScreen({ route }: StaticScreenProps<IncidentsParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scope = useHasPermission('manage_student_affairs') ? 'school' : 'own';
  const student = route.params?.student;
  const [view, setView] = useState(route.params?.view ?? 'all');
  const query = useIncidents({
    student_id: student?.id,
    status: view === 'all' ? undefined : view,
  });

  return (
    <Screen
      title={t('incidents.title')}
      subtitle={student?.full_name ?? t(`incidents.scopes.${scope}`)}
      footer={
        <Button
          icon={Plus}
          label={t('incidents.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('AddIncident', { student })}
        />
      }
    >
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`incidents.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <QueryList
        query={query}
        variant="cards"
        getKey={(incident) => incident.id}
        empty={{
          icon: ShieldAlert,
          title: t(`incidents.emptyTitles.${view}`),
          message: t('incidents.emptyMessage'),
        }}
        renderItem={(incident) => (
          <IncidentCard
            incident={incident}
            onPress={() => navigation.navigate('Incident', { incidentId: incident.id })}
          />
        )}
      />
    </Screen>
  );
}
