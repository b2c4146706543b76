import type { StaticScreenProps } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components';
import { useAcademicYears } from '../../hooks/calendar';
import { useCourses } from '../../hooks/grades';
import { useGradesReport } from '../../hooks/reports';
import { useFormat } from '../../utils';
import { getCourseKey } from '../grades/useCourseSelection';
import { buildGradesReport } from './builders/grades';
import { ParameterSelect } from './ParameterSelect';
import { ReportScreen } from './ReportScreen';

export type GradesReportParams = { courseKey?: string; termId?: string } | undefined;

export function GradesReportScreen({ route }: StaticScreenProps<GradesReportParams>) {
  const { t } = useTranslation();
  const { formatClass, formatList } = useFormat();
  const coursesQuery = useCourses();
  const { data: years = [] } = useAcademicYears();
  const [courseKey, setCourseKey] = useState(route.params?.courseKey);
  const [termId, setTermId] = useState(route.params?.termId);
  const courses = coursesQuery.data ?? [];
  const course = courses.find((item) => getCourseKey(item) === courseKey) ?? courses[0];
  const query = useGradesReport(
    course && { class_id: course.school_class.id, subject: course.subject, term_id: termId },
  );
  const noCourses = {
    icon: NotebookPen,
    title: t('grades.noCoursesTitle'),
    message: t('grades.noCoursesMessage'),
  };

  return (
    <ReportScreen
      title={t('reports.grades.title')}
      query={query}
      buildReport={(context, data) => course && buildGradesReport(context, data, course)}
      empty={{
        isEmpty: ({ assessments }) => assessments.length === 0,
        message: t('reports.grades.empty'),
      }}
      placeholder={
        !course && (
          <QueryView query={coursesQuery} empty={noCourses}>
            {() => null}
          </QueryView>
        )
      }
    >
      <ParameterSelect
        label={t('grades.course')}
        value={course && getCourseKey(course)}
        onChange={setCourseKey}
        options={courses.map((item) => ({
          value: getCourseKey(item),
          label: formatList([formatClass(item.school_class), item.subject]),
        }))}
      />
      <ParameterSelect
        label={t('grades.term')}
        value={termId ?? query.data?.term?.id}
        onChange={setTermId}
        options={years.flatMap((year) =>
          year.terms.map(({ id, name }) => ({ value: id, label: name, description: year.name })),
        )}
      />
    </ReportScreen>
  );
}
