import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text, useIsOnline, useToast } from '../../components';
import { useSetWeeklyLimit } from '../../hooks/covers';
import { useHasPermission } from '../../hooks/profile';

const MAX_WEEKLY_LIMIT = 35;

export function WeeklyLimitCard({ weeklyLimit }: { weeklyLimit: number }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_covers');
  const { mutate, isPending } = useSetWeeklyLimit();

  const getStepProps = (value: number) => ({
    disabled: !isOnline || isPending || value < 0 || value > MAX_WEEKLY_LIMIT,
    onPress: () => mutate(value, { onError: toast.showError }),
  });

  return (
    <Card variant="hero" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading">{t('covers.fairness.limit')}</Text>
        <Text variant="caption" tone="muted">
          {t('covers.fairness.limitHint')}
        </Text>
      </View>
      {canManage && (
        <IconButton
          icon={Minus}
          label={t('covers.fairness.decrease')}
          {...getStepProps(weeklyLimit - 1)}
        />
      )}
      <Text variant="metric" tone="accent" aria-live="polite" testID="weekly-limit">
        {weeklyLimit}
      </Text>
      {canManage && (
        <IconButton
          icon={Plus}
          label={t('covers.fairness.increase')}
          {...getStepProps(weeklyLimit + 1)}
        />
      )}
    </Card>
  );
}
