// Runs the tests titled "acceptance NN" in all three runners and summarises their reports.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const CHECK_COUNT = 12;
const TITLE_PATTERN = /acceptance[ _](\d\d)/;

interface TestResult {
  title: string;
  hasPassed: boolean;
}

/** Runs a command that writes `reportPath` and returns the report. */
function produceReport(command: string[], cwd: string, reportPath: string): string {
  const [executable = '', ...args] = command;
  const env = { ...process.env, PLAYWRIGHT_JUNIT_OUTPUT_FILE: reportPath };
  // The runners' output goes to stderr, which leaves stdout to the summary.
  const { status } = spawnSync(executable, args, { cwd, env, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exitCode = 1;
  if (!existsSync(reportPath)) throw new Error(`${command.join(' ')} wrote no report`);
  return readFileSync(reportPath, 'utf8');
}

function parseJunitReport(report: string): TestResult[] {
  return report
    .split('<testcase ')
    .slice(1)
    .map((testCase) => ({
      title: /\bname="([^"]*)"/.exec(testCase)?.[1] ?? '',
      hasPassed: !/<(failure|error|skipped)\b/.test(testCase),
    }));
}

function runPytest(reportPath: string): TestResult[] {
  const command = [
    PYTHON_PATH,
    '-m',
    'pytest',
    '-k',
    'test_acceptance_',
    `--junitxml=${reportPath}`,
  ];
  return parseJunitReport(produceReport(command, SERVER_DIRECTORY, reportPath));
}

function runPlaywright(reportPath: string): TestResult[] {
  const command = [
    process.execPath,
    require.resolve('@playwright/test/cli'),
    ...['test', '--config=e2e', '--project=flows', '--grep=acceptance', '--reporter=list,junit'],
  ];
  return parseJunitReport(produceReport(command, ROOT_DIRECTORY, reportPath));
}

function runJest(reportPath: string): TestResult[] {
  const sourceDirectory = path.join(APP_DIRECTORY, 'src');
  // Jest loads every file to match titles, so it is given only the files that hold one.
  const testPaths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.test\.tsx?$/.test(name))
    .map((name) => path.join(sourceDirectory, name))
    .filter((testPath) => TITLE_PATTERN.test(readFileSync(testPath, 'utf8')));
  if (testPaths.length === 0) return [];

  const command = [
    process.execPath,
    require.resolve('jest/bin/jest'),
    ...[...testPaths, '--testNamePattern=acceptance', '--json', `--outputFile=${reportPath}`],
  ];
  const report: { testResults: { assertionResults: { fullName: string; status: string }[] }[] } =
    JSON.parse(produceReport(command, APP_DIRECTORY, reportPath));
  return report.testResults
    .flatMap(({ assertionResults }) => assertionResults)
    .map(({ fullName, status }) => ({ title: fullName, hasPassed: status === 'passed' }));
}

function getOutcome(checkNumber: string, results: TestResult[]): string {
  const checkResults = results.filter(
    ({ title }) => TITLE_PATTERN.exec(title)?.[1] === checkNumber,
  );
  if (checkResults.length === 0) return 'MISSING';
  return checkResults.every(({ hasPassed }) => hasPassed) ? 'PASS' : 'FAIL';
}

const reportDirectory = mkdtempSync(path.join(tmpdir(), 'dawam-acceptance-'));
const results = [
  ...runPytest(path.join(reportDirectory, 'pytest.xml')),
  ...runJest(path.join(reportDirectory, 'jest.json')),
  ...runPlaywright(path.join(reportDirectory, 'playwright.xml')),
];
rmSync(reportDirectory, { recursive: true });

for (let index = 1; index <= CHECK_COUNT; index++) {
  const checkNumber = String(index).padStart(2, '0');
  const outcome = getOutcome(checkNumber, results);
  console.log(`${outcome} acceptance ${checkNumber}`);
  if (outcome !== 'PASS') process.exitCode = 1;
}
