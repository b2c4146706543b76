import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Chip, useIsOnline } from '../../components';
import type { Incident } from '../../hooks/incidents';
import type { Schemas } from '../../services/api/types';
import { useFormat, useToday } from '../../utils';
import { getFollowUpStatus } from '../cases/CaseChips';
import { formatCategory, getSeverityTone } from '../incidents/categories';
import { StudentListRow } from '../students/StudentListRow';

export function ReferralRow({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { severity } = incident;

  return (
    <StudentListRow
      student={incident.student}
      detail={formatCategory(t, incident.category)}
      trailing={
        <Chip tone={getSeverityTone(severity)} label={t('incidents.severityLevel', { severity })} />
      }
      onPress={() => navigation.navigate('Incident', { incidentId: incident.id })}
    />
  );
}

export function FollowUpRow({ followUp }: { followUp: Schemas['CaseFollowUp'] }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const { id: caseId, student, follow_up_on } = followUp;
  const status = getFollowUpStatus(follow_up_on, useToday());
  const date = follow_up_on ? formatShortDate(follow_up_on) : '';

  return (
    <StudentListRow
      student={student}
      detail={t(`cases.followUps.${status}`, { date })}
      onPress={() => navigation.navigate('CounsellingCase', { caseId })}
      action={
        <Button
          size="small"
          label={t('counsellorHome.record')}
          accessibilityLabel={t('counsellorHome.recordFor', { name: student.full_name })}
          disabled={!useIsOnline()}
          onPress={() => navigation.navigate('AddCaseNote', { caseId })}
        />
      }
    />
  );
}
