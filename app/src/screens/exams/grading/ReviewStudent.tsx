import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SelectSheet } from '../../../components';
import type { SheetScan } from '../../../hooks/useSheetScanner';
import type { Answers, Exam, ExamStudent } from '../../../services/exams/scoring';
import { useFormat } from '../../../utils';
import { ScoreCard } from './ScoreCard';

interface ReviewStudentProps {
  exam: Exam;
  scan: SheetScan;
  answers: Answers;
  student?: ExamStudent;
  onChange: (studentId: string) => void;
}

/** The sheet's student and score. The student can be changed, since sheets get swapped. */
export function ReviewStudent({ exam, scan, answers, student, onChange }: ReviewStudentProps) {
  const { t } = useTranslation();
  const { formatNumber, formatShortClass } = useFormat();
  const [isChoosing, setIsChoosing] = useState(!student);
  const className = formatShortClass(exam.school_class);
  const source = student?.seat_number === scan.seatNumber ? 'readFromSheet' : 'chosen';

  function describeStoredScore({ gradebook_score, result }: ExamStudent) {
    if (result?.scan_id === scan.id) return undefined;
    const score = gradebook_score ?? result?.score;
    if (score === 'absent') return t('exams.review.markedAbsent');
    if (score === undefined) return undefined;
    return t('exams.review.alreadyGraded', { score: formatNumber(score) });
  }

  const warning = student && describeStoredScore(student);
  const options = [...exam.students]
    .sort((first, second) => Number(first.result !== null) - Number(second.result !== null))
    .map(({ id, full_name, result }) => ({
      value: id,
      label: full_name,
      description: result ? t('exams.status.graded') : undefined,
    }));

  return (
    <>
      <ScoreCard
        exam={exam}
        answers={answers}
        title={student?.full_name ?? t('exams.review.chooseStudent')}
        subtitle={t(`exams.review.${student ? source : 'unnamedSheet'}`, { className })}
        onPress={() => setIsChoosing(true)}
      />
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <SelectSheet
        isOpen={isChoosing}
        title={t('exams.review.chooseStudent')}
        options={options}
        value={student?.id}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
