import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, MetricTile, ScrollBody } from '../../components';
import type { Course } from '../../hooks/grades';
import { useEditedRows } from '../../hooks/scoreEdits';
import { summarizeColumn, type Assessment, type Grid } from '../../services/grades/grid';
import { BLANK_TEXT, useFormat } from '../../utils';
import { AssessmentActions } from './AssessmentActions';
import { FillColumnForm } from './FillColumnForm';

interface AssessmentSheetProps {
  course: Course;
  assessment: Assessment;
  grid: Grid;
  onClose: () => void;
}

function ColumnFigures({ assessment, grid }: Pick<AssessmentSheetProps, 'assessment' | 'grid'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const summary = summarizeColumn(useEditedRows(grid.rows), assessment);
  const { average, highest, doneCount, enteredCount, studentCount } = summary;
  const ofStudents = t('common.ofTotal', { total: studentCount });

  return (
    <View className="flex-row gap-3">
      <MetricTile
        label={t('grades.entered')}
        value={enteredCount}
        detail={ofStudents}
        progress={enteredCount / studentCount}
      />
      {assessment.kind === 'homework' ? (
        <MetricTile
          label={t('homework.done')}
          value={doneCount}
          detail={ofStudents}
          tone="success"
          progress={doneCount / studentCount}
        />
      ) : (
        <MetricTile
          label={t('grades.average')}
          value={average === null ? BLANK_TEXT : formatNumber(average, 1)}
          detail={
            highest === null ? undefined : t('grades.highest', { value: formatNumber(highest) })
          }
          tone="success"
          progress={(average ?? 0) / (assessment.max_score ?? 1)}
        />
      )}
    </View>
  );
}

/** A column's figures, and its actions for a teacher of the course. */
export function AssessmentSheet({ course, assessment, grid, onClose }: AssessmentSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatList } = useFormat();
  const rows = useEditedRows(grid.rows);
  const [isFilling, setIsFilling] = useState(false);

  return (
    <BottomSheet
      isOpen
      title={assessment.title}
      subtitle={formatList([t(`grades.kinds.${assessment.kind}`), formatDate(assessment.date)])}
      onClose={onClose}
    >
      <ScrollBody>
        {isFilling ? (
          <FillColumnForm assessment={assessment} rows={rows} onFilled={onClose} />
        ) : (
          <ColumnFigures assessment={assessment} grid={grid} />
        )}
        {!isFilling && course.can_edit && (
          <AssessmentActions
            course={course}
            assessment={assessment}
            rows={rows}
            onFill={() => setIsFilling(true)}
            onClose={onClose}
          />
        )}
      </ScrollBody>
    </BottomSheet>
  );
}
