import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListRow, useIsOnline } from '../../components';
import type { Course } from '../../hooks/grades';
import { useSaveScores } from '../../hooks/scoreEdits';
import { fillBlanks, type Assessment, type GridRow } from '../../services/grades/grid';
import { AssessmentExamRow } from '../exams/AssessmentExamRow';
import { useCopyTargets } from './useCopyTargets';

interface AssessmentActionsProps {
  course: Course;
  assessment: Assessment;
  rows: GridRow[];
  onFill: () => void;
  onClose: () => void;
}

export function AssessmentActions(props: AssessmentActionsProps) {
  const { course, assessment, rows, onFill, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveScores = useSaveScores();
  const copyTargets = useCopyTargets(assessment);
  const isHomework = assessment.kind === 'homework';
  const blanksAsDone = fillBlanks(rows, assessment, true);

  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <ListCard>
      {Object.keys(blanksAsDone).length > 0 && (
        <ListRow
          leading={<Avatar icon={ListChecks} />}
          title={t(isHomework ? 'homework.markRestDone' : 'grades.fill.title')}
          disabled={!isOnline}
          onPress={isHomework ? closeAndRun(() => saveScores(assessment.id, blanksAsDone)) : onFill}
        />
      )}
      {!isHomework && <AssessmentExamRow assessment={assessment} onClose={onClose} />}
      {copyTargets.length > 0 && (
        <ListRow
          leading={<Avatar icon={Copy} />}
          title={t('grades.copy.title')}
          disabled={!isOnline}
          onPress={closeAndRun(() => navigation.navigate('CopyAssessment', { assessment }))}
        />
      )}
      <ListRow
        leading={<Avatar icon={Pencil} />}
        title={t('grades.editOrDelete')}
        disabled={!isOnline}
        onPress={closeAndRun(() => navigation.navigate('AssessmentForm', { course, assessment }))}
      />
    </ListCard>
  );
}
