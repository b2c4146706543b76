import { useNavigation } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { useTranslation } from 'react-i18next';

import { Button, QueryList } from '../../components';
import { useGradebook, type Course } from '../../hooks/grades';
import { CourseScreen } from '../grades/CourseScreen';
import { useAddAction } from '../grades/useAddAction';
import { useCourseSelection } from '../grades/useCourseSelection';
import { HomeworkCard } from './HomeworkCard';

function HomeworkList({ course, termId }: { course: Course; termId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: grid, error, refetch } = useGradebook(course, termId);
  const data = grid?.assessments.filter(({ kind }) => kind === 'homework');

  return (
    <QueryList
      query={{ data, error, refetch }}
      variant="cards"
      getKey={({ id }) => id}
      empty={{
        icon: BookOpenCheck,
        title: t('homework.emptyTitle'),
        message: t(course.can_edit ? 'homework.emptyMessage' : 'grades.emptyReadOnlyMessage'),
      }}
      renderItem={(homework) => (
        <HomeworkCard
          homework={homework}
          rows={grid?.rows ?? []}
          onPress={() =>
            navigation.navigate('HomeworkCheck', { course, termId, homeworkId: homework.id })
          }
        />
      )}
    />
  );
}

export function HomeworkScreen() {
  const { t } = useTranslation();
  const selection = useCourseSelection();
  const addAction = useAddAction(selection, { isHomework: true });

  return (
    <CourseScreen
      title={t('homework.title')}
      selection={selection}
      footer={addAction && <Button {...addAction} />}
    >
      {(course) => <HomeworkList course={course} termId={selection.term?.id} />}
    </CourseScreen>
  );
}
