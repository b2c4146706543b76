import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useHasPermission } from '../../hooks/profile';

export function OutsideTermBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('setup.review'),
    onPress: () => navigation.navigate('AcademicCalendar'),
  };

  return (
    <Banner
      tone="warning"
      icon={CalendarOff}
      title={t('setup.outsideTermTitle')}
      message={t('setup.outsideTermMessage')}
      action={useHasPermission('manage_school') ? action : undefined}
    />
  );
}
