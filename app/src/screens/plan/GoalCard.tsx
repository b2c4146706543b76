import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, ListCard, Text, useIsOnline } from '../../components';
import type { Goal } from '../../hooks/plan';
import { useHasPermission } from '../../hooks/profile';
import { IndicatorRow } from './IndicatorRow';
import { PercentRing } from './PercentRing';

export function GoalCard({ goal, yearId }: { goal: Goal; yearId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canManage = useHasPermission('manage_plan');

  return (
    <ListCard>
      <View className="flex-row items-center gap-3 py-3">
        <PercentRing percent={goal.progress_percent} isSmall />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {goal.title}
          </Text>
          {goal.indicators.length === 0 && (
            <Text variant="caption" tone="muted">
              {t('plan.goal.noIndicators')}
            </Text>
          )}
        </View>
        {canManage && (
          <IconButton
            icon={Pencil}
            variant="plain"
            tone="muted"
            label={t('plan.goal.editNamed', { title: goal.title })}
            disabled={!isOnline}
            onPress={() => navigation.navigate('GoalForm', { yearId, goal })}
          />
        )}
      </View>
      {goal.indicators.map((indicator) => (
        <IndicatorRow key={indicator.id} indicator={indicator} />
      ))}
      {canManage && (
        <Button
          variant="link"
          icon={Plus}
          label={t('plan.indicator.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('IndicatorForm', { goalId: goal.id })}
        />
      )}
    </ListCard>
  );
}
