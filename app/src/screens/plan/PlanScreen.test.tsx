import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildIndicator, buildPlan, planReader, planWriter } from '../../../test/factories/plan';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { IndicatorFormScreen } from './IndicatorFormScreen';
import { IndicatorScreen } from './IndicatorScreen';
import { PlanScreen } from './PlanScreen';

async function renderPlan(plan = buildPlan(), profile = planWriter) {
  mockApi.get('/academic-years', []);
  mockApi.get('/plan', plan);
  await renderScreen(<PlanScreen />, { profile });
}

test('an indicator without values says that it is not measured', async () => {
  await renderPlan();

  expect(await screen.findByText('Not measured')).toBeVisible();
});

test('a reader cannot add to the plan', async () => {
  await renderPlan(buildPlan(), planReader);
  await screen.findByText('Raise achievement');

  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test("an empty plan copies last year's goals after a confirmation", async () => {
  const requests = mockApi.post('/plan/copy', undefined);
  await renderPlan(buildPlan({ goals: [], copyable_goal_count: 3 }));

  fireEvent.press(await screen.findByRole('button', { name: 'Copy last year’s goals' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ academic_year_id: 'year-1' }));
});

test('a computed indicator takes no entered value', async () => {
  mockApi.get('/indicators/{indicator_id}', buildIndicator({ source: 'attendance_rate' }));
  const route = { params: { indicatorId: 'indicator-1' } };
  await renderScreen(<IndicatorScreen route={route} />, { profile: planWriter });
  await screen.findByText('Year to date');

  expect(screen.queryByRole('button', { name: 'Record a value' })).toBeNull();
});

test('the target of a computed rate cannot exceed 100', async () => {
  mockApi.get('/colleagues', { items: [], next_offset: null });
  const indicator = buildIndicator({ source: 'covers_filled' });
  await renderScreen(<IndicatorFormScreen route={{ params: { goalId: 'goal-1', indicator } }} />);

  fireEvent.changeText(await screen.findByLabelText('Target (%)'), '١٢٠');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/100/)).toBeVisible();
});
