import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { MetricTile } from '../../components';
import type { OutOfClassStudent } from '../../hooks/dashboard';

export function OutOfClassTile({ students }: { students: OutOfClassStudent[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MetricTile
      label={t('dashboard.outOfClass.title')}
      icon={DoorOpen}
      tone="warning"
      value={students.length}
      onPress={() => navigation.navigate('OutOfClass')}
    />
  );
}
