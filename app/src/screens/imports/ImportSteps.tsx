import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../components';

const STEPS = ['file', 'review', 'save'] as const;

/** Marks the first `completedCount` steps as done and highlights the next. */
export function ImportSteps({ completedCount }: { completedCount: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1">
          <View
            className={`h-1 rounded-full ${index <= completedCount ? 'bg-accent' : 'bg-control'}`}
          />
          <View className="flex-row items-center gap-1">
            {index < completedCount && <Icon icon={Check} tone="accent" size={14} />}
            <Text variant="caption" tone={index === completedCount ? 'foreground' : 'muted'}>
              {t(`imports.steps.${step}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
