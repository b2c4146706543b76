// `npm run screenshots -- [PATTERN] [--width 320] [--height 1600] [--text-scale 1.3] [--workers 2]`
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { ACCESSIBILITY_REPORT_PATH, ROOT_DIRECTORY } from './paths';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string' },
    height: { type: 'string' },
    'text-scale': { type: 'string' },
    workers: { type: 'string', default: '1' },
  },
});

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config=e2e',
    '--project=screens',
    `--workers=${values.workers}`,
    `--grep=${positionals.join('|') || '.'}`,
  ],
  {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      VIEWPORT_WIDTH: values.width,
      VIEWPORT_HEIGHT: values.height,
      TEXT_SCALE: values['text-scale'],
    },
  },
);
process.exitCode = status ?? 1;

// Playwright empties test-results/ at the start of a run.
if (existsSync(ACCESSIBILITY_REPORT_PATH)) {
  console.error(`Accessibility violations:\n${readFileSync(ACCESSIBILITY_REPORT_PATH, 'utf8')}`);
  process.exitCode = 1;
}
