import type { ScoreEdit, ScoreValue } from '../../store/scoreEdits';
import type { Schemas } from '../api/types';

export type Assessment = Schemas['AssessmentSummary'];

/** One student, with their scores by assessment id. */
export type GridRow = Schemas['GradebookStudent'] & { scores: Record<string, ScoreValue> };

export interface Grid {
  term: Schemas['Gradebook']['term'];
  /** Latest first. */
  assessments: Assessment[];
  rows: GridRow[];
}

/** Moves the scores from the columns to the rows, so that a changed score changes only its row. */
export function buildGrid({ term, assessments, students }: Schemas['Gradebook']): Grid {
  return {
    term,
    assessments: assessments.map(({ scores: _scores, ...assessment }) => assessment).reverse(),
    rows: students.map((student) => ({
      ...student,
      scores: Object.fromEntries(
        assessments.map(({ id, scores }) => [id, scores[student.id] ?? null]),
      ),
    })),
  };
}

export function applyEdits(row: GridRow, edits: ScoreEdit[]): GridRow {
  const scores = { ...row.scores };
  for (const { assessmentId, studentId, value } of edits) {
    if (studentId === row.id) scores[assessmentId] = value;
  }
  return { ...row, scores };
}

export function getScore(row: GridRow, assessment: Assessment): ScoreValue {
  return row.scores[assessment.id] ?? null;
}

/** False for a student who had left the class by the assessment's date and has no score on it. */
export function canHaveScore(row: GridRow, assessment: Assessment): boolean {
  return !row.left_on || row.left_on >= assessment.date || getScore(row, assessment) !== null;
}

/** Homework that is done earns its maximum. An absence earns nothing; a blank does not count. */
export function calculateTotal(row: GridRow, assessments: Assessment[]) {
  const total = { earned: 0, possible: 0 };
  for (const assessment of assessments) {
    const score = getScore(row, assessment);
    if (score === null || assessment.max_score === null) continue;
    total.possible += assessment.max_score;
    if (typeof score === 'number') total.earned += score;
    if (score === true) total.earned += assessment.max_score;
  }
  return total;
}

function calculateMean(values: number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

/** The mean percentage of the students who are still in the class and have a score. */
export function calculateClassPercent(rows: GridRow[], assessments: Assessment[]): number | null {
  return calculateMean(
    rows
      .filter((row) => !row.left_on)
      .map((row) => calculateTotal(row, assessments))
      .filter(({ possible }) => possible > 0)
      .map(({ earned, possible }) => (earned / possible) * 100),
  );
}

/** `average` and `highest` leave out absent students. */
export function summarizeColumn(rows: GridRow[], assessment: Assessment) {
  const scores = rows
    .filter((row) => canHaveScore(row, assessment))
    .map((row) => getScore(row, assessment));
  const points = scores.filter((score) => typeof score === 'number');
  return {
    studentCount: scores.length,
    enteredCount: scores.filter((score) => score !== null).length,
    doneCount: scores.filter((score) => score === true).length,
    notDoneCount: scores.filter((score) => score === false).length,
    average: calculateMean(points),
    highest: points.length > 0 ? Math.max(...points) : null,
  };
}

/** Returns `value` for each student of the class whose score is blank, by student id. */
export function fillBlanks(rows: GridRow[], assessment: Assessment, value: ScoreValue) {
  const blankRows = rows.filter((row) => !row.left_on && getScore(row, assessment) === null);
  return Object.fromEntries(blankRows.map(({ id }) => [id, value]));
}
