import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  DetailRow,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollBody,
  Text,
} from '../../components';
import { useIncident, type Incident } from '../../hooks/incidents';
import { useHasPermission, useProfile } from '../../hooks/profile';
import { isolateText, useFormat } from '../../utils';
import { StudentHero } from '../cases/StudentHero';
import { formatCategory } from './categories';
import { HandlingButtons, ReferButton } from './IncidentActions';
import { IncidentChips } from './IncidentChips';

function TextCard({ label, text, tone }: { label: string; text: string; tone?: 'success' }) {
  if (!text) return null;

  return (
    <Card tone={tone} className="gap-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text>{isolateText(text)}</Text>
    </Card>
  );
}

function IncidentDetails({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const isCounsellor = useProfile().role === 'counsellor';
  const { handled_by_name, handled_at, open_case_id } = incident;

  return (
    <>
      <StudentHero student={incident.student} title={formatCategory(t, incident.category)}>
        <IncidentChips incident={incident} />
      </StudentHero>
      <TextCard label={t('incidents.note')} text={incident.note} />
      <TextCard label={t('incidents.actionTaken')} text={incident.action_taken} />
      <TextCard label={t('incidents.handle.outcome')} text={incident.outcome} tone="success" />
      <ListCard>
        <DetailRow label={t('incidents.time')} value={formatDateTime(incident.at)} />
        <DetailRow label={t('incidents.recordedBy')} value={incident.recorded_by_name} />
        {handled_by_name && <DetailRow label={t('incidents.handledBy')} value={handled_by_name} />}
        {handled_at && (
          <DetailRow label={t('incidents.handledAt')} value={formatDateTime(handled_at)} />
        )}
        {open_case_id && (
          <ListRow
            leading={<Avatar icon={FolderOpen} />}
            title={t('incidents.openCase')}
            onPress={() => navigation.navigate('CounsellingCase', { caseId: open_case_id })}
          />
        )}
      </ListCard>
      {incident.status === 'recorded' && !isCounsellor && <ReferButton incident={incident} />}
    </>
  );
}

export function IncidentScreen({ route }: StaticScreenProps<{ incidentId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canHandle = useHasPermission('manage_student_affairs');
  const query = useIncident(route.params.incidentId);
  const incident = query.error?.isPermanent ? undefined : query.data;
  const isHandled = incident?.status === 'handled';

  return (
    <Screen
      title={t('incidents.details')}
      actions={
        incident &&
        (canHandle || !isHandled) && (
          <IconButton
            icon={Pencil}
            label={t('common.actions.edit')}
            onPress={() => navigation.navigate('EditIncident', { incident })}
          />
        )
      }
      footer={incident && canHandle && !isHandled && <HandlingButtons incident={incident} />}
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollBody onRefresh={query.refetch}>
            <IncidentDetails incident={data} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
