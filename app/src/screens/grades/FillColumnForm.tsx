import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../components';
import { useSaveScores } from '../../hooks/scoreEdits';
import { fillBlanks, type Assessment, type GridRow } from '../../services/grades/grid';
import { ScoreInput } from './ScoreInput';
import { parseScore } from './scores';

interface FillColumnFormProps {
  assessment: Assessment;
  rows: GridRow[];
  onFilled: () => void;
}

export function FillColumnForm({ assessment, rows, onFilled }: FillColumnFormProps) {
  const { t } = useTranslation();
  const saveScores = useSaveScores();
  const [text, setText] = useState(String(assessment.max_score));
  const { data: value = null, error } = parseScore(text, assessment.max_score);
  const scores = fillBlanks(rows, assessment, value);

  function fillColumn() {
    if (value === null) return;
    saveScores(assessment.id, scores);
    onFilled();
  }

  return (
    <>
      <Text tone="muted">{t('grades.fill.explanation')}</Text>
      <ScoreInput
        label={t('grades.entry.score')}
        text={text}
        maxScore={assessment.max_score}
        errorMessage={error?.issues[0]?.message}
        onChange={setText}
        onSubmit={fillColumn}
      />
      <Button
        label={t('grades.fill.submit', { total: Object.keys(scores).length })}
        disabled={value === null}
        onPress={fillColumn}
      />
    </>
  );
}
