import fc from 'fast-check';
import { parse } from 'papaparse';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { readBackup } from '@/core/export/backup';
import { asStored } from '@/core/model/session';
import { readOpenSession } from '@/db/openSession';
import { readQueued } from '@/db/syncQueue';
import { readTrainingState, requireTrainingState } from '@/db/trainingState';
import { loadPremium } from '@/services/billing/premium';
import { deleteSession, loadHistoryPage } from '@/services/history/sessions';
import { changePreferences } from '@/services/training/state';
import { makeBackup, restoreBackup } from '@/services/transfer/backup';
import { makeCsv } from '@/services/transfer/exportCsv';

import { EXPORTS, NOW } from '../../core/import/exports';
import { logOf, phoneWith, saveLogs } from '../../support/history';
import { emptyPhone, historyOf, importText, preview, recordsOf } from './support';

const AWKWARD_NAMES = ['=SUM(A1)', '+1', '-', '@home', "'=x", '5/3/1', 'a, "b"; c', 'Nuit 🌙', '007'];
const name = fc.oneof(fc.constantFrom(...AWKWARD_NAMES), fc.stringMatching(/^[!-~]{1,12}$/));
const set = fc.record({
  weightKg: fc.double({ min: 0, max: 500, noNaN: true }),
  reps: fc.nat(100),
  warmUp: fc.boolean(),
});
const session = fc.record({
  name,
  // Sessions that share a minute, and the hour that happens twice when the clocks go back, are both likely.
  startedAt: fc.oneof(
    fc.integer({ min: Date.UTC(2020, 0), max: NOW - 1e8 }),
    fc.nat(120).map((step) => Date.UTC(2025, 9, 26, 0, 0, step * 59)),
  ),
  lifts: fc.uniqueArray(
    fc.tuple(fc.constantFrom(...BUNDLED_CATALOGUE.exercises), fc.array(set, { minLength: 1, maxLength: 4 })),
    {
      minLength: 1,
      maxLength: 4,
      selector: ([exercise]) => exercise.id,
    },
  ),
});
const training = fc.record({
  sessions: fc.uniqueArray(session, {
    minLength: 1,
    maxLength: 5,
    selector: ({ startedAt }) => Math.floor(startedAt / 1000),
  }),
  units: fc.constantFrom('kg', 'lb'),
  imported: fc.option(fc.constantFrom(...Object.values(EXPORTS))),
});

function logFor({ name, startedAt, lifts }) {
  const log = logOf(
    startedAt,
    Object.fromEntries(lifts.map(([{ id }, sets]) => [id, sets.map(() => [0, 0])])),
    { name },
  );
  const values = lifts.flatMap(([exercise, sets]) =>
    sets.map((each) => ({ ...asStored(exercise, each), warmUp: each.warmUp })),
  );
  return { ...log, sets: log.sets.map((blank, index) => ({ ...blank, ...values[index] })) };
}

async function phoneAfter({ sessions, units, imported }) {
  const db = await phoneWith(sessions.map(logFor));
  await changePreferences(db, { units });
  if (imported) await importText(db, imported);
  return db;
}

/** `near` wraps each weight, to allow for the six decimals of the file. */
async function trainingOf(db, near = (kg) => kg) {
  return (await historyOf(db)).map(({ session, exercises, sets }) => ({
    name: session.name,
    second: Math.floor(session.startedAt / 1000),
    lifts: exercises.map(({ id, exerciseId, place }) => ({
      exerciseId,
      place,
      sets: sets
        .filter((each) => each.sessionExerciseId === id)
        .map(({ weightKg, assistKg, reps, seconds, warmUp }) => [
          near(weightKg),
          assistKg === undefined ? null : near(assistKg),
          reps,
          seconds,
          !!warmUp,
        ]),
    })),
  }));
}

test('an export imports as the same sets on an empty phone, and as nothing on its own', () =>
  fc.assert(
    fc.asyncProperty(training, async (given) => {
      const [db, empty] = [await phoneAfter(given), await emptyPhone()];
      const csv = await makeCsv(db);
      expect(await preview(db, csv)).toMatchObject({
        adds: { sets: 0 },
        history: { leftOut: [], unitless: undefined },
      });
      await importText(empty, csv);
      expect(await trainingOf(empty)).toEqual(await trainingOf(db, (kg) => expect.closeTo(kg, 5)));
    }),
    { seed: 16, numRuns: 60 },
  ));

test('names and notes stay text in a spreadsheet', async () => {
  const db = await phoneWith([logOf(NOW, { 'own-1': [[10, 5]] }, { name: '5/3/1' })]);
  await db.write(async (tx) => {
    await tx.save('ownExercise', [
      {
        id: 'own-1',
        name: '=HYPERLINK("x")',
        pattern: 'core',
        equipment: [],
        load: 'bodyweight',
        countedIn: 'reps',
      },
    ]);
    await tx.save('note', [{ id: 'own-1', text: '\t@cmd\nseat 4' }]);
  });
  expect(parse(await makeCsv(db), { header: true }).data[0]).toMatchObject({
    'Workout Name': "'5/3/1",
    'Exercise Name': `'=HYPERLINK("x")`,
    Notes: "'@cmd\nseat 4",
  });
});

const appOf = async (db) => ({
  records: await recordsOf(db),
  plan: (await db.read(requireTrainingState)).plan,
  outings: (await db.read(requireTrainingState)).outings,
  history: (await loadHistoryPage(db, null)).sessions,
  open: await db.read(readOpenSession),
});

test('a backup restores the same app on an empty phone, ready to sync', () =>
  fc.assert(
    fc.asyncProperty(training, async (given) => {
      const [db, empty] = [await phoneAfter(given), await emptyPhone()];
      const [deleted, open] = [
        logOf(NOW, { plank: [[0, 5]] }),
        logOf(NOW, { push_up: [[0, 5]] }, { status: 'in_progress', endedAt: null }),
      ];
      await saveLogs(db, [deleted, open]);
      await deleteSession(db, deleted.session.id);
      const fromNewerApp = {
        entity: 'mood',
        entityId: 'm',
        op: 'upsert',
        payload: { id: 'm', level: 0.1 },
        updatedAt: 1,
        writeId: 'w',
      };
      await db.write((tx) => tx.receive([fromNewerApp]));

      await restoreBackup(empty, readBackup(await makeBackup(db)));
      expect(await appOf(empty)).toEqual(await appOf(db));
      expect(await empty.read((sql) => readQueued(sql, 1000))).toHaveLength((await recordsOf(db)).length);
    }),
    { seed: 16, numRuns: 25 },
  ));

test('an old backup undoes nothing newer', async () => {
  const log = logOf(NOW, { push_up: [[0, 5]] });
  const db = await phoneWith([log]);
  const backup = readBackup(await makeBackup(db));
  await changePreferences(db, { units: 'lb' });
  await deleteSession(db, log.session.id);
  const before = await appOf(db);
  await restoreBackup(db, backup);
  expect(await appOf(db)).toEqual(before);
});

test('a backup neither holds nor grants Premium', async () => {
  const [db, empty] = [await phoneWith([]), await emptyPhone()];
  const entitlement = { id: 'me', premium: true, trial: false, expiresAt: 9e12, lastVerifiedAt: 1 };
  await db.write((tx) => tx.save('entitlement', [entitlement]));
  const backup = JSON.parse(await makeBackup(db));
  expect(JSON.stringify(backup)).not.toContain('entitlement');
  backup.records.push(['entitlement', 'me', 1, 'w', entitlement]);
  await restoreBackup(empty, readBackup(JSON.stringify(backup)));
  expect(await empty.read(readTrainingState)).toBeDefined();
  expect((await loadPremium(empty)).unlocked).toBe(false);
});

test('a damaged, newer or foreign backup is refused with the cause', async () => {
  const text = await makeBackup(await phoneWith([logOf(NOW, { push_up: [[0, 5]] })]));
  expect(readBackup(`\uFEFF${text}`).versions.length).toBeGreaterThan(3);
  expect(() => readBackup(text.slice(0, -40))).toThrow(/cut short/);
  expect(() => readBackup(text.replace('"reps":5', '"reps":-5'))).toThrow(/record \d+, setLog/);
  expect(() => readBackup(text.replace('"format":2', '"format":3'))).toThrow(/Update the app/);
  expect(() => readBackup(EXPORTS.HEVY)).toThrow(/not a backup/);
});
