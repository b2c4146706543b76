// Fails the build when a production bundle is too large or contains development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import accounts from '../accounts.json';
import { APP_DIRECTORY } from './paths';

const MAX_BUNDLE_SIZE_MB = 7;
// Source-map paths are relative to the repository root.
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|app\/test)\/|\.test\.tsx?$|\/react-native-web\//;

function checkBundle(platform: string): string[] {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) return [`${platform}: no Hermes bundle in ${directory}`];

  const bundlePath = path.join(directory, bundleName);
  const bundle = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sizeMb = bundle.length / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);

  return [
    ...(sizeMb > MAX_BUNDLE_SIZE_MB ? [`is larger than ${MAX_BUNDLE_SIZE_MB} MB`] : []),
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `contains ${source}`),
    ...accounts
      .filter(({ email, password }) => bundle.includes(email) || bundle.includes(password))
      .map(({ email }) => `contains the test login ${email}`),
  ].map((problem) => `The ${platform} bundle ${problem}`);
}

const problems = ['android', 'ios'].flatMap(checkBundle);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
