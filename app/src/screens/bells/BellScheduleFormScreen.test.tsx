import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { BellScheduleFormScreen } from './BellScheduleFormScreen';

const schedule = {
  name: 'Regular',
  starts_on: null,
  ends_on: null,
  periods: [
    { start_time: '07:00:00', end_time: '07:45:00' },
    { start_time: '07:45:00', end_time: '08:30:00' },
  ],
  short_days: [{ weekday: 4, period_count: 1 }],
};

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('saves the periods recalculated from a new length', async () => {
  const requests = mockApi.put('/bell-schedules/{schedule_id}', undefined);
  await renderScreen(<BellScheduleFormScreen route={{ params: { schedule } }} />);

  fireEvent.changeText(screen.getByLabelText('Period (min)'), '٤٠');
  pressSave();

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toEqual({
    ...schedule,
    periods: [
      { start_time: '07:00', end_time: '07:40' },
      { start_time: '07:40', end_time: '08:20' },
    ],
  });
});

test('marks a period that overlaps the previous one', async () => {
  await renderScreen(<BellScheduleFormScreen route={{ params: { schedule } }} />);

  fireEvent.press(screen.getByRole('button', { name: '2nd starts: 7:45' }));
  fireEvent.changeText(screen.getByTestId('date-picker'), '07:30');
  pressSave();

  expect(await screen.findByText('Overlaps the previous period')).toBeOnTheScreen();
});
