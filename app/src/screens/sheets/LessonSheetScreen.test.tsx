import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profile';
import { buildEntry, buildSheet } from '../../../test/factories/sheets';
import { NOW } from '../../../test/fakes/clock';
import { createErrorResponse, createNetworkFailure, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Schemas } from '../../services/api/types';
import * as entryStudentModule from './EntryStudent';
import { LessonSheetScreen } from './LessonSheetScreen';

const ENTRIES_PATH = '/sheets/{sheet_id}/entries';
const SHEET_SCREEN = <LessonSheetScreen route={{ params: { sheetId: 'sheet-1' } }} />;
const ADMIN_ENTRY = buildEntry('Ahmed', {
  attendance: 'late',
  admin: {
    full_name: 'Saad',
    role: 'deputy',
    origin: 'sheet',
    recorded_at: '2027-01-11T05:37:00Z',
  },
});
const SHEET_WITH_ABSENCE = buildSheet({
  is_recorded: true,
  entries: [buildEntry('Ahmed', { attendance: 'absent' }), buildEntry('Badr'), buildEntry('Turki')],
});

const getMark = (name: string) => screen.getByLabelText(name);

async function renderSheet(sheet: Schemas['Sheet'], options?: Parameters<typeof renderScreen>[1]) {
  mockApi.get(ENTRIES_PATH, sheet);
  const result = await renderScreen(SHEET_SCREEN, options);
  await screen.findByText('Ahmed');
  return result;
}

async function renderSheetOffline(sheet = buildSheet()) {
  const result = await renderSheet(sheet);
  await act(async () => result.adapters.network.setConnected(false));
  return result;
}

afterEach(() => jest.restoreAllMocks());

test('a tap shows the mark and the totals without the network', async () => {
  await renderSheetOffline();

  fireEvent.press(getMark('Ahmed: Absent'));

  expect(getMark('Ahmed: Absent')).toBeChecked();
  expect(screen.getByText('1 absent')).toBeOnTheScreen();
  expect(screen.getByText('Offline. 1 change saved on your phone.')).toBeOnTheScreen();
});

test('a tap and its response re-render only that row', async () => {
  const entryStudent = jest.spyOn(entryStudentModule, 'EntryStudent');
  mockApi.put(ENTRIES_PATH, SHEET_WITH_ABSENCE);
  await renderSheet(buildSheet());
  entryStudent.mockClear();

  fireEvent.press(getMark('Ahmed: Absent'));
  await screen.findByText('All changes saved');

  const renderedNames = entryStudent.mock.calls.map(([{ entry }]) => entry.full_name);
  expect(new Set(renderedNames)).toEqual(new Set(['Ahmed']));
});

test('tapping a selected participation mark clears it', async () => {
  await renderSheetOffline(buildSheet({ entries: [buildEntry('Ahmed', { participation: 1 })] }));

  fireEvent.press(getMark('Ahmed: Took part'));

  expect(getMark('Ahmed: Took part')).not.toBeChecked();
});

test("dates an edit by the server's clock when the phone's is wrong", async () => {
  const requests = mockApi.put(ENTRIES_PATH, SHEET_WITH_ABSENCE);
  await renderSheet(buildSheet(), {
    profile: buildProfile({ server_time: '2027-01-11T05:55:00Z' }),
  });

  fireEvent.press(getMark('Ahmed: Absent'));
  await screen.findByText('All changes saved');

  expect(requests[0]?.body).toEqual({
    edits: [{ student_id: 'ahmed', attendance: 'absent', edited_at: '2027-01-11T05:55:00.000Z' }],
  });
});

test('an admin entry shows its source and is read-only for the teacher', async () => {
  await renderSheet(buildSheet({ entries: [ADMIN_ENTRY] }));

  expect(screen.getByText('Recorded by Deputy, 8:37')).toBeOnTheScreen();
  expect(getMark('Ahmed: Present')).toBeDisabled();
  expect(getMark('Ahmed: Good behaviour')).toBeDisabled();
});

test('administration can change an admin entry', async () => {
  const profile = buildProfile({ role: 'deputy', permissions: ['record_attendance'] });

  await renderSheet(buildSheet({ is_own: false, entries: [ADMIN_ENTRY] }), { profile });

  expect(getMark('Ahmed: Present')).toBeEnabled();
});

test.each([
  ['before the lesson starts', { starts_at: '2027-01-11T06:35:00Z' }],
  ['after the edit window', { editable_until: NOW }],
  ["on another teacher's lesson", { is_own: false }],
])('the sheet is read-only %s', async (_, overrides) => {
  await renderSheet(buildSheet(overrides));

  expect(getMark('Ahmed: Absent')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Submit sheet' })).toBeNull();
});

test('submitting sends the sheet and closes the screen', async () => {
  const requests = mockApi.post('/sheets/{sheet_id}/submit', buildSheet({ state: 'submitted' }));
  const { isClosed } = await renderSheet(buildSheet());

  fireEvent.press(screen.getByRole('button', { name: 'Submit sheet' }));

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ submitted_at: NOW }]));
  expect(isClosed()).toBe(true);
});

test('a queued edit is sent after a restart', async () => {
  const requests = mockApi.put(ENTRIES_PATH, SHEET_WITH_ABSENCE);
  const { adapters } = await renderSheetOffline();
  fireEvent.press(getMark('Ahmed: Absent'));
  screen.unmount();
  adapters.network.setConnected(true);

  await renderScreen(SHEET_SCREEN, { adapters });

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({
    edits: [{ student_id: 'ahmed', attendance: 'absent' }],
  });
});

test('a queued edit is sent after the access token has expired', async () => {
  mockApi.post('/auth/refresh', { access_token: 'access-2', refresh_token: 'refresh-2' });
  const requests = mockApi.put(ENTRIES_PATH, ({ accessToken }) =>
    accessToken === 'access-2' ? SHEET_WITH_ABSENCE : createErrorResponse(401, 'unauthenticated'),
  );
  const { adapters } = await renderSheetOffline();
  fireEvent.press(getMark('Ahmed: Absent'));

  await act(async () => adapters.network.setConnected(true));

  await waitFor(() =>
    expect(requests.map(({ accessToken }) => accessToken)).toEqual(['access-1', 'access-2']),
  );
});

test('a refetch does not hide a queued edit', async () => {
  mockApi.put(ENTRIES_PATH, createErrorResponse(503, 'service_unavailable'));
  const { adapters } = await renderSheetOffline();
  fireEvent.press(getMark('Ahmed: Absent'));
  mockApi.get(ENTRIES_PATH, buildSheet({ entries: [buildEntry('Ahmed'), buildEntry('Yousef')] }));

  await act(async () => adapters.network.setConnected(true));
  await screen.findByText('Yousef');

  expect(getMark('Ahmed: Absent')).toBeChecked();
});

test("a conflict restores administration's mark and tells the teacher", async () => {
  mockApi.put(
    ENTRIES_PATH,
    createErrorResponse(409, 'admin_entry_locked', { student_ids: ['ahmed'] }),
  );
  await renderSheet(buildSheet());
  mockApi.get(ENTRIES_PATH, buildSheet({ entries: [ADMIN_ENTRY] }));

  fireEvent.press(getMark('Ahmed: Absent'));

  expect(await screen.findByText('1 change was not accepted')).toBeOnTheScreen();
  await waitFor(() => expect(getMark('Ahmed: Late')).toBeChecked());
});

test('an unreachable server keeps the edit on the phone', async () => {
  mockApi.put(ENTRIES_PATH, createNetworkFailure);
  await renderSheet(buildSheet());

  fireEvent.press(getMark('Ahmed: Absent'));

  expect(await screen.findByText('Offline. 1 change saved on your phone.')).toBeOnTheScreen();
});
