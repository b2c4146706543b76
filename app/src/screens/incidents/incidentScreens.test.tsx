import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { buildCounsellorProfile, buildIncident } from '../../../test/factories/counselling';
import { buildStudent } from '../../../test/factories/students';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { AddIncidentScreen, EditIncidentScreen } from './IncidentFormScreens';
import { IncidentScreen } from './IncidentScreen';

const detailScreen = <IncidentScreen route={{ params: { incidentId: 'incident-1' } }} />;

test('a catalogue category brings its severity', async () => {
  const requests = mockApi.post('/incidents', buildIncident());
  await renderScreen(<AddIncidentScreen route={{ params: { student: buildStudent() } }} />);

  await pressButton(/^Category/);
  fireEvent.press(await screen.findByText('Skipping a lesson'));
  await pressButton('Save');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({ category: 'skipping', severity: 2, time: '08:40' });
});

test('a free-text category survives an edit', async () => {
  const requests = mockApi.put('/incidents/{incident_id}', undefined);
  const incident = buildIncident({ category: 'Throwing water' });
  await renderScreen(<EditIncidentScreen route={{ params: { incident } }} />);

  await pressButton('Save');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({ category: 'Throwing water', time: '08:30' });
});

test.each([
  [null, 'Open a case', 'OpenCase'],
  ['case-1', 'Add to the case', 'AddCaseNote'],
])('a referral with the open case %s offers "%s"', async (open_case_id, label, expectedRoute) => {
  mockApi.get('/incidents/{incident_id}', buildIncident({ open_case_id }));
  const { onNavigate } = await renderScreen(detailScreen, { profile: buildCounsellorProfile() });

  await pressButton(label);

  const source = { incident_id: 'incident-1' };
  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expect.objectContaining({ source }));
});

test('a teacher has no actions on a handled incident', async () => {
  mockApi.get('/incidents/{incident_id}', buildIncident({ status: 'handled' }));
  await renderScreen(detailScreen);

  await screen.findByText('Bullying');

  expect(screen.queryByRole('button', { name: /Edit|Refer|case/ })).toBeNull();
});
