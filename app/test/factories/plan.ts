import type { Schemas } from '../../src/services/api/types';
import { buildProfile } from './profile';

const YEAR = { id: 'year-1', name: '1448' };

export const planWriter = buildProfile({ permissions: ['read_plan', 'manage_plan'] });
export const planReader = buildProfile({ role: 'deputy', permissions: ['read_plan'] });

export function buildIndicator(
  overrides: Partial<Schemas['IndicatorDetail']> = {},
): Schemas['IndicatorDetail'] {
  return {
    id: 'indicator-1',
    goal_id: 'goal-1',
    goal_title: 'Raise achievement',
    name: 'Reading mastery',
    source: 'manual',
    direction: 'higher',
    target: 80,
    unit: '%',
    owner: null,
    actual: null,
    progress_percent: null,
    values: [],
    ...overrides,
  };
}

export function buildPlan(
  overrides: Partial<Schemas['PlanProgress']> = {},
): Schemas['PlanProgress'] {
  const goal = { id: 'goal-1', title: 'Raise achievement', progress_percent: null };
  return {
    year: YEAR,
    progress_percent: null,
    copyable_goal_count: 0,
    goals: [{ ...goal, indicators: [buildIndicator()] }],
    ...overrides,
  };
}

/** One domain with one standard and one criterion, rated 2. */
export function buildSelfEvaluation(): Schemas['SelfEvaluation'] {
  const summary = {
    criterion_count: 1,
    rated_count: 1,
    average_rating: 2,
    previous_average_rating: 3,
  };
  const criterion = {
    id: 'criterion-1',
    code: '1.1.1',
    title: 'تُتابَع الخطة',
    english_title: 'The plan is tracked',
    rating: 2,
    previous_rating: 3,
    evidence: '',
    photo_keys: [],
  };
  const standard = { id: 'standard-1', code: '1.1', title: 'التخطيط', english_title: '' };
  const domain = { id: 'domain-1', code: '1', title: 'الإدارة', english_title: 'Leadership' };
  return {
    ...summary,
    year: YEAR,
    previous_year: { id: 'year-0', name: '1447' },
    domains: [
      { ...summary, ...domain, standards: [{ ...summary, ...standard, criteria: [criterion] }] },
    ],
    weakest_criteria: [criterion],
  };
}
