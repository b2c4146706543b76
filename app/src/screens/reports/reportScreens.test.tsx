import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { buildDaySummary } from '../../../test/factories/dashboard';
import { buildProfile } from '../../../test/factories/profile';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Schemas } from '../../services/api/types';
import { AttendanceReportScreen } from './AttendanceReportScreens';
import { ReportsScreen } from './ReportsScreen';

const totals = {
  present_count: 3,
  absent_count: 1,
  late_count: 0,
  excused_count: 0,
  attendance_percent: 75,
};
const school_class = { id: 'class-1', grade: 7, section: 'أ' };
const student = { student_id: 'student-1', full_name: '<b>Ali</b>', student_no: '007' };
const finishedStatus: Schemas['AttendanceReportStatus'] = {
  job_id: null,
  state: 'done',
  progress: 1,
  report: {
    totals,
    days: [buildDaySummary()],
    classes: [{ ...totals, school_class }],
    students: [{ ...totals, ...student, school_class, unexcused_day_count: 1 }],
  },
};
const pendingStatus = { job_id: 'job-1', state: 'pending', progress: 0.4, report: null } as const;

test('the hub lists only the reports that the user may read', async () => {
  await renderScreen(<ReportsScreen />, {
    profile: buildProfile({ permissions: ['read_sheets'] }),
  });

  expect(screen.getByRole('button', { name: 'Daily absence' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Class grades' })).toBeNull();
});

test("shows a job's progress and then its report", async () => {
  mockApi.post('/reports/attendance', pendingStatus);
  mockApi.get('/reports/attendance/{job_id}', finishedStatus);
  await renderScreen(<AttendanceReportScreen />);

  expect(await screen.findByText(/40%/)).toBeOnTheScreen();
  expect(await screen.findByText('By student', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('offers a retry when the job fails', async () => {
  mockApi.post('/reports/attendance', { ...pendingStatus, state: 'failed' });
  await renderScreen(<AttendanceReportScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('prints only the chosen tables', async () => {
  mockApi.post('/reports/attendance', finishedStatus);
  const { adapters } = await renderScreen(<AttendanceReportScreen />);

  await pressButton('Print or save');
  fireEvent(screen.getByLabelText('By day'), 'valueChange', false);
  await pressButton('Print');

  await waitFor(() => expect(adapters.printer.print).toHaveBeenCalled());
  const page = jest.mocked(adapters.printer.print).mock.calls[0]?.[0].html;
  expect(page).toContain('By class');
  expect(page).not.toContain('By day');
});

test('exports numbers as numbers and identifiers as text', async () => {
  mockApi.post('/reports/attendance', finishedStatus);
  const requests = mockApi.post('/reports/workbook', new Response('xlsx'));
  const { adapters } = await renderScreen(<AttendanceReportScreen />);

  await pressButton('Excel');

  await waitFor(() => expect(adapters.printer.shareFile).toHaveBeenCalled());
  const expected = [['<b>Ali</b>', 'Grade 7 A', 75, 1, 0, 0, 3, 1, '007']];
  expect(requests[0]?.body).toHaveProperty('tables.2.rows', expected);
});
