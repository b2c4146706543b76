import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ListRow, SectionHeader, Text } from '../../components';
import type { Indicator, IndicatorPoint } from '../../hooks/plan';
import { useFormat } from '../../utils';
import { formatQuantity } from './indicators';

interface IndicatorValuesProps {
  indicator: Indicator;
  isEditable: boolean;
}

/** The latest value first. */
export function IndicatorValues({ indicator, isEditable }: IndicatorValuesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isManual = indicator.source === 'manual';

  function renderPoint(point: IndicatorPoint) {
    const date = formatDate(point.measured_on);
    const openForm = () => navigation.navigate('IndicatorValueForm', { indicator, point });
    return (
      <ListRow
        key={point.measured_on}
        title={isManual ? point.period || date : t('plan.value.week', { date })}
        subtitle={point.period && date}
        trailing={<Text variant="heading">{formatQuantity(point.value, indicator.unit)}</Text>}
        onPress={isEditable ? openForm : undefined}
      />
    );
  }

  if (indicator.values.length === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        title={t('plan.value.emptyTitle')}
        message={t(isManual ? 'plan.value.emptyManual' : 'plan.value.emptyComputed')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t(isManual ? 'plan.value.list' : 'plan.value.weeklyList')} />
      <ListCard>{indicator.values.map(renderPoint).reverse()}</ListCard>
    </>
  );
}
