import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Avatar, BottomSheet, ListCard, ListRow } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat } from '../../utils';

interface EntryActionsSheetProps {
  sheet: Schemas['Sheet'];
  entry: Schemas['Entry'];
  onClose: () => void;
}

/** What the user can do about one student of a lesson. */
export function EntryActionsSheet({ sheet, entry, onClose }: EntryActionsSheetProps) {
  const { t } = useTranslation();
  const { formatClass } = useFormat();
  const navigation = useNavigation();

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
      <ListCard>
        <ListRow
          leading={<Avatar icon={UserRound} />}
          title={t('students.profile.title')}
          onPress={openProfile}
        />
      </ListCard>
    </BottomSheet>
  );
}
