import { useCallback, useState } from 'react';

import type { Answers } from '../../../services/exams/scoring';
import type { AnswerFlag } from '../../../services/omr';

/** A sheet's answers under review. A tap settles a flag; a tap on a settled answer clears it. */
export function useAnswerEdits(initialAnswers: Answers, initialFlags: AnswerFlag[]) {
  const [sheet, setSheet] = useState({ answers: initialAnswers, flags: initialFlags });

  const selectOption = useCallback((questionIndex: number, optionIndex: number) => {
    setSheet(({ answers, flags }) => {
      const isFlagged = flags.some(({ index }) => index === questionIndex);
      const answer = !isFlagged && answers[questionIndex] === optionIndex ? null : optionIndex;
      return {
        answers: answers.map((other, index) => (index === questionIndex ? answer : other)),
        flags: flags.filter(({ index }) => index !== questionIndex),
      };
    });
  }, []);

  const isEdited = sheet.answers.some((answer, index) => answer !== initialAnswers[index]);
  return { ...sheet, isEdited, selectOption };
}
