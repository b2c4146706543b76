import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { buildProfile } from '../../../test/factories/profile';
import { createFakeAdapters } from '../../../test/fakes/adapters';
import { createErrorResponse, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { GatePermit } from '../../hooks/gate';
import { GateScanScreen } from './GateScanScreen';

const TOKEN = 'a'.repeat(32);
const VALID: GatePermit = {
  id: 'permit-1',
  full_name: 'Majed Ghamdi',
  school_class: { id: 'class-1', grade: 9, section: 'A' },
  photo_key: null,
  verdict: 'valid',
  valid_from: '2027-01-11T05:30:00Z',
  valid_until: '2027-01-11T06:30:00Z',
  collector: 'Father',
  issuer_role: 'deputy',
  issued_at: '2027-01-11T05:20:00Z',
  used_at: null,
};
const USED: GatePermit = { ...VALID, verdict: 'used', used_at: '2027-01-11T05:31:00Z' };

function renderGate(adapters = createFakeAdapters()) {
  const profile = buildProfile({ permissions: ['scan_gate'], assignment_kinds: ['gate'] });
  return renderScreen(<GateScanScreen />, { profile, adapters });
}

async function scanCode(code = TOKEN) {
  fireEvent(await screen.findByTestId('camera-preview'), 'codeScanned', code);
}

test('a repeated camera callback sends one request', async () => {
  const requests = mockApi.get('/exit/{token}', USED);
  await renderGate();
  const { onCodeScanned } = (await screen.findByTestId('camera-preview')).props;

  act(() => [TOKEN, TOKEN, TOKEN].forEach((code) => onCodeScanned(code)));
  await screen.findByText('Already exited at 8:31');
  await scanCode();

  expect(screen.getByText('Already exited at 8:31')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test('another code does not replace a permit that awaits confirmation', async () => {
  mockApi.get('/exit/{token}', VALID);
  await renderGate();
  await scanCode();
  await screen.findByText('Permit valid');

  await scanCode('b'.repeat(32));

  expect(screen.getByText('Permit valid')).toBeOnTheScreen();
});

test.each([
  ['expired', 'Permit expired'],
  ['not_yet_valid', 'Not valid yet'],
  ['revoked', 'Permit revoked'],
] as const)('the verdict %s is a refusal', async (verdict, title) => {
  mockApi.get('/exit/{token}', { ...VALID, verdict });
  const { adapters } = await renderGate();

  await scanCode();

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record the exit' })).toBeNull();
  expect(adapters.haptics.error).toHaveBeenCalledTimes(1);
});

test('a code that is not a token is refused without a request', async () => {
  const requests = mockApi.get('/exit/{token}', VALID);
  await renderGate();

  await scanCode('https://example.test/menu');

  expect(await screen.findByText('Not recognised')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

test('a retry after a failure sends the same idempotency key', async () => {
  const replies = [createErrorResponse(503, 'service_unavailable'), USED];
  mockApi.get('/exit/{token}', VALID);
  const requests = mockApi.post('/exit/{token}/use', () => replies.shift()!);
  await renderGate();
  await scanCode();
  await pressButton('Record the exit');
  await screen.findByText(/service is busy/);

  await pressButton('Record the exit');

  await screen.findByText('Exit recorded');
  expect(requests[1]?.body).toEqual(requests[0]?.body);
});

test('a permit that another gate used meanwhile is refused', async () => {
  mockApi.get('/exit/{token}', VALID);
  const refusal = createErrorResponse(409, 'permit_already_used', { used_at: USED.used_at });
  mockApi.post('/exit/{token}/use', refusal);
  await renderGate();
  await scanCode();

  await pressButton('Record the exit');

  expect(await screen.findByText('Already exited at 8:31')).toBeOnTheScreen();
});

test('an offline scan is refused with a message', async () => {
  const requests = mockApi.get('/exit/{token}', VALID);
  const { adapters } = await renderGate();
  await screen.findByTestId('camera-preview');
  act(() => adapters.network.setConnected(false));

  await scanCode();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(adapters.haptics.error).toHaveBeenCalledTimes(1);
  expect(requests).toHaveLength(0);
});

test('the torch button turns the torch on', async () => {
  await renderGate();

  await pressButton('Turn the torch on');

  expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
});

test('a denied camera offers the settings', async () => {
  const adapters = createFakeAdapters();
  adapters.camera.getPermission.mockResolvedValue({ granted: false, canAskAgain: false });
  await renderGate(adapters);
  adapters.camera.openSettings.mockImplementation(async () => {
    adapters.camera.getPermission.mockResolvedValue({ granted: true, canAskAgain: true });
  });

  await pressButton('Open settings');

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});
