import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Schemas } from '../../app/src/services/api/types';
import type { Tokens } from '../../app/src/store/session';
import { generateMfaCode, getAccount, type AccountKey } from '../../dev/accounts';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/paths';
import { findFreePort, isListening } from '../../dev/scripts/ports';
import { generateDatabaseName, runDevCommand } from './devCommand';

/** The server's clock starts at 08:40 in Riyadh on this Monday, during the third period. */
export const TODAY = '2027-01-11';
export const START_TIME = `${TODAY}T08:40:00+03:00`;
const TOKEN_REUSE_DURATION_MS = 5 * 60_000;

/** The real server, on a free port, with its own copy of the demo database. */
export class Backend {
  url = '';
  private readonly databaseName = generateDatabaseName();
  private readonly processes: ChildProcess[] = [];
  private readonly sessions = new Map<AccountKey, { tokens: Tokens; issuedAtMs: number }>();

  async start(): Promise<void> {
    const templateName = process.env.TEMPLATE_DATABASE_NAME;
    if (!templateName) throw new Error('The global setup did not set TEMPLATE_DATABASE_NAME');
    await runDevCommand(this.databaseName, 'copy', '--template', templateName, '--now', START_TIME);
    this.startProcess('worker');
    const port = await findFreePort();
    const apiProcess = this.startProcess('api', '--host', '127.0.0.1', '--port', String(port));
    while (!(await isListening('127.0.0.1', port))) {
      if (apiProcess.exitCode !== null)
        throw new Error(`The API exited with ${apiProcess.exitCode}`);
      await sleep(100);
    }
    this.url = `http://127.0.0.1:${port}`;
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map((child) => child.kill('SIGKILL') && once(child, 'exit')));
    await runDevCommand(this.databaseName, 'drop');
  }

  /** Signs in once per account, because the server accepts each MFA code only once. */
  async getTokens(accountKey: AccountKey): Promise<Tokens> {
    const session = this.sessions.get(accountKey);
    if (session && Date.now() - session.issuedAtMs < TOKEN_REUSE_DURATION_MS) return session.tokens;
    const tokens = await this.signIn(accountKey);
    this.sessions.set(accountKey, { tokens, issuedAtMs: Date.now() });
    return tokens;
  }

  /** Calls the API as an account, to arrange or inspect data. Throws unless the status is 2xx. */
  async request<Body>(accountKey: AccountKey, method: string, path: string, body?: object) {
    const { access_token } = await this.getTokens(accountKey);
    return this.sendRequest<Body>(method, path, body, access_token);
  }

  /** Runs the operator CLI on this database and returns its output. */
  runOperatorCommand(...args: string[]): Promise<string> {
    return runDevCommand(this.databaseName, 'operator', '--', ...args);
  }

  private async signIn(accountKey: AccountKey): Promise<Tokens> {
    const { email, password, mfa_secret } = getAccount(accountKey);
    const { access_token, refresh_token } = await this.sendRequest<Schemas['SignInResponse']>(
      'POST',
      '/auth/sign-in',
      { email, password },
    );
    if (refresh_token) return { access_token, refresh_token };
    if (!mfa_secret) throw new Error(`The account ${accountKey} must enrol in MFA first`);
    // The next time step leaves the current code unused, for a test that types it.
    const code = generateMfaCode(mfa_secret, Date.now() + 30_000);
    return this.sendRequest('POST', '/auth/mfa/verify', { code }, access_token);
  }

  private async sendRequest<Body>(method: string, path: string, body?: object, token?: string) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Body;
  }

  private startProcess(...args: string[]): ChildProcess {
    const child = spawn(PYTHON_PATH, ['-m', 'dev', ...args, '--name', this.databaseName], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.processes.push(child);
    return child;
  }
}
