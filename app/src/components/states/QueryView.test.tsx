import { act, fireEvent, screen } from '@testing-library/react-native';

import { QueryView, Text, type QueryState } from '..';
import { renderComponent } from '../../../test/renderComponent';

function renderQuery(state: Partial<QueryState<string[]>>, options = {}) {
  const query = { data: undefined, error: null, refetch: jest.fn(), ...state };
  renderComponent(
    <QueryView query={query} empty={{ title: 'No names' }}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryView>,
    options,
  );
  return query;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('loading offers a retry only after 15 seconds', () => {
  renderQuery({});

  act(() => jest.advanceTimersByTime(14_999));
  expect(screen.queryByRole('button', { name: 'إعادة المحاولة' })).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByRole('button', { name: 'إعادة المحاولة' })).toBeOnTheScreen();
});

test('an empty array shows the empty state', () => {
  renderQuery({ data: [] });

  expect(screen.getByText('No names')).toBeOnTheScreen();
});

test('an error can be retried', () => {
  const query = renderQuery({ error: { code: 'internal_error', status: 500 } });

  fireEvent.press(screen.getByRole('button', { name: 'إعادة المحاولة' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('a failed refresh keeps the cached data', () => {
  renderQuery({ data: ['Sara'], error: { code: 'internal_error', status: 500 } });

  expect(screen.getByText('Sara')).toBeOnTheScreen();
  expect(screen.getByText(/تعذّر التحديث/)).toBeOnTheScreen();
});

test('offline, cached data shows under a banner', () => {
  renderQuery({ data: ['Sara'] }, { isOnline: false });

  expect(screen.getByText('Sara')).toBeOnTheScreen();
  expect(screen.getByText(/لا يوجد اتصال/)).toBeOnTheScreen();
});

test('offline without cached data explains itself instead of loading', () => {
  renderQuery({}, { isOnline: false });

  expect(screen.getByRole('heading', { name: 'لا يوجد اتصال' })).toBeOnTheScreen();
});

test('a refusal hides cached data', () => {
  renderQuery({ data: ['Sara'], error: { code: 'forbidden', status: 403 } });

  expect(screen.getByText('غير مصرّح لك')).toBeOnTheScreen();
  expect(screen.queryByText('Sara')).toBeNull();
});
