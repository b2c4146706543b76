import path from 'node:path';

import { MAX_QUESTION_COUNT } from '../../app/src/services/omr';

export function parseQuestionCount(text: string | undefined): number {
  const count = Number(text);
  if (!Number.isInteger(count) || count < 1 || count > MAX_QUESTION_COUNT) {
    throw new Error(`--questions must be an integer from 1 to ${MAX_QUESTION_COUNT}, got ${text}`);
  }
  return count;
}

/** npm runs a script in the package's root; a relative path refers to where npm was called. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
