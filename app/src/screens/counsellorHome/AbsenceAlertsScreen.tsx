import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '../../components';
import { useAbsenceAlerts } from '../../hooks/counselling';
import { AbsenceAlertCard } from './AbsenceAlertCard';

export function AbsenceAlertsScreen() {
  const { t } = useTranslation();
  const query = useAbsenceAlerts();

  return (
    <Screen title={t('counsellorHome.alerts.title')} subtitle={t('counsellorHome.alerts.subtitle')}>
      <QueryList
        query={query}
        variant="cards"
        getKey={({ student }) => student.id}
        getSectionTitle={({ threshold }) => t(`counsellorHome.alerts.thresholds.${threshold}`)}
        renderItem={(alert) => <AbsenceAlertCard alert={alert} />}
        empty={{
          icon: CircleCheck,
          tone: 'success',
          title: t('counsellorHome.alerts.emptyTitle'),
          message: t('counsellorHome.alerts.emptyMessage'),
        }}
      />
    </Screen>
  );
}
