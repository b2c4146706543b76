import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart, Card, Chip, LineChart, Text } from '../../components';
import type { Indicator } from '../../hooks/plan';
import { useFormat } from '../../utils';
import { formatQuantity, getStatus, STATUS_TONES } from './indicators';
import { PercentRing } from './PercentRing';

export function IndicatorSummaryCard({ indicator }: { indicator: Indicator }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { actual, target, unit, source, progress_percent: percent } = indicator;
  const status = getStatus(percent);
  const tone = STATUS_TONES[status];
  const points = indicator.values.map(({ period, measured_on, value }) => ({
    label: period || formatShortDate(measured_on),
    value,
  }));
  const Chart = source === 'visits_done' || points.length === 1 ? BarChart : LineChart;

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-4">
        <View className="flex-1 items-start">
          <Text variant="caption" tone="muted">
            {t(source === 'manual' ? 'plan.indicator.latestValue' : 'plan.indicator.yearToDate')}
          </Text>
          <Text variant="metric">{formatQuantity(actual, unit)}</Text>
          <Chip tone={tone} label={t(`plan.statuses.${status}`)} />
        </View>
        <PercentRing percent={percent} tone={tone} />
      </View>
      {points.length > 0 && (
        <Chart label={t('plan.indicator.chart')} points={points} target={target} height={140} />
      )}
      <View className="flex-row items-center gap-2">
        {points.length > 0 && (
          <View className="flex-row gap-1">
            {[0, 1, 2].map((index) => (
              <View key={index} className="h-0.5 w-1 bg-muted" />
            ))}
          </View>
        )}
        <Text variant="caption" tone="muted" className="flex-1">
          {t('plan.indicator.targetOnly', { target: formatQuantity(target, unit) })}
        </Text>
      </View>
    </Card>
  );
}
