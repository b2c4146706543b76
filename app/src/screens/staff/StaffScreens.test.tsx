import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { buildProfile } from '../../../test/factories/profile';
import { buildIssuedCode, buildStaffAccount, PRINCIPAL } from '../../../test/factories/staff';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Schemas } from '../../services/api/types';
import { StaffDetailScreen } from './StaffDetailScreen';
import { StaffFormScreen } from './StaffFormScreen';
import { StaffListScreen } from './StaffListScreen';

const SCHOOL_CLASS = { id: 'class-1', grade: 7, section: 'أ' };

function renderDetail(account: Schemas['StaffAccount']) {
  mockApi.get('/staff/{staff_id}', account);
  return renderScreen(<StaffDetailScreen route={{ params: { staffId: account.id } }} />, {
    profile: PRINCIPAL,
  });
}

async function resetPassword(code: string | null) {
  mockApi.post('/staff/{staff_id}/reset-password', buildIssuedCode(code));
  const rendered = await renderDetail(buildStaffAccount());
  await pressButton(/Reset password/);
  await pressButton('Confirm');
  return rendered;
}

test('the status filter narrows the list', async () => {
  const pending = buildStaffAccount({ id: 'staff-3', full_name: 'Fahad', status: 'pending' });
  mockApi.get('/staff', { items: [buildStaffAccount(), pending], next_offset: null });
  await renderScreen(<StaffListScreen />, { profile: PRINCIPAL });

  fireEvent.press(await screen.findByRole('radio', { name: 'Not activated (1)' }));

  expect(screen.getByText('Fahad')).toBeOnTheScreen();
  expect(screen.queryByText('Saad Harbi')).toBeNull();
});

test('a reset code is shared with its activation link', async () => {
  const { adapters } = await resetPassword('K7QD-7MW4-9XRT');

  await pressButton('Share');

  const link = 'dawam://activate?email=saad%40school.test&code=K7QD-7MW4-9XRT';
  await waitFor(() =>
    expect(adapters.links.share).toHaveBeenCalledWith(expect.stringContaining(link)),
  );
});

test("a counsellor's reset offers no code to share", async () => {
  await resetPassword(null);

  expect(await screen.findByText('A counsellor’s code is private')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('an account that the user cannot manage has no actions', async () => {
  await renderDetail(buildStaffAccount({ can_manage: false }));

  await screen.findByText('Saad Harbi');

  expect(screen.queryByRole('button', { name: /Edit|Reset|Disable/ })).toBeNull();
});

test("a disabled teacher's lessons open reassignment", async () => {
  const lessons = [{ weekday: 1, period_index: 3, school_class: SCHOOL_CLASS, subject: 'Maths' }];
  const { onNavigate } = await renderDetail(buildStaffAccount({ status: 'disabled', lessons }));

  await pressButton('Reassign lessons');

  expect(onNavigate).toHaveBeenCalledWith('ReassignLessons', { teacherId: 'staff-2' });
});

test('saving sends every assignment except timetabled ones', async () => {
  const teach = { kind: 'teach', school_class: SCHOOL_CLASS } as const;
  const account = buildStaffAccount({
    assignments: [
      { ...teach, subject: 'Maths', is_timetabled: true },
      { ...teach, subject: 'Art', is_timetabled: false },
    ],
  });
  const requests = mockApi.put('/staff/{staff_id}', { id: account.id, issued_code: null });
  await renderScreen(<StaffFormScreen route={{ params: { account } }} />, { profile: PRINCIPAL });

  fireEvent(screen.getByLabelText('Gate duty'), 'valueChange', true);
  await pressButton('Save');

  const assignments = [
    { kind: 'gate' },
    { kind: 'teach', scope_class_id: 'class-1', subject: 'Art' },
  ];
  await waitFor(() => expect(requests).toMatchObject([{ body: { assignments } }]));
});

test('an exemption needs a reason', async () => {
  const route = { params: { account: buildStaffAccount() } };
  await renderScreen(<StaffFormScreen route={route} />, { profile: PRINCIPAL });

  fireEvent(screen.getByLabelText('Exempt from cover'), 'valueChange', true);
  await pressButton('Save');

  expect(await screen.findByText('Check the fields marked in red')).toBeOnTheScreen();
});

test('a deputy is offered neither roles nor affairs assignments', async () => {
  const profile = buildProfile({ role: 'deputy', permissions: ['read_staff', 'manage_staff'] });

  await renderScreen(<StaffFormScreen route={{ params: undefined }} />, { profile });

  expect(screen.getByLabelText('Gate duty')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Role|Student affairs|Staff affairs)$/)).toBeNull();
});
