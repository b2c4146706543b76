import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  IconButton,
  ProgressBar,
  ScrollBody,
  Text,
  useConfirm,
  useHaptics,
} from '../../components';
import { useEditedRows, useSaveScores } from '../../hooks/scoreEdits';
import { canHaveScore, getScore, type Assessment, type GridRow } from '../../services/grades/grid';
import type { ScoreValue } from '../../store/scoreEdits';
import { useFormat } from '../../utils';
import { ScoreInput } from './ScoreInput';
import { formatScore, parseScore } from './scores';
import { UnsavedScoresBanner } from './UnsavedScoresBanner';

export interface EntryStart {
  assessment: Assessment;
  studentId: string;
}

interface ScoreEntrySheetProps extends EntryStart {
  rows: GridRow[];
  onClose: () => void;
}

/** Takes one student's score after another. An empty field keeps the stored score. */
export function ScoreEntrySheet({ assessment, onClose, ...props }: ScoreEntrySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const haptics = useHaptics();
  const confirm = useConfirm();
  const saveScores = useSaveScores();
  const rows = useEditedRows(props.rows).filter((row) => canHaveScore(row, assessment));
  const [studentId, setStudentId] = useState(props.studentId);
  const [text, setText] = useState('');
  const index = rows.findIndex(({ id }) => id === studentId);
  const [previousRow, row, nextRow] = [rows[index - 1], rows[index], rows[index + 1]];
  const typed = parseScore(text, assessment.max_score);
  if (!row) return null;
  const score = getScore(row, assessment);

  function moveTo(target: GridRow | undefined) {
    setText('');
    if (target) setStudentId(target.id);
    else onClose();
  }

  function saveAndMove(value: ScoreValue, target: GridRow | undefined) {
    haptics.select();
    saveScores(assessment.id, { [studentId]: value });
    moveTo(target);
  }

  function submitText(target: GridRow | undefined) {
    if (!typed.success) return haptics.error();
    if (typed.data === null) return moveTo(target);
    saveAndMove(typed.data, target);
  }

  async function closeSheet() {
    if (typed.success) return submitText(undefined);
    const isConfirmed = await confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  return (
    <BottomSheet
      isOpen
      title={row.full_name}
      subtitle={format.formatList([
        assessment.title,
        t('grades.entry.position', { value: index + 1, total: rows.length }),
      ])}
      onClose={closeSheet}
      footer={
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={ChevronUp}
            label={t('common.actions.previous')}
            disabled={!previousRow}
            onPress={() => submitText(previousRow)}
          />
          <IconButton
            icon={Eraser}
            label={t('grades.entry.clear')}
            disabled={score === null}
            onPress={() => saveAndMove(null, row)}
          />
          <Button
            variant="secondary"
            size="small"
            label={t('common.attendance.absent')}
            onPress={() => saveAndMove('absent', nextRow)}
          />
          <Button
            size="small"
            className="flex-1"
            label={t(nextRow ? 'common.actions.next' : 'common.actions.done')}
            onPress={() => submitText(nextRow)}
          />
        </View>
      }
    >
      <ScrollBody>
        <ProgressBar progress={(index + 1) / rows.length} label={assessment.title} />
        <ScoreInput
          label={t('grades.entry.score')}
          text={text}
          maxScore={assessment.max_score}
          placeholder={score === null ? undefined : formatScore(score, format)}
          errorMessage={typed.error?.issues[0]?.message}
          onChange={setText}
          onSubmit={() => submitText(nextRow)}
        />
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {previousRow
            ? t('grades.entry.previousScore', {
                name: previousRow.full_name,
                score: formatScore(getScore(previousRow, assessment), format),
              })
            : t('grades.entry.hint')}
        </Text>
        <UnsavedScoresBanner />
      </ScrollBody>
    </BottomSheet>
  );
}
