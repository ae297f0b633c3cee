// Runs every check, carrying on after a failure, and ends with one count of the tests.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const JEST_REPORT = 'test-results/jest.json';
const BROWSER_REPORT = 'test-results/browser.json';
/** The steps of one stage run side by side. The tests run alone, since some of them wait on real timers. */
const STAGES = [
  ['npm run typecheck'],
  ['npm run lint', 'npm run -s build:web'],
  [`jest --json --outputFile ${JEST_REPORT}`],
  ['npm run test:e2e -- --reporter list,json'],
];

async function passes(command: string): Promise<boolean> {
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT };
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit', env }), 'exit');
  return status === 0;
}

/** A runner that crashed leaves no report, and its step is listed as failed. */
function report<T>(file: string): Partial<T> {
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
}

async function main(): Promise<void> {
  rmSync('test-results', { recursive: true, force: true });
  mkdirSync('test-results');
  const failedSteps: string[] = [];
  for (const stage of STAGES) {
    await Promise.all(stage.map(async (step) => (await passes(step)) || failedSteps.push(step)));
  }

  const jest = report<Record<`num${'Passed' | 'Failed' | 'Pending'}Tests`, number>>(JEST_REPORT);
  const { stats } = report<{ stats: Record<'expected' | 'unexpected' | 'skipped', number> }>(BROWSER_REPORT);
  const passed = (jest.numPassedTests ?? 0) + (stats?.expected ?? 0);
  const failed = (jest.numFailedTests ?? 0) + (stats?.unexpected ?? 0);
  const skipped = (jest.numPendingTests ?? 0) + (stats?.skipped ?? 0);

  for (const step of failedSteps) console.error(`Failed: ${step}`);
  console.log(`${passed} passed, ${failed} failed, ${skipped} skipped`);
  process.exitCode = failedSteps.length > 0 ? 1 : 0;
}

void main();
