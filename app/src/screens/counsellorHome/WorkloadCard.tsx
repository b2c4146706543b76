import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Forward from 'lucide-react-native/icons/forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Icon, Text, Touchable } from '../../components';
import type { Schemas } from '../../services/api/types';

export function WorkloadCard({ overview }: { overview: Schemas['CounsellingOverview'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = [
    {
      name: 'referrals',
      count: overview.referral_count,
      icon: Forward,
      tone: 'accent',
      onPress: () => navigation.navigate('Incidents', { view: 'referred' }),
    },
    {
      name: 'followUps',
      count: overview.due_case_count,
      icon: CalendarClock,
      tone: 'warning',
      onPress: () => navigation.navigate('CounsellingCases'),
    },
    {
      name: 'alerts',
      count: overview.absence_alert_count,
      icon: CalendarX,
      tone: 'danger',
      onPress: () => navigation.navigate('AbsenceAlerts'),
    },
  ] as const;

  return (
    <Card variant="hero" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading" weight="bold">
          {t('counsellorHome.workload')}
        </Text>
        <Chip
          tone="accent"
          label={t('counsellorHome.openCaseCount', { count: overview.open_case_count })}
        />
      </View>
      <View className="flex-row gap-2">
        {figures.map(({ name, count, icon, tone, onPress }) => (
          <Touchable
            key={name}
            onPress={onPress}
            className="flex-1 items-center rounded-control bg-card px-1 py-2"
          >
            <View className="flex-row items-center gap-2">
              <Icon icon={icon} tone={tone} />
              <Text variant="display">{count}</Text>
            </View>
            <Text variant="caption" tone="muted" align="center">
              {t(`counsellorHome.figures.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
