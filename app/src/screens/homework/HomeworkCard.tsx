import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Icon, ProgressBar, Text } from '../../components';
import { useEditedRows } from '../../hooks/scoreEdits';
import { summarizeColumn, type Assessment, type GridRow } from '../../services/grades/grid';
import { useFormat, useToday } from '../../utils';

interface HomeworkCardProps {
  homework: Assessment;
  rows: GridRow[];
  onPress?: () => void;
}

const STATUS_TONES = {
  checked: 'success',
  open: 'accent',
  dueToday: 'warning',
  toCheck: 'warning',
} as const;

function getStatus(dueOn: string, today: string, isChecked: boolean) {
  if (isChecked) return 'checked';
  if (dueOn === today) return 'dueToday';
  return dueOn > today ? 'open' : 'toCheck';
}

export function HomeworkCard({ homework, rows, onPress }: HomeworkCardProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatRelativeDate, formatList } = useFormat();
  const summary = summarizeColumn(useEditedRows(rows), homework);
  const { doneCount, notDoneCount, enteredCount, studentCount } = summary;
  const dueOn = homework.due_on ?? homework.date;
  const status = getStatus(dueOn, useToday(), enteredCount > 0 && enteredCount === studentCount);

  return (
    <Card className="gap-2" onPress={onPress}>
      <View className="flex-row items-start gap-3">
        <Text variant="heading" className="flex-1" numberOfLines={3}>
          {homework.title}
        </Text>
        <Chip tone={STATUS_TONES[status]} label={t(`homework.statuses.${status}`)} />
      </View>
      <View className="flex-row items-center gap-2">
        <Icon icon={CalendarClock} tone="muted" size={16} />
        <Text variant="caption" tone="muted" className="flex-1">
          {t('homework.dates', {
            assigned: formatShortDate(homework.date),
            due: formatRelativeDate(dueOn),
          })}
        </Text>
      </View>
      <ProgressBar progress={doneCount / studentCount} label={t('homework.done')} tone="success" />
      <Text variant="caption" weight="semibold">
        {formatList([
          t('homework.doneCount', { value: doneCount, total: studentCount }),
          notDoneCount > 0 && t('homework.notDoneCount', { value: notDoneCount }),
        ])}
      </Text>
    </Card>
  );
}
