import { useNavigation } from '@react-navigation/native';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { getCourseKey, type CourseSelection } from '../grades/useCourseSelection';

export function StudentRecordLink({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={FileChartColumn}
      label={t('reports.student.title')}
      onPress={() => navigation.navigate('StudentRecord', { studentId })}
    />
  );
}

export function GradesReportLink({ course, term }: CourseSelection) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!course) return null;

  return (
    <IconButton
      icon={FileChartColumn}
      label={t('reports.grades.title')}
      onPress={() =>
        navigation.navigate('GradesReport', { courseKey: getCourseKey(course), termId: term?.id })
      }
    />
  );
}
