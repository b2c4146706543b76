import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  SectionHeader,
} from '../../components';
import { useIncidents, type Incident } from '../../hooks/incidents';
import { useProfile } from '../../hooks/profile';
import { useFormat } from '../../utils';
import type { ProfileSectionProps } from '../students/profile/section';
import { formatCategory, getSeverityTone } from './categories';
import { IncidentStatusChip } from './IncidentChips';

const PREVIEW_COUNT = 3;

function IncidentRow({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { formatDateTime, formatList } = useFormat();
  const navigation = useNavigation();
  const { severity } = incident;

  return (
    <ListRow
      leading={<Avatar icon={ShieldAlert} tone={getSeverityTone(severity)} />}
      title={formatCategory(t, incident.category)}
      subtitle={formatList([
        t('incidents.severityLevel', { severity }),
        formatDateTime(incident.at),
      ])}
      trailing={<IncidentStatusChip status={incident.status} />}
      onPress={() => navigation.navigate('Incident', { incidentId: incident.id })}
    />
  );
}

function StudentIncidents({ student, title }: ProfileSectionProps & { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useIncidents({ student_id: student.id });
  const viewAllAction = {
    label: t('common.actions.viewAll'),
    onPress: () => navigation.navigate('Incidents', { student }),
  };

  return (
    <>
      <SectionHeader
        title={title}
        action={(query.data?.length ?? 0) > PREVIEW_COUNT ? viewAllAction : undefined}
      />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />} hideOfflineBanner>
        {(incidents) => (
          <ListCard>
            {incidents.slice(0, PREVIEW_COUNT).map((incident) => (
              <IncidentRow key={incident.id} incident={incident} />
            ))}
            <ListRow
              leading={<Avatar icon={Plus} />}
              title={t('incidents.add')}
              subtitle={incidents.length === 0 ? t('incidents.emptyTitles.all') : undefined}
              onPress={() => navigation.navigate('AddIncident', { student })}
            />
          </ListCard>
        )}
      </QueryView>
    </>
  );
}

export function IncidentsSection({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const { permissions } = useProfile();

  if (permissions.includes('manage_student_affairs')) {
    return <StudentIncidents student={student} title={t('incidents.title')} />;
  }
  // A leader who does not teach opens every profile but reports no incidents.
  if (permissions.includes('read_students') && !permissions.includes('teach')) return null;
  return <StudentIncidents student={student} title={t('incidents.ownTitle')} />;
}
