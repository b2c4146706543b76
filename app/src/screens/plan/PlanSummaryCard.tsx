import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import type { Plan } from '../../hooks/plan';
import { countIndicators, STATUS_TONES } from './indicators';
import { PercentRing } from './PercentRing';

export function PlanSummaryCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const counts = countIndicators(plan);

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="title">{t('plan.planProgress')}</Text>
          <Text variant="caption" tone="muted">
            {t('plan.measuredCount', { value: counts.measured, total: counts.total })}
          </Text>
        </View>
        <PercentRing percent={plan.progress_percent} />
      </View>
      <View className="flex-row gap-2">
        {(['met', 'near', 'behind'] as const).map((status) => (
          <View key={status} accessible className="flex-1 rounded-control bg-inset px-1 py-2">
            <Text variant="title" tone={STATUS_TONES[status]} align="center">
              {counts[status]}
            </Text>
            <Text variant="micro" tone="muted" align="center">
              {t(`plan.statuses.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
