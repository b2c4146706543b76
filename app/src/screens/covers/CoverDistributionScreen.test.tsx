import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import {
  buildCover,
  buildCoverPlan,
  buildProposal,
  buildTeacherLoad,
} from '../../../test/factories/covers';
import { buildProfile } from '../../../test/factories/profile';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { PlannedCover } from '../../hooks/covers';
import type { Permission } from '../../hooks/profile';
import { CoverDistributionScreen } from './CoverDistributionScreen';

const proposedCover = buildCover(4, { proposal: buildProposal('Faisal') });

function renderPlan(
  covers: PlannedCover[],
  permissions: Permission[] = ['read_covers', 'manage_covers'],
) {
  mockApi.get('/covers', buildCoverPlan(covers));
  const profile = buildProfile({ role: 'deputy', permissions });
  return renderScreen(<CoverDistributionScreen route={{ params: undefined }} />, { profile });
}

test('a proposal gives its reason', async () => {
  await renderPlan([proposedCover]);

  expect(await screen.findByText('Fewest covers: 2 this term, 0 this week')).toBeVisible();
});

test('a lesson with nobody eligible counts the exclusions', async () => {
  const exclusions = [
    { reason: 'teaching', count: 35 },
    { reason: 'at_limit', count: 19 },
  ] as const;

  await renderPlan([
    buildCover(6, { proposal: buildProposal(null, { exclusions: [...exclusions] }) }),
  ]);

  expect(await screen.findByText('35 teaching, 19 at the limit')).toBeVisible();
});

test('confirmation sends only the covers that change', async () => {
  const requests = mockApi.post('/covers/confirm', undefined);
  await renderPlan([proposedCover, buildCover(6, { proposal: buildProposal(null) })]);

  await pressButton('Confirm and notify 1 teacher');

  await screen.findByText('Covers confirmed');
  expect(requests[0]?.body).toEqual({
    date: '2027-01-11',
    choices: [
      { cover_id: 'cover-4', state: 'assigned', teacher_id: 'faisal', previous_teacher_id: null },
    ],
  });
});

test('a reassignment notifies the old teacher and the new one', async () => {
  const teacher = { id: 'omar', full_name: 'Omar' };
  const proposal = buildProposal('Faisal', { is_manual: true });

  await renderPlan([buildCover(4, { state: 'assigned', teacher, proposal })]);

  expect(
    await screen.findByRole('button', { name: 'Confirm and notify 2 teachers' }),
  ).toBeVisible();
});

test('choosing another teacher asks for a proposal around that choice', async () => {
  mockApi.post('/covers/{cover_id}/candidates', [
    { teacher: buildTeacherLoad('Omar'), exclusion: null },
  ]);
  const proposal = buildProposal('Omar', { is_manual: true });
  const requests = mockApi.post('/covers/propose', buildCoverPlan([buildCover(4, { proposal })]));
  await renderPlan([proposedCover]);

  await pressButton('Change: Period 4, Grade 8 B');
  fireEvent.press(await screen.findByRole('radio', { name: /Omar/ }));

  await screen.findByText(/^Your choice/);
  expect(requests[0]?.body).toMatchObject({
    choices: [{ cover_id: 'cover-4', teacher_id: 'omar' }],
  });
});

test('an excluded teacher shows the reason and cannot be chosen', async () => {
  mockApi.post('/covers/{cover_id}/candidates', [
    { teacher: buildTeacherLoad('Omar'), exclusion: 'at_limit' },
  ]);
  await renderPlan([proposedCover]);

  await pressButton('Change: Period 4, Grade 8 B');

  expect(await screen.findByText('At the limit')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a refused confirmation names the teacher', async () => {
  mockApi.post(
    '/covers/confirm',
    createErrorResponse(409, 'cover_teacher_unavailable', { teacher_name: 'Faisal' }),
  );
  await renderPlan([proposedCover]);

  await pressButton('Confirm and notify 1 teacher');

  expect(await screen.findByText(/Faisal is no longer available/)).toBeVisible();
});

test('an absence is cancelled from the shown date, after a question', async () => {
  const requests = mockApi.delete('/teacher-absences/{absence_id}', undefined);
  await renderPlan([proposedCover]);

  await pressButton('Cancel the absence of Saad Harbi');
  await pressButton('Cancel absence');

  await screen.findByText('Absence cancelled');
  expect(requests).toMatchObject([
    { path: { absence_id: 'absence-1' }, query: { from: '2027-01-11' } },
  ]);
});

test('a leader who does not manage covers gets no controls', async () => {
  await renderPlan([buildCover(4)], ['read_covers']);

  await screen.findByText('Not assigned yet');
  expect(screen.queryByRole('button', { name: /Change|Mark absence|Cancel|Confirm/ })).toBeNull();
});

test('the printed list leaves out an unconfirmed teacher', async () => {
  const confirmed = buildCover(5, {
    state: 'assigned',
    teacher: { id: 'omar', full_name: 'Omar' },
  });
  const { adapters } = await renderPlan([proposedCover, confirmed]);

  await pressButton('Print or save');
  await pressButton('Print');

  await waitFor(() => expect(adapters.printer.print.mock.lastCall?.[0].html).toContain('Omar'));
  expect(adapters.printer.print.mock.lastCall?.[0].html).not.toContain('Faisal');
});
