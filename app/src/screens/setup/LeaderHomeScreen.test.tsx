import { fireEvent, screen } from '@testing-library/react-native';

import { buildDashboard } from '../../../test/factories/dashboard';
import { buildProgress, principal } from '../../../test/factories/setup';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { LeaderHomeScreen } from './LeaderHomeScreen';

const idleDashboard = buildDashboard({ days: [], is_school_day: false });

test("an empty school's Home continues with the first pending step", async () => {
  mockApi.get('/dashboard', idleDashboard);
  mockApi.get('/setup', buildProgress({ period_count: 0, class_count: 0 }));
  const { onNavigate } = await renderScreen(<LeaderHomeScreen />, { profile: principal });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue: Bell times' }));

  expect(onNavigate).toHaveBeenCalledWith('BellSchedules', undefined);
});

test('a leader who may not edit is told who can', async () => {
  mockApi.get('/dashboard', idleDashboard);
  mockApi.get('/setup', buildProgress({ period_count: 0 }));

  await renderScreen(<LeaderHomeScreen />, {
    profile: { ...principal, permissions: ['read_dashboard'] },
  });

  expect(await screen.findByText('For the principal or the deputy in charge')).toBeOnTheScreen();
});

test('the dashboard says when today is outside every term', async () => {
  mockApi.get('/dashboard', idleDashboard);
  mockApi.get('/setup', buildProgress({ is_today_in_term: false }));

  await renderScreen(<LeaderHomeScreen />, { profile: principal });

  expect(await screen.findByText('Today is outside every term')).toBeOnTheScreen();
});

test('a school that records attendance does not request the checklist', async () => {
  mockApi.get('/dashboard', buildDashboard());
  const requests = mockApi.get('/setup', buildProgress());

  await renderScreen(<LeaderHomeScreen />, { profile: principal });

  await screen.findAllByText(/%/);
  expect(requests).toEqual([]);
});
