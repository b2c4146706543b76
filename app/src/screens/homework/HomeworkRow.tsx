import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, ListRow, useHaptics } from '../../components';
import { useSaveScores, useScoreEdits } from '../../hooks/scoreEdits';
import { applyEdits, getScore, type Assessment, type GridRow } from '../../services/grades/grid';
import { colors } from '../../theme';
import { useFormat } from '../../utils';
import { MarkButton } from '../sheets/MarkButton';

interface HomeworkRowProps {
  row: GridRow;
  homework: Assessment;
  rosterNumber: number;
  isEditable: boolean;
}

const MARKS = [
  { value: true, icon: Check, color: colors.success, labelKey: 'homework.done' },
  { value: false, icon: X, color: colors.danger, labelKey: 'homework.notDone' },
] as const;

/** Tapping the selected mark clears it. */
export const HomeworkRow = memo(function HomeworkRow(props: HomeworkRowProps) {
  const { row, homework, rosterNumber, isEditable } = props;
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const haptics = useHaptics();
  const saveScores = useSaveScores();
  const edits = useScoreEdits(row.id);
  const score = getScore(applyEdits(row, edits), homework);
  const hasFailed = edits.some((edit) => edit.assessmentId === homework.id && edit.failure);

  function toggleMark(value: boolean) {
    haptics.select();
    saveScores(homework.id, { [row.id]: score === value ? null : value });
  }

  return (
    <ListRow
      leading={
        <Avatar text={String(rosterNumber)} size={32} tone={hasFailed ? 'danger' : 'accent'} />
      }
      title={row.full_name}
      subtitle={formatList([
        row.left_on && t('grades.left'),
        hasFailed && t('grades.sync.notSaved'),
      ])}
      action={
        <View className="flex-row rounded-control bg-inset">
          {MARKS.map(({ value, icon, color, labelKey }) => (
            <MarkButton
              key={labelKey}
              role="checkbox"
              label={`${row.full_name}: ${t(labelKey)}`}
              isSelected={score === value}
              selectedColor={color}
              disabled={!isEditable}
              onPress={() => toggleMark(value)}
              className="w-12"
            >
              <Icon icon={icon} tone={score === value ? 'inverse' : 'muted'} />
            </MarkButton>
          ))}
        </View>
      }
    />
  );
});
