import type { SheetScan } from '../../src/hooks/useSheetScanner';
import type { Exam, ExamStudent } from '../../src/services/exams/scoring';

export function buildExamStudent(overrides: Partial<ExamStudent> = {}): ExamStudent {
  return {
    id: 'hassan',
    full_name: 'Hassan Zahrani',
    is_enrolled: true,
    seat_number: 1,
    gradebook_score: null,
    result: null,
    ...overrides,
  };
}

/** Three questions out of 6, with the key A, B, C. */
export function buildExam(overrides: Partial<Exam> = {}): Exam {
  return {
    id: 'exam-1',
    assessment_id: 'assessment-1',
    title: 'Fractions quiz',
    school_class: { id: 'class-1', grade: 8, section: 'ب' },
    subject: 'Mathematics',
    date: '2027-01-11',
    max_score: 6,
    is_printed: true,
    can_edit: true,
    exam_number: 41,
    revision: 1,
    is_key_only: false,
    pdf_key: null,
    questions: ['First', 'Second', 'Third'].map((text, correct) => ({
      id: text,
      text,
      options: ['1', '2', '3', '4'],
      correct,
    })),
    students: [
      buildExamStudent(),
      buildExamStudent({ id: 'badr', full_name: 'Badr Mutairi', seat_number: 2 }),
    ],
    ...overrides,
  };
}

/** Hassan's sheet, with two correct answers. */
export function buildScan(overrides: Partial<SheetScan> = {}): SheetScan {
  return {
    id: 'scan-1',
    photoUri: 'file:///sheet.jpg',
    rejection: null,
    examNumber: 41,
    seatNumber: 1,
    answers: [0, 1, 3],
    flags: [],
    corners: [],
    ...overrides,
  };
}
