import { execFileSync } from 'node:child_process';

import arabic from './locales/ar.json';
import english from './locales/en.json';

interface ManifestElement {
  $: Record<string, string>;
}

let manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] };
let infoPlist: Record<string, unknown>;

// Introspection runs every config plugin, as a native build does.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
  });
  const { modResults } = JSON.parse(output)._internal;
  manifest = modResults.android.manifest.manifest;
  infoPlist = modResults.ios.infoPlist;
});

test('Android requests only the permissions in use', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0]?.$['android:allowBackup']).toBe('false');
});

test('Android supports right-to-left layout', () => {
  expect(manifest.application[0]?.$['android:supportsRtl']).toBe('true');
});

test('iOS refuses plain HTTP outside the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
});

test.each([
  ['Arabic', arabic],
  ['English', english],
])('every iOS permission prompt has %s text', (_language, locale) => {
  const listPrompts = (values: object) =>
    Object.keys(values).filter((key) => key.endsWith('UsageDescription'));

  expect(listPrompts(locale.ios).sort()).toEqual(listPrompts(infoPlist).sort());
});
