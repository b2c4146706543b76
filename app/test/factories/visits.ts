import type { Visit } from '../../src/hooks/visits';

const ITEMS = [
  { id: 'opening', title: 'التمهيد', english_title: 'Opening' },
  { id: 'closure', title: 'الغلق', english_title: '' },
];

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    state: 'scheduled',
    date: '2027-01-11',
    period_index: 3,
    school_class: { id: 'class-1', grade: 7, section: 'أ' },
    subject: 'Maths',
    teacher: { id: 'saad', full_name: 'Saad Harbi' },
    visitor: { id: 'salman', full_name: 'Salman Qarni' },
    rubric: [{ id: 'delivery', title: 'التنفيذ', english_title: 'Delivery', items: ITEMS }],
    ratings: {},
    average_rating: null,
    section_averages: { delivery: null },
    strengths: '',
    recommendations: '',
    is_lesson_unavailable: false,
    ...overrides,
  };
}
