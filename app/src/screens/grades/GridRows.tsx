import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useHaptics } from '../../components';
import { useSaveScores, useScoreEdits } from '../../hooks/scoreEdits';
import {
  applyEdits,
  calculateTotal,
  canHaveScore,
  getScore,
  type Assessment,
  type GridRow,
} from '../../services/grades/grid';
import { BLANK_TEXT, useFormat } from '../../utils';
import { useGridLayout } from './gridLayout';
import { ScoreCell } from './ScoreCell';
import { formatFraction, formatScore, getShareTone } from './scores';

// Both halves of a row subscribe to their own student's edits, so a tap re-renders no other row.

interface RowProps {
  row: GridRow;
  assessments: Assessment[];
}

export const NameRow = memo(function NameRow({ row, assessments }: RowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rowHeight } = useGridLayout();
  const { earned, possible } = calculateTotal(applyEdits(row, useScoreEdits(row.id)), assessments);

  return (
    <View
      accessible
      className="justify-center border-t border-line px-3"
      style={{ height: rowHeight }}
    >
      <Text
        variant="caption"
        weight="semibold"
        tone={row.left_on ? 'muted' : 'foreground'}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {row.full_name}
      </Text>
      <View className="flex-row justify-between gap-1">
        <Text variant="micro" tone="muted" numberOfLines={1} className="shrink">
          {possible > 0 ? formatFraction(earned, possible, format) : BLANK_TEXT}
        </Text>
        {row.left_on && (
          <Text variant="micro" tone="info">
            {t('grades.left')}
          </Text>
        )}
        {!row.left_on && possible > 0 && (
          <Text variant="micro" weight="semibold" tone={getShareTone(earned / possible)}>
            {format.formatPercent(Math.round((earned / possible) * 100))}
          </Text>
        )}
      </View>
    </View>
  );
});

interface ScoreRowProps extends RowProps {
  isEditable: boolean;
  onEnterScore: (cell: { assessment: Assessment; studentId: string }) => void;
}

export const ScoreRow = memo(function ScoreRow(props: ScoreRowProps) {
  const { assessments, isEditable, onEnterScore } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const haptics = useHaptics();
  const saveScores = useSaveScores();
  const { cellWidth, rowHeight } = useGridLayout();
  const edits = useScoreEdits(props.row.id);
  const row = applyEdits(props.row, edits);

  function editCell(assessment: Assessment) {
    haptics.select();
    if (assessment.kind !== 'homework') return onEnterScore({ assessment, studentId: row.id });
    // Homework cycles through done, not done and blank.
    const score = getScore(row, assessment);
    saveScores(assessment.id, { [row.id]: score === false ? null : score !== true });
  }

  return (
    <View className="flex-row border-t border-line" style={{ height: rowHeight }}>
      {assessments.map((assessment) => {
        const score = getScore(row, assessment);
        const hasFailed = edits.some((edit) => edit.assessmentId === assessment.id && edit.failure);
        const scoreText = format.formatList([
          formatScore(score, format),
          hasFailed && t('grades.sync.notSaved'),
        ]);
        return (
          <ScoreCell
            key={assessment.id}
            label={`${row.full_name}, ${assessment.title}: ${scoreText}`}
            score={score}
            maxScore={assessment.max_score}
            width={cellWidth}
            hasFailed={hasFailed}
            disabled={!isEditable || !canHaveScore(row, assessment)}
            onPress={() => editCell(assessment)}
          />
        );
      })}
    </View>
  );
});
