import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '../../components';
import { useStrategyUsage } from '../../hooks/strategies';

const SHOWN_COUNT = 3;

/** The strategies most used this term. */
export function UsageCard({ teacherId }: { teacherId?: string }) {
  const { t } = useTranslation();
  const { data: usage = [] } = useStrategyUsage(teacherId);
  const highestCount = usage[0]?.use_count;
  if (!highestCount) return null;

  return (
    <Card variant="hero" className="gap-2">
      <Text role="heading" variant="heading" weight="bold">
        {t('strategies.mostUsed')}
      </Text>
      {usage.slice(0, SHOWN_COUNT).map(({ strategy, use_count }) => (
        <View key={strategy} className="gap-1">
          <View className="flex-row items-center gap-3">
            <Text className="flex-1" numberOfLines={2}>
              {strategy}
            </Text>
            <Text variant="caption" tone="muted">
              {t('strategies.useCount', { count: use_count })}
            </Text>
          </View>
          <ProgressBar progress={use_count / highestCount} label={strategy} />
        </View>
      ))}
    </Card>
  );
}
