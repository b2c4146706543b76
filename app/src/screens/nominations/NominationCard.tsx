import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, ListRow, Text } from '../../components';
import type { Nomination } from '../../hooks/nominations';
import { isolateText, useFormat } from '../../utils';

const STATE_APPEARANCES = {
  submitted: { tone: 'warning', icon: Clock },
  accepted: { tone: 'success', icon: Check },
  declined: { tone: 'danger', icon: X },
} as const;

interface NominationCardProps {
  nomination: Nomination;
  /** Makes it a list item with the start of the reason. Without it, it heads a screen. */
  onPress?: () => void;
}

export function NominationCard({ nomination, onPress }: NominationCardProps) {
  const { student, state } = nomination;
  const { t } = useTranslation();
  const { formatClass, formatDateTime } = useFormat();

  return (
    <Card
      padding="none"
      variant={onPress ? 'regular' : 'hero'}
      className="px-4 pb-3"
      onPress={onPress}
    >
      <ListRow
        leading={<Avatar name={student.full_name} />}
        title={student.full_name}
        subtitle={student.school_class ? formatClass(student.school_class) : undefined}
        trailing={<Chip {...STATE_APPEARANCES[state]} label={t(`nominations.states.${state}`)} />}
      />
      <View className="gap-1 border-t border-line pt-2.5">
        {onPress && <Text numberOfLines={2}>{nomination.reason}</Text>}
        <Text variant="caption" tone="muted">
          {t('nominations.submittedBy', {
            name: isolateText(nomination.teacher_name),
            time: formatDateTime(nomination.created_at),
          })}
        </Text>
      </View>
    </Card>
  );
}
