import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';
import Presentation from 'lucide-react-native/icons/presentation';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Chip, ListRow, Text, type IconComponent } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useFormat } from '../../utils';
import { ACTIVITY_STYLES } from '../activities/activityKinds';
import { ENTRY_TONES, type AgendaEntry } from './entries';

const EVENT_ICONS = { meeting: Users, exam: FilePen, occasion: Flag, deadline: AlarmClock };

interface EntryContent {
  icon: IconComponent;
  title: string;
  /** Replaces the name of the entry's type. */
  label?: string;
  time?: string | null;
  location?: string;
  details?: string;
  onPress?: () => void;
}

function useEntryContent(entry: AgendaEntry): EntryContent {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatClass, formatPeriod, formatTime } = useFormat();
  const canEdit = useHasPermission('manage_activities');

  switch (entry.type) {
    case 'holiday':
      return { icon: TreePalm, title: entry.holiday.name };
    case 'event': {
      const { event } = entry;
      return {
        icon: EVENT_ICONS[event.kind],
        title: event.title,
        label: t(`calendar.kinds.${event.kind}`),
        time: event.start_time && formatTime(event.start_time),
        details: event.details,
        onPress: canEdit ? () => navigate('CalendarEventForm', { event }) : undefined,
      };
    }
    case 'activity': {
      const { activity } = entry;
      return {
        icon: ACTIVITY_STYLES[activity.kind].icon,
        title: activity.title,
        time: activity.start_time && formatTime(activity.start_time),
        location: activity.location,
        details: activity.details,
        onPress: canEdit ? () => navigate('ActivityForm', { activity }) : undefined,
      };
    }
    case 'visit': {
      const { visit } = entry;
      return {
        icon: Presentation,
        title: visit.teacher.full_name,
        time: formatPeriod(visit.period_index),
        location: formatClass(visit.school_class),
        onPress: () => navigate('VisitDetail', { visitId: visit.id }),
      };
    }
  }
}

export function AgendaCard({ entry, showsDate }: { entry: AgendaEntry; showsDate?: boolean }) {
  const { t } = useTranslation();
  const { formatDateRange, formatList } = useFormat();
  const { icon, title, label, time, location, details, onPress } = useEntryContent(entry);
  const { type, starts_on, ends_on } = entry;
  const dates = (showsDate || starts_on !== ends_on) && formatDateRange(starts_on, ends_on);

  return (
    <Card padding="none" className="px-4" onPress={onPress}>
      <ListRow
        leading={<Avatar icon={icon} tone={ENTRY_TONES[type]} />}
        title={title}
        subtitle={formatList([dates, time, location])}
        trailing={<Chip tone={ENTRY_TONES[type]} label={label ?? t(`calendar.types.${type}`)} />}
      />
      {details && !showsDate ? (
        <Text variant="caption" className="pb-3">
          {details}
        </Text>
      ) : null}
    </Card>
  );
}
