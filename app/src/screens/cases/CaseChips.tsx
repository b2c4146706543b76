import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components';
import type { Schemas } from '../../services/api/types';
import { useFormat, useToday } from '../../utils';

interface CaseChipsProps {
  counsellingCase: Schemas['CaseSummary'];
}

export function getFollowUpStatus(followUpOn: string | null, today: string) {
  if (!followUpOn) return 'unscheduled';
  if (followUpOn === today) return 'today';
  return followUpOn < today ? 'overdue' : 'upcoming';
}

const STATUS_TONES = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'accent',
  unscheduled: undefined,
} as const;

function StatusChip({ counsellingCase: { closed_at, follow_up_on } }: CaseChipsProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const status = getFollowUpStatus(follow_up_on, useToday());
  if (closed_at) return <Chip tone="success" icon={FolderCheck} label={t('cases.closed')} />;

  const date = follow_up_on ? formatShortDate(follow_up_on) : '';
  return (
    <Chip
      tone={STATUS_TONES[status]}
      icon={CalendarClock}
      label={t(`cases.followUps.${status}`, { date })}
    />
  );
}

export function CaseChips({ counsellingCase }: CaseChipsProps) {
  const { t } = useTranslation();
  const count = counsellingCase.note_count;

  return (
    <View className="flex-row flex-wrap gap-2">
      <StatusChip counsellingCase={counsellingCase} />
      {count > 0 && <Chip icon={NotebookPen} label={t('cases.noteCount', { count })} />}
    </View>
  );
}
