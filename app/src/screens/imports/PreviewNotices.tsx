import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import type { ImportPreview } from '../../hooks/imports';
import type { Schemas } from '../../services/api/types';
import { isolateLtr, isolateText, useFormat } from '../../utils';

const LISTED_JOINT_LESSON_COUNT = 5;

function TimetableNotices({ review }: { review: Schemas['TimetableReview'] }) {
  const { t } = useTranslation();
  const { formatClass, formatList, formatPeriod, formatWeekday } = useFormat();
  const { unscheduled_weekdays, unscheduled_period_indexes, joint_lessons, period_labels } = review;
  const jointLessonLines = joint_lessons
    .slice(0, LISTED_JOINT_LESSON_COUNT)
    .map(({ teacher_name, weekday, period_index, classes }) =>
      formatList([
        teacher_name,
        formatWeekday(weekday),
        formatPeriod(period_index),
        classes.map(formatClass).join(' + '),
      ]),
    );

  return (
    <>
      {unscheduled_weekdays.length > 0 && (
        <Banner
          tone="warning"
          title={t('imports.notices.weekdaysTitle')}
          message={t('imports.notices.weekdays', {
            weekdays: formatList(unscheduled_weekdays.map((weekday) => formatWeekday(weekday))),
          })}
        />
      )}
      {unscheduled_period_indexes.length > 0 && (
        <Banner
          tone="warning"
          title={t('imports.notices.periodsTitle')}
          message={t('imports.notices.periods', {
            periods: formatList(unscheduled_period_indexes.map(formatPeriod)),
          })}
        />
      )}
      {period_labels.length > 0 && (
        <Banner
          title={t('imports.notices.periodTimes')}
          message={formatList(period_labels.map(isolateLtr))}
        />
      )}
      {joint_lessons.length > 0 && (
        <Banner
          tone="warning"
          title={t('imports.notices.jointLessons', { total: joint_lessons.length })}
          message={[t('imports.notices.jointLessonsHint'), ...jointLessonLines].join('\n')}
        />
      )}
      {review.co_taught_count > 0 && (
        <Banner
          title={t('imports.notices.coTaught', { total: review.co_taught_count })}
          message={t('imports.notices.coTaughtHint')}
        />
      )}
    </>
  );
}

interface PreviewNoticesProps {
  preview: ImportPreview;
  onShowMatches: () => void;
  onShowErrors: () => void;
}

/** What the user should check before committing. */
export function PreviewNotices({ preview, onShowMatches, onShowErrors }: PreviewNoticesProps) {
  const { t } = useTranslation();
  const { formatClass, formatGrade, formatList } = useFormat();
  const matchesAction = { label: t('imports.notices.review'), onPress: onShowMatches };
  const guessCount = preview.teachers.filter((match) => match.is_guess).length;
  const formatReading = (text: string, meaning: string) =>
    t('imports.notices.reading', { text: isolateText(text), meaning });
  const codeReadings = preview.grades.flatMap(({ label, grade }) =>
    grade && /^\d{3,4}$/.test(label) ? [formatReading(label, formatGrade(grade))] : [],
  );
  const [firstClass] = preview.classes;

  return (
    <>
      {preview.unresolved_count > 0 && (
        <Banner
          tone="danger"
          title={t('imports.notices.unresolved', { total: preview.unresolved_count })}
          message={t('imports.notices.unresolvedHint')}
          action={matchesAction}
        />
      )}
      {preview.skipped_row_count > 0 && (
        <Banner
          tone="warning"
          title={t('imports.skippedRows', { total: preview.skipped_row_count })}
          message={t('imports.notices.skippedHint')}
          action={{ label: t('imports.notices.show'), onPress: onShowErrors }}
        />
      )}
      {guessCount > 0 && (
        <Banner
          tone="warning"
          title={t('imports.notices.guesses', { total: guessCount })}
          action={matchesAction}
        />
      )}
      {codeReadings.length > 0 && (
        <Banner
          title={t('imports.notices.gradeCodes')}
          message={formatList(codeReadings)}
          action={matchesAction}
        />
      )}
      {preview.timetable?.first_grade && preview.new_class_count > 0 && firstClass?.school_class ? (
        <Banner
          title={t('imports.notices.stage')}
          message={formatReading(firstClass.name, formatClass(firstClass.school_class))}
          action={matchesAction}
        />
      ) : null}
      {preview.timetable && <TimetableNotices review={preview.timetable} />}
    </>
  );
}
