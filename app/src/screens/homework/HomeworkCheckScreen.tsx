import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, List, QueryView, Screen, useIsOnline } from '../../components';
import { useGradebook, type Course } from '../../hooks/grades';
import { useEditedRows, useSaveScores } from '../../hooks/scoreEdits';
import {
  canHaveScore,
  fillBlanks,
  type Assessment,
  type GridRow,
} from '../../services/grades/grid';
import { useFormat } from '../../utils';
import { AssessmentSheet } from '../grades/AssessmentSheet';
import { UnsavedScoresBanner } from '../grades/UnsavedScoresBanner';
import { HomeworkCard } from './HomeworkCard';
import { HomeworkRow } from './HomeworkRow';

export type HomeworkCheckParams = {
  course: Course;
  termId?: string;
  homeworkId: string;
};

function MarkAllButton({ homework, rows }: { homework: Assessment; rows: GridRow[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveScores = useSaveScores();
  const scores = fillBlanks(useEditedRows(rows), homework, true);
  const blankCount = Object.keys(scores).length;

  if (blankCount === 0) {
    return <Button label={t('homework.finish')} onPress={() => navigation.goBack()} />;
  }
  return (
    <Button
      icon={CheckCheck}
      label={t(blankCount === rows.length ? 'homework.markAllDone' : 'homework.markRestDone')}
      disabled={!isOnline}
      onPress={() => saveScores(homework.id, scores)}
    />
  );
}

export function HomeworkCheckScreen({ route }: StaticScreenProps<HomeworkCheckParams>) {
  const { course, termId, homeworkId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatClass, formatList } = useFormat();
  const isEditable = useIsOnline() && course.can_edit;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useGradebook(course, termId);
  const homework = query.data?.assessments.find(({ id }) => id === homeworkId);
  const rows = query.data?.rows.filter((row) => homework && canHaveScore(row, homework)) ?? [];
  const canEdit = homework && course.can_edit;

  return (
    <Screen
      title={t('homework.check')}
      subtitle={formatList([course.subject, formatClass(course.school_class)])}
      actions={
        canEdit && (
          <IconButton
            icon={Ellipsis}
            label={t('homework.options')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
      footer={canEdit && <MarkAllButton homework={homework} rows={rows} />}
    >
      <UnsavedScoresBanner />
      <QueryView
        query={query}
        isEmpty={() => !homework}
        empty={{
          icon: BookOpenCheck,
          title: t('homework.removedTitle'),
          message: t('homework.removedMessage'),
          action: { label: t('homework.backToList'), onPress: () => navigation.goBack() },
        }}
      >
        {(grid) =>
          homework && (
            <>
              <List
                items={rows}
                getKey={({ id }) => id}
                onRefresh={query.refetch}
                header={<HomeworkCard homework={homework} rows={rows} />}
                renderItem={(row, index) => (
                  <HomeworkRow
                    row={row}
                    homework={homework}
                    rosterNumber={index + 1}
                    isEditable={isEditable}
                  />
                )}
              />
              {isSheetOpen && (
                <AssessmentSheet
                  course={course}
                  assessment={homework}
                  grid={grid}
                  onClose={() => setIsSheetOpen(false)}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
