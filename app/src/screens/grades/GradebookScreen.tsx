import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, type Action } from '../../components';
import { useGradebook, type Course } from '../../hooks/grades';
import { GradesReportLink } from '../reports/ReportLinks';
import { CourseScreen } from './CourseScreen';
import { GradeGrid } from './GradeGrid';
import { useAddAction } from './useAddAction';
import { getCourseKey, useCourseSelection } from './useCourseSelection';

interface GradebookProps {
  course: Course;
  termId?: string;
  addAction?: Action;
}

function Gradebook({ course, termId, addAction }: GradebookProps) {
  const { t } = useTranslation();
  const query = useGradebook(course, termId);

  return (
    <QueryView
      query={query}
      isEmpty={({ assessments }) => assessments.length === 0}
      empty={{
        icon: NotebookPen,
        title: t('grades.emptyTitle'),
        message: t(course.can_edit ? 'grades.emptyMessage' : 'grades.emptyReadOnlyMessage'),
        action: addAction,
      }}
    >
      {(grid) => <GradeGrid course={course} grid={grid} onRefresh={query.refetch} />}
    </QueryView>
  );
}

export function GradebookScreen() {
  const { t } = useTranslation();
  const selection = useCourseSelection();
  const addAction = useAddAction(selection);

  return (
    <CourseScreen
      title={t('grades.title')}
      selection={selection}
      actions={
        <>
          <GradesReportLink {...selection} />
          {addAction && <IconButton {...addAction} variant="primary" />}
        </>
      }
    >
      {(course) => (
        <Gradebook
          key={getCourseKey(course)}
          course={course}
          termId={selection.term?.id}
          addAction={addAction}
        />
      )}
    </CourseScreen>
  );
}
