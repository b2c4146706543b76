import { existsSync } from 'node:fs';

import { PYTHON_PATH } from './paths';
import { isListening } from './ports';

const SERVICES = [
  { name: 'PostgreSQL', variable: 'POSTGRES_URL', defaultPort: 5432 },
  { name: 'Redis', variable: 'REDIS_URL', defaultPort: 6379 },
];

/** Throws a one-line error naming the fix when the server cannot run on this machine. */
export async function checkPrerequisites(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('The Python environment is missing: run `poetry -C server install`.');
  }
  for (const { name, variable, defaultPort } of SERVICES) {
    const address = process.env[variable] ?? `tcp://localhost:${defaultPort}`;
    // A Unix-socket address has no host to probe; the server reports its own connection error.
    if (!URL.canParse(address) || !new URL(address).hostname) continue;
    const url = new URL(address);
    const port = Number(url.port || defaultPort);
    if (!(await isListening(url.hostname.replace(/^\[|\]$/g, ''), port))) {
      throw new Error(
        `${name} is not running at ${url.hostname}:${port}: start it or set ${variable}.`,
      );
    }
  }
}
