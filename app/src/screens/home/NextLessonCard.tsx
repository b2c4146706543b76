import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Chip, ProgressBar, Text } from '../../components';
import { useProfile } from '../../hooks/profile';
import { useCachedStudentCount, type Lesson } from '../../hooks/timetable';
import { useFormat } from '../../utils';
import { hasStarted } from '../timetable/lessons';
import { useLessonLabels } from '../timetable/useLessonLabels';

const MS_PER_MINUTE = 60_000;

/** The lesson in progress or, between lessons, the next one. */
export function NextLessonCard({ lesson, now }: { lesson: Lesson; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod, formatDateTime, formatList } = useFormat();
  const { formatTitle, formatTeacher, formatRoom } = useLessonLabels(useProfile().id);
  const studentCount = useCachedStudentCount(lesson.sheet_id);

  const isCurrent = hasStarted(lesson, now);
  const minutesToStart = (Date.parse(lesson.starts_at) - now.getTime()) / MS_PER_MINUTE;
  const minutesToEnd = (Date.parse(lesson.ends_at) - now.getTime()) / MS_PER_MINUTE;

  function formatTiming(): string {
    if (isCurrent) return t('home.minutesLeft', { count: Math.ceil(minutesToEnd) });
    if (minutesToStart < 60) return t('home.startsIn', { count: Math.ceil(minutesToStart) });
    return formatDateTime(lesson.starts_at);
  }

  return (
    <Card variant="hero" className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Chip
            tone="accent"
            icon={isCurrent ? Radio : Clock}
            label={t(isCurrent ? 'home.currentLesson' : 'home.nextLesson', {
              period: formatPeriod(lesson.period_index),
            })}
          />
          <Text variant="caption" tone="muted">
            {formatTiming()}
          </Text>
        </View>
        <View>
          <Text variant="title">{formatTitle(lesson)}</Text>
          <Text variant="caption" tone="muted">
            {formatList([
              formatTeacher(lesson),
              formatRoom(lesson),
              studentCount !== undefined && t('common.counts.students', { count: studentCount }),
            ])}
          </Text>
        </View>
      </View>
      {isCurrent && (
        <ProgressBar
          label={t('home.lessonProgress')}
          progress={minutesToStart / (minutesToStart - minutesToEnd)}
        />
      )}
      <Button
        variant={isCurrent ? 'primary' : 'secondary'}
        icon={isCurrent ? ClipboardCheck : Users}
        label={t(isCurrent ? 'home.openSheet' : 'home.viewRoster')}
        onPress={() => navigation.navigate('LessonSheet', { sheetId: lesson.sheet_id })}
      />
    </Card>
  );
}
