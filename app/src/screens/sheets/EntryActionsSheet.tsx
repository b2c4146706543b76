import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Avatar, BottomSheet, ListCard, ListRow, ScrollBody } from '../../components';
import type { OpenPass } from '../../hooks/passes';
import { useHasPermission } from '../../hooks/profile';
import type { Schemas } from '../../services/api/types';
import { useFormat, useToday } from '../../utils';
import { ExitActionRow } from '../exits/ExitActionRow';
import { ReportIncidentRow } from '../incidents/ReportIncidentRow';
import { PassActions } from '../passes/PassActions';

interface EntryActionsSheetProps {
  sheet: Schemas['Sheet'];
  entry: Schemas['Entry'];
  pass: OpenPass | undefined;
  onClose: () => void;
}

/** What the user can do about one student of a lesson. */
export function EntryActionsSheet({ sheet, entry, pass, onClose }: EntryActionsSheetProps) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const navigation = useNavigation();
  const isToday = sheet.date === useToday();
  const canAct = useHasPermission('manage_student_affairs') || sheet.is_own;
  const hasExitAction = isToday && canAct && entry.admin?.origin !== 'exit';
  const student = {
    id: entry.student_id,
    full_name: entry.full_name,
    school_class: sheet.school_class,
  };

  function openProfile() {
    onClose();
    navigation.navigate('StudentProfile', { studentId: entry.student_id });
  }

  return (
    <BottomSheet
      isOpen
      title={entry.full_name}
      subtitle={formatClass(sheet.school_class)}
      onClose={onClose}
    >
      <ScrollBody>
        <PassActions sheet={sheet} entry={entry} pass={pass} onClose={onClose} />
        <ListCard>
          {hasExitAction && <ExitActionRow student={student} onClose={onClose} />}
          {canAct && <ReportIncidentRow student={student} sheet={sheet} onClose={onClose} />}
          <ListRow
            leading={<Avatar icon={UserRound} />}
            title={t('students.profile.title')}
            onPress={openProfile}
          />
        </ListCard>
      </ScrollBody>
    </BottomSheet>
  );
}
