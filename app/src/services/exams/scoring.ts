import type { Schemas } from '../api/types';

export type Exam = Schemas['ExamDetail'];
export type ExamStudent = Schemas['ExamStudent'];
/** An option index per question; null is unanswered. */
export type Answers = (number | null)[];

/** The score that the server will compute for `answers`. */
export function calculateScore({ questions, max_score }: Exam, answers: Answers): number {
  const correctCount = questions.filter(({ correct }, index) => answers[index] === correct).length;
  return Math.round((Math.round(max_score * 100) * correctCount) / questions.length) / 100;
}

export function countGraded({ students }: Exam) {
  return { graded: students.filter(({ result }) => result).length, total: students.length };
}
