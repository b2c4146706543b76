import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useNotificationPermission } from '../../hooks/notificationPermission';
import { useProfile } from '../../hooks/profile';
import { useReminderLessons } from '../../hooks/reminders';
import type { Lesson } from '../../hooks/timetable';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useAdapters } from '../../services/device/AdaptersContext';
import type { Reminder } from '../../services/device/notifications';
import { listReminderSlots, MS_PER_MINUTE } from '../../services/reminders/schedule';
import { usePreferencesStore } from '../../store/preferences';
import { useFormat } from '../../utils';
import { isMissedBy } from '../timetable/lessons';
import { useLessonLabels } from '../timetable/useLessonLabels';

// iOS refuses a time that has passed while earlier reminders were being scheduled.
const MIN_DELAY_MS = 2000;

function useReminderBuilder() {
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatTime } = useFormat();
  const { clock } = useAdapters();
  const staffId = useProfile().id;
  const { formatSubject, formatRoom, formatTeacher } = useLessonLabels(staffId);

  return (lessons: Lesson[], leadMinutes: number, clockOffsetMs: number): Reminder[] => {
    const ownLessons = lessons.filter((lesson) => !isMissedBy(lesson, staffId));
    const earliestTimeMs = clock.getTimeMs() + clockOffsetMs + MIN_DELAY_MS;

    return listReminderSlots(ownLessons, leadMinutes, earliestTimeMs).map((slot) => {
      const [lesson] = slot.lessons;
      const classNames = slot.lessons.map(({ school_class }) => formatClass(school_class));
      const start = t('reminders.start', {
        period: formatPeriod(lesson.period_index),
        time: formatTime(lesson.starts_at),
      });
      return {
        id: slot.id,
        triggerTimeMs: slot.timeMs - clockOffsetMs,
        title: formatList([formatSubject(lesson), ...classNames]),
        body: formatList([start, formatRoom(lesson), formatTeacher(lesson)]),
        sheetId: lesson.sheet_id,
      };
    });
  };
}

/** Keeps the phone's scheduled reminders equal to the user's coming lessons. */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const toast = useToast();
  const format = useFormat();
  const lessons = useReminderLessons();
  const buildReminders = useReminderBuilder();
  const { isGranted } = useNotificationPermission();
  const isAppActive = useIsAppActive();
  const isEnabled = usePreferencesStore((state) => state.areRemindersEnabled);
  const leadMinutes = usePreferencesStore((state) => state.reminderLeadMinutes);
  // Whole minutes correct a wrong phone clock, and ignore the latency in each measurement.
  const clockOffsetMs = usePreferencesStore(
    (state) => Math.round(state.clockOffsetMs / MS_PER_MINUTE) * MS_PER_MINUTE,
  );

  const scheduleReminders = useEffectEvent(() => {
    const remindedLessons = isEnabled ? lessons : [];
    if (!remindedLessons || !isGranted) return;
    notifications
      .replaceReminders(buildReminders(remindedLessons, leadMinutes, clockOffsetMs))
      .catch(() => toast.showError(t('reminders.scheduleFailed')));
  });

  // Returning to the app also reschedules: Android makes an alarm exact only when it is set.
  useEffect(() => {
    if (isAppActive) scheduleReminders();
  }, [isAppActive, isGranted, isEnabled, lessons, leadMinutes, clockOffsetMs, format]);

  return null;
}
