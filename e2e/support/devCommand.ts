import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/paths';

export function generateDatabaseName(): string {
  return `dawam_e2e_${randomBytes(4).toString('hex')}`;
}

/** Runs `python -m dev COMMAND` on the database `databaseName` and returns its output. */
export async function runDevCommand(databaseName: string, command: string, ...args: string[]) {
  const pythonArgs = ['-m', 'dev', command, '--name', databaseName, ...args];
  const { stdout } = await promisify(execFile)(PYTHON_PATH, pythonArgs, { cwd: SERVER_DIRECTORY });
  return stdout;
}
