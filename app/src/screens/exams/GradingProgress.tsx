import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../components';

export function GradingProgress({ graded, total }: { graded: number; total: number }) {
  const { t } = useTranslation();
  const label = t('exams.gradedCount', { graded, total });

  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <ProgressBar
        label={label}
        progress={graded / total}
        tone={graded >= total ? 'success' : 'accent'}
      />
    </View>
  );
}
