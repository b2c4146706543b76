import type { Schemas } from '../../src/services/api/types';

const NO_COUNTS = { new: 0, changed: 0, moved: 0, missing: 0, unchanged: 0 };

/** A student file with one new student, in a school that has two others. */
export function buildImportPreview(
  overrides: Partial<Schemas['ImportPreview']> = {},
): Schemas['ImportPreview'] {
  return {
    kind: 'students',
    counts: { ...NO_COUNTS, new: 1, missing: 2 },
    changes: [],
    has_changes: true,
    errors: [],
    error_count: 0,
    skipped_row_count: 0,
    unresolved_count: 0,
    new_class_count: 0,
    grades: [{ label: '0725', grade: 7, row_count: 1 }],
    classes: [],
    teachers: [],
    teacher_candidates: [],
    timetable: null,
    ...overrides,
  };
}

export function buildImportResult(): Schemas['ImportResult'] {
  return {
    counts: { ...NO_COUNTS, new: 1 },
    skipped_row_count: 0,
    new_class_count: 0,
    new_teacher_count: 0,
    withdrawn_count: 0,
    invitations: [],
  };
}
