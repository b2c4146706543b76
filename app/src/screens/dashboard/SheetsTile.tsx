import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import { MetricTile } from '../../components';
import type { Dashboard } from '../../hooks/dashboard';
import { findTodaySummary } from './summary';

export function SheetsTile({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { due_count = 0, submitted_count = 0 } = findTodaySummary(dashboard) ?? {};

  return (
    <MetricTile
      label={t('dashboard.sheets')}
      icon={ClipboardCheck}
      tone="info"
      value={submitted_count}
      detail={t('common.ofTotal', { total: due_count })}
      progress={submitted_count / due_count}
      onPress={() => navigation.navigate('DueSheets')}
    />
  );
}
