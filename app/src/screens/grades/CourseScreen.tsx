import CalendarRange from 'lucide-react-native/icons/calendar-range';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, Screen, SelectSheet } from '../../components';
import { useAcademicYears } from '../../hooks/calendar';
import type { Course } from '../../hooks/grades';
import { useFormat, useToday } from '../../utils';
import { CoursePicker } from './CoursePicker';
import { UnsavedScoresBanner } from './UnsavedScoresBanner';
import type { CourseSelection } from './useCourseSelection';

interface CourseScreenProps {
  title: string;
  selection: CourseSelection;
  actions?: ReactNode;
  footer?: ReactNode;
  children: (course: Course) => ReactNode;
}

/** A screen with the course and term pickers above its content. */
export function CourseScreen({ selection, actions, children, ...screenProps }: CourseScreenProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatList } = useFormat();
  const today = useToday();
  const [isChoosingTerm, setIsChoosingTerm] = useState(false);
  const { data: years = [] } = useAcademicYears();
  const terms = years
    .flatMap((year) => year.terms.map((term) => ({ ...term, yearName: year.name })))
    .sort((first, second) => second.starts_on.localeCompare(first.starts_on));
  const currentTerm = terms.find(({ starts_on }) => starts_on <= today) ?? terms.at(-1);
  const shownTerm = terms.find(({ id }) => id === selection.term?.id) ?? currentTerm;
  const { course } = selection;

  return (
    <Screen
      {...screenProps}
      subtitle={formatList([course?.subject, shownTerm?.name])}
      actions={
        <>
          {terms.length > 1 && (
            <IconButton
              icon={CalendarRange}
              label={t('grades.term')}
              onPress={() => setIsChoosingTerm(true)}
            />
          )}
          {actions}
        </>
      }
    >
      <QueryView
        query={selection.coursesQuery}
        hideOfflineBanner
        empty={{
          icon: NotebookPen,
          title: t('grades.noCoursesTitle'),
          message: t('grades.noCoursesMessage'),
        }}
      >
        {() => (
          <>
            <CoursePicker {...selection} />
            <UnsavedScoresBanner />
            {course && children(course)}
          </>
        )}
      </QueryView>
      <SelectSheet
        title={t('grades.term')}
        isOpen={isChoosingTerm}
        onClose={() => setIsChoosingTerm(false)}
        value={shownTerm?.id}
        onChange={(id) =>
          selection.selectTerm(terms.find((term) => term.id === id && term !== currentTerm))
        }
        options={terms.map(({ id, name, yearName, starts_on, ends_on }) => ({
          value: id,
          label: formatList([name, yearName]),
          description: formatDateRange(starts_on, ends_on),
        }))}
      />
    </Screen>
  );
}
