// Runs every check, carrying on after a failure, and ends with one count of the tests.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const JEST_PROJECTS = ['unit', 'ios', 'android'] as const;
type Runner = (typeof JEST_PROJECTS)[number] | 'browser';

const reportOf = (runner: Runner): string => `test-results/${runner}.json`;
const jest = (project: Runner, workers: string): string =>
  `jest --selectProjects ${project} --maxWorkers ${workers} --json --outputFile ${reportOf(project)}`;

/** The lanes run side by side. A preset has one worker, since two would each compile the whole app. */
const LANES = [
  ['npm run -s build:web', 'npm run typecheck'],
  ['npm run lint', jest('unit', '50%')],
  [jest('ios', '1')],
  [jest('android', '1')],
];

const failedSteps: string[] = [];

async function runInOrder(steps: readonly string[]): Promise<void> {
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser') };
  for (const step of steps) {
    const [status] = await once(spawn(step, { shell: true, stdio: 'inherit', env }), 'exit');
    if (status !== 0) failedSteps.push(step);
  }
}

/** A runner that crashed leaves no report, and its step is listed as failed. */
function report<T>(runner: Runner): Partial<T> {
  return existsSync(reportOf(runner)) ? JSON.parse(readFileSync(reportOf(runner), 'utf8')) : {};
}

function count(
  inJest: 'Passed' | 'Failed' | 'Pending',
  inBrowser: 'expected' | 'unexpected' | 'skipped',
): number {
  return JEST_PROJECTS.reduce(
    (sum, project) => sum + (report<Record<string, number>>(project)[`num${inJest}Tests`] ?? 0),
    report<{ stats: Record<string, number> }>('browser').stats?.[inBrowser] ?? 0,
  );
}

async function main(): Promise<void> {
  rmSync('test-results', { recursive: true, force: true });
  mkdirSync('test-results');
  await Promise.all(LANES.map(runInOrder));
  await runInOrder(['npm run test:e2e -- --reporter list,json']);

  for (const step of failedSteps) console.error(`Failed: ${step}`);
  const [passed, failed] = [count('Passed', 'expected'), count('Failed', 'unexpected')];
  console.log(`${passed} passed, ${failed} failed, ${count('Pending', 'skipped')} skipped`);
  process.exitCode = failedSteps.length > 0 ? 1 : 0;
}

void main();
