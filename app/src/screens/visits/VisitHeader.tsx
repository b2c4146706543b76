import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconLabel, Text } from '../../components';
import type { Visit } from '../../hooks/visits';
import { isolateText, useFormat } from '../../utils';

export function VisitHeader({ visit, children }: { visit: Visit; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatClass, formatFullDate, formatList, formatPeriod } = useFormat();
  const visitorName = isolateText(visit.visitor.full_name);

  return (
    <Card variant="hero" className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={visit.teacher.full_name} size={48} />
        <View className="flex-1">
          <Text variant="heading">{visit.teacher.full_name}</Text>
          <Text variant="caption" tone="muted">
            {formatList([visit.subject, formatClass(visit.school_class)])}
          </Text>
        </View>
      </View>
      <IconLabel
        icon={CalendarDays}
        label={formatList([formatFullDate(visit.date), formatPeriod(visit.period_index)])}
      />
      <IconLabel icon={Eye} label={t('visits.visitedBy', { name: visitorName })} />
      {children}
    </Card>
  );
}
