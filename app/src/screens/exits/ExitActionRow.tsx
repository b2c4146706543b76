import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, useIsOnline } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import type { Student } from '../../hooks/students';

/** A lesson sheet's action that opens the permit form for one student. */
export function ExitActionRow({ student, onClose }: { student: Student; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useHasPermission('manage_student_affairs') ? 'issue' : 'request';

  return (
    <ListRow
      leading={<Avatar icon={DoorOpen} tone="info" />}
      title={t(`exits.${mode}.title`)}
      disabled={!useIsOnline()}
      onPress={() => {
        onClose();
        navigation.navigate('ExitPermitForm', { student });
      }}
    />
  );
}
