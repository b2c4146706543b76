import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../components';
import type { Student } from '../../hooks/students';
import type { Schemas } from '../../services/api/types';
import { useSchoolClock } from '../../utils';

interface ReportIncidentRowProps {
  student: Student;
  sheet: Schemas['Sheet'];
  onClose: () => void;
}

export function ReportIncidentRow({ student, sheet, onClose }: ReportIncidentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getNow } = useSchoolClock();

  function openForm() {
    const at = new Date(sheet.ends_at) < getNow() ? sheet.starts_at : undefined;
    onClose();
    navigation.navigate('AddIncident', { student, at });
  }

  return (
    <ListRow
      leading={<Avatar icon={ShieldAlert} tone="danger" />}
      title={t('incidents.reportOrRefer')}
      onPress={openForm}
    />
  );
}
