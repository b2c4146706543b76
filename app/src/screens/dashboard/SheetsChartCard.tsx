import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BarChart, Card, Text } from '../../components';
import type { Dashboard } from '../../hooks/dashboard';
import { useChartPoints } from './summary';

export function SheetsChartCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useChartPoints(dashboard, ({ due_count, submitted_count }) =>
    due_count > 0 ? Math.round((100 * submitted_count) / due_count) : null,
  );
  if (points.every(({ value }) => value === null)) return null;

  return (
    <Card onPress={() => navigation.navigate('DueSheets')} className="gap-1">
      <Text variant="caption" tone="muted">
        {t('dashboard.sheetsChart')}
      </Text>
      <BarChart label={t('dashboard.sheets')} points={points} tone="info" />
    </Card>
  );
}
