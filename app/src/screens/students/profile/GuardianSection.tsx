import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Avatar, Button, ListCard, ListRow, SectionHeader, useToast } from '../../../components';
import { useHasPermission } from '../../../hooks/profile';
import { isolateLtr } from '../../../utils';
import type { ProfileSectionProps } from './section';

export function CallGuardianButton({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const reportFailure = () =>
    toast.showError(t('students.guardian.callFailed', { phone: isolateLtr(phone) }));

  return (
    <Button
      icon={Phone}
      label={t('students.guardian.call')}
      onPress={() => Linking.openURL(`tel:${phone}`).catch(reportFailure)}
    />
  );
}

export function GuardianSection({ student }: ProfileSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guardian } = student;
  if (!useHasPermission('manage_student_affairs')) return null;

  return (
    <>
      <SectionHeader title={t('students.guardian.title')} />
      <ListCard>
        <ListRow
          leading={<Avatar icon={Contact} />}
          title={
            guardian
              ? (guardian.full_name ?? t('students.guardian.phone'))
              : t('students.guardian.add')
          }
          subtitle={guardian ? isolateLtr(guardian.phone) : undefined}
          onPress={() => navigation.navigate('GuardianForm', { student })}
        />
      </ListCard>
    </>
  );
}
