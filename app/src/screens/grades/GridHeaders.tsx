import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import { useEditedRows } from '../../hooks/scoreEdits';
import {
  calculateClassPercent,
  summarizeColumn,
  type Assessment,
  type Grid,
} from '../../services/grades/grid';
import { BLANK_TEXT, useFormat } from '../../utils';
import { useGridLayout } from './gridLayout';
import { formatFraction } from './scores';

export function ClassAverage({ grid }: { grid: Grid }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const percent = calculateClassPercent(useEditedRows(grid.rows), grid.assessments);

  return (
    <View accessible className="flex-1 justify-center px-3">
      <Text variant="micro" tone="muted" numberOfLines={1}>
        {t('grades.classAverage')}
      </Text>
      <Text variant="title" tone="accent" numberOfLines={1}>
        {percent === null ? BLANK_TEXT : formatPercent(percent)}
      </Text>
      <Text variant="micro" tone="muted" numberOfLines={1}>
        {t('common.counts.students', { count: grid.rows.filter((row) => !row.left_on).length })}
      </Text>
    </View>
  );
}

interface ColumnHeadersProps {
  grid: Grid;
  onPress: (assessment: Assessment) => void;
}

export function ColumnHeaders({ grid, onPress }: ColumnHeadersProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cellWidth } = useGridLayout();
  const rows = useEditedRows(grid.rows);

  function describeResult(assessment: Assessment): string {
    const { average, doneCount, studentCount } = summarizeColumn(rows, assessment);
    if (assessment.kind === 'homework') return formatFraction(doneCount, studentCount, format);
    if (average === null) return BLANK_TEXT;
    return t('grades.shortAverage', { value: format.formatNumber(average, 1) });
  }

  return (
    <View className="flex-1 flex-row">
      {grid.assessments.map((assessment) => (
        <Touchable
          key={assessment.id}
          onPress={() => onPress(assessment)}
          className="px-1 py-2"
          style={{ width: cellWidth }}
        >
          <View className="flex-1 justify-center">
            <Text variant="micro" weight="semibold" align="center" numberOfLines={2}>
              {assessment.title}
            </Text>
          </View>
          <Text variant="micro" tone="muted" align="center" numberOfLines={1}>
            {assessment.max_score === null
              ? t('grades.kinds.homework')
              : t('common.ofTotal', { total: format.formatNumber(assessment.max_score) })}
          </Text>
          <Text variant="micro" weight="semibold" tone="accent" align="center" numberOfLines={1}>
            {describeResult(assessment)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
