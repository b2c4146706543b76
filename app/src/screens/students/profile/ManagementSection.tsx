import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileCheck from 'lucide-react-native/icons/file-check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, SectionHeader } from '../../../components';
import { useHasPermission } from '../../../hooks/profile';
import type { ProfileSectionProps } from './section';

export function ManagementSection({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecordAttendance = useHasPermission('record_attendance');
  const isEnrolled = student.school_class !== null;
  if (!useHasPermission('manage_students')) return null;

  return (
    <>
      <SectionHeader title={t('students.profile.manage')} />
      <ListCard>
        {isEnrolled && canRecordAttendance && (
          <ListRow
            leading={<Avatar icon={FileCheck} tone="info" />}
            title={t('attendance.excuses.add')}
            onPress={() => navigation.navigate('AddExcuse', { student })}
          />
        )}
        <ListRow
          leading={<Avatar icon={Pencil} />}
          title={t('students.edit')}
          onPress={() => navigation.navigate('EditStudent', { student })}
        />
        <ListRow
          leading={<Avatar icon={ArrowLeftRight} />}
          title={t(isEnrolled ? 'students.move.title' : 'students.move.readmit')}
          onPress={() => navigation.navigate('MoveStudent', { student })}
        />
        {isEnrolled && (
          <ListRow
            leading={<Avatar icon={UserMinus} tone="danger" />}
            title={t('students.withdraw.title')}
            onPress={() => navigation.navigate('WithdrawStudent', { student })}
          />
        )}
      </ListCard>
    </>
  );
}
