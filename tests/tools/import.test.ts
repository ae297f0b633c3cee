import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strongFile } from '../core/import/exports';

test('the import command prints the preview, or fails with what it needs', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'import-'));
  const file = path.join(folder, 'my workouts.csv');
  const day = '2025-03-17 07:00:00';
  writeFileSync(
    file,
    strongFile([
      [day, 'Squat (Barbell)', 60, 8],
      [day, 'Tyre Flip', 100, 2],
      [day, 'Deadlift', 900, 5],
    ]),
  );
  const run = (...options) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'tools/import.ts', file, ...options], {
      encoding: 'utf8',
    });
  const [answered, unanswered] = [run('--units', 'kg'), run()];
  rmSync(folder, { recursive: true });

  expect(JSON.parse(answered.stdout)).toEqual({
    sessions: 1,
    sets: 2,
    matchedSets: 1,
    volumeKg: 680,
    unmatched: ['Tyre Flip'],
    leftOut: [{ line: 4, reason: '900 kg is over the limit of 500 kg.' }],
  });
  expect(unanswered).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('--units kg') });
});
