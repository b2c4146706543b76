import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FakeWebSocket } from '../../test/fakes/FakeWebSocket';
import { mockApi } from '../../test/mockApi';
import { renderWithProviders } from '../../test/render';
import { useLiveUpdates } from './useLiveUpdates';

async function renderFetchCounter() {
  let fetchCount = 0;
  function FetchCounter() {
    useLiveUpdates();
    const { data } = useQuery({
      queryKey: ['dashboard', 'today'],
      queryFn: async () => ++fetchCount,
    });
    return <Text>fetch {data}</Text>;
  }
  await renderWithProviders(<FetchCounter />);
  await screen.findByText('fetch 1');
}

afterEach(() => jest.useRealTimers());

test('sends the token in the first message, not in the address', async () => {
  await renderFetchCounter();
  const socket = FakeWebSocket.getLatest();

  socket.onopen?.();

  expect(socket.url).toBe('ws://api.test/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"access-1"}');
});

test('refetches the queries of an announced topic', async () => {
  await renderFetchCounter();

  act(() => FakeWebSocket.getLatest().receive(['dashboard']));

  expect(await screen.findByText('fetch 2')).toBeOnTheScreen();
});

test('refreshes the token and reconnects when the server rejects it', async () => {
  const refreshRequests = mockApi.post('/auth/refresh', {
    access_token: 'access-2',
    refresh_token: 'refresh-2',
  });
  await renderFetchCounter();

  act(() => FakeWebSocket.getLatest().disconnect(4401));

  await waitFor(() =>
    expect([refreshRequests.length, FakeWebSocket.instances.length]).toEqual([1, 2]),
  );
});

test('polls while the socket is disconnected', async () => {
  await renderFetchCounter();
  act(() => FakeWebSocket.getLatest().receive([]));
  jest.useFakeTimers();
  act(() => FakeWebSocket.getLatest().disconnect(1006));

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('fetch 2')).toBeOnTheScreen();
});
