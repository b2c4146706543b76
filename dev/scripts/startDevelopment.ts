// `npm run dev`: prepares the demo database, then runs the API, the worker and Expo.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import accounts from '../accounts.json';
import { DEV_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { isListening } from './ports';
import { checkPrerequisites } from './prerequisites';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      database: { type: 'string', default: 'dawam_dev' },
      'api-port': { type: 'string', default: '8000' },
      'app-port': { type: 'string', default: '8081' },
    },
  });
  return values;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network: connect this machine to one.');
  return lanInterface.address;
}

async function checkPortIsFree(option: string, port: string): Promise<void> {
  if (await isListening('localhost', Number(port))) {
    throw new Error(`Port ${port} is in use: run \`npm run dev -- --${option} PORT\`.`);
  }
}

function prepareDatabase(name: string, shouldReset: boolean): void {
  const { status } = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev', 'prepare', '--name', name, ...(shouldReset ? ['--reset'] : [])],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if (status !== 0) throw new Error(`Could not prepare the database ${name}.`);
}

function printSummary(appUrl: string, apiUrl: string): void {
  console.log(
    `\nApp: ${appUrl}\nAPI: ${apiUrl}\n\nTest logins (the app shows them, with MFA codes):`,
  );
  for (const { email, password, description } of accounts) {
    console.log(`  ${email.padEnd(34)} ${password}  ${description}`);
  }
  console.log();
}

/** Stops every process when one exits or when this script is interrupted. */
function superviseProcesses(processes: ChildProcess[]): void {
  let isStopping = false;
  function stopAll(exitCode: number): void {
    if (isStopping) return;
    isStopping = true;
    process.exitCode = exitCode;
    for (const child of processes) child.kill();
  }
  for (const child of processes) child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));
}

async function main(): Promise<void> {
  const { lan, reset, database, 'api-port': apiPort, 'app-port': appPort } = parseOptions();
  await checkPrerequisites();
  await checkPortIsFree('api-port', apiPort);
  await checkPortIsFree('app-port', appPort);
  const host = lan ? findLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${apiPort}`;

  console.log(`Preparing the database ${database}...`);
  prepareDatabase(database, reset);
  printSummary(`http://localhost:${appPort}`, apiUrl);

  const startServerProcess = (...args: string[]) =>
    spawn(PYTHON_PATH, ['-m', 'dev', ...args, '--name', database], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
    });
  superviseProcesses([
    startServerProcess('api', '--host', host, '--port', apiPort),
    startServerProcess('worker'),
    spawn(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'start',
        '--port',
        appPort,
        ...(lan ? ['--lan'] : ['--localhost']),
      ],
      { cwd: DEV_DIRECTORY, stdio: 'inherit', env: { ...process.env, DAWAM_API_URL: apiUrl } },
    ),
  ]);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
