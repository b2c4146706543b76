import type { Schemas } from '../../src/services/api/types';

export function buildCourse(overrides: Partial<Schemas['Course']> = {}): Schemas['Course'] {
  const school_class = { id: 'class-1', grade: 7, section: 'أ' };
  return { school_class, subject: 'Maths', can_edit: true, ...overrides };
}

export function buildAssessment(
  overrides: Partial<Schemas['GradebookAssessment']> = {},
): Schemas['GradebookAssessment'] {
  return {
    id: 'quiz-1',
    class_id: 'class-1',
    subject: 'Maths',
    kind: 'quiz',
    title: 'Quiz',
    max_score: 10,
    date: '2027-01-10',
    due_on: null,
    scores: {},
    ...overrides,
  };
}

export function buildHomework(overrides: Partial<Schemas['GradebookAssessment']> = {}) {
  return buildAssessment({
    id: 'homework-1',
    kind: 'homework',
    title: 'Page 48',
    max_score: null,
    due_on: '2027-01-12',
    ...overrides,
  });
}

/** The students are Ahmed, Badr and Turki, whose ids are their names in lower case. */
export function buildGradebook(
  ...assessments: Schemas['GradebookAssessment'][]
): Schemas['Gradebook'] {
  return {
    term: null,
    assessments,
    students: ['Ahmed', 'Badr', 'Turki'].map((full_name) => ({
      id: full_name.toLowerCase(),
      full_name,
      left_on: null,
    })),
  };
}
