import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Icon, Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat, useToday } from '../../utils';
import { StudentListRow } from '../students/StudentListRow';

interface ExcuseCardProps {
  excuse: Schemas['Excuse'];
  onPress?: () => void;
}

const STATUS_TONES = { active: 'info', upcoming: 'accent', finished: undefined } as const;

function getStatus({ starts_on, ends_on }: Schemas['Excuse'], today: string) {
  if (ends_on < today) return 'finished';
  return starts_on > today ? 'upcoming' : 'active';
}

export function ExcuseCard({ excuse, onPress }: ExcuseCardProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const status = getStatus(excuse, useToday());

  return (
    <Card padding="none" className="px-4 pb-3" onPress={onPress}>
      <StudentListRow
        student={excuse.student}
        detail=""
        trailing={
          <Chip tone={STATUS_TONES[status]} label={t(`attendance.excuses.statuses.${status}`)} />
        }
      />
      <View className="gap-1 border-t border-line pt-2.5">
        <Text>{excuse.reason}</Text>
        <View className="flex-row items-center gap-2">
          <Icon icon={CalendarDays} tone="muted" size={16} />
          <Text variant="caption" tone="muted" className="flex-1">
            {formatDateRange(excuse.starts_on, excuse.ends_on)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
