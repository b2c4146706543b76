import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { useHasPermission } from '../../hooks/profile';
import { useStudentRecord } from '../../hooks/reports';
import { StudentListRow } from '../students/StudentListRow';
import { StudentSearch } from '../students/StudentSearch';
import { buildStudentRecord } from './builders/studentRecord';
import { useRangeSelection } from './dateRanges';
import { RangeSelect } from './RangeSelect';
import { ReportScreen } from './ReportScreen';

export function StudentRecordSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('reports.student.title')} subtitle={t('reports.student.choose')}>
      <StudentSearch
        renderStudent={(student) => (
          <StudentListRow
            student={student}
            onPress={() => navigation.navigate('StudentRecord', { studentId: student.id })}
          />
        )}
      />
    </Screen>
  );
}

export function StudentRecordScreen({ route }: StaticScreenProps<{ studentId: string }>) {
  const { t } = useTranslation();
  const selection = useRangeSelection('year');
  const { range } = selection;
  const canReadAllGrades = useHasPermission('read_grades');

  return (
    <ReportScreen
      title={t('reports.student.title')}
      query={useStudentRecord(range, route.params.studentId)}
      buildReport={(context, data) =>
        range && buildStudentRecord(context, data, range, canReadAllGrades)
      }
    >
      <RangeSelect selection={selection} />
    </ReportScreen>
  );
}
