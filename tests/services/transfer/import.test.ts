import { targetFor } from '@/core/adapt/target';
import { readMilestones } from '@/db/historyMilestones';
import { readTrainingRecords, requireTrainingState } from '@/db/trainingState';
import { finishSetup } from '@/services/plan/setup';
import { previewFile } from '@/services/transfer/preview';
import { loadPastImports, saveImport, undoImport } from '@/services/transfer/saveImport';

import { EXPORTS, STRONG_HEADINGS, strongFile } from '../../core/import/exports';
import { inputsFor } from '../../support/plans';
import { emptyPhone, historyOf, importText, preview, recordsOf, setsOf } from './support';

const [MONDAY, FRIDAY] = ['2026-11-16 07:00:15', '2026-11-20 18:30:40'];
const squat = (date, weight, reps = 8) => [date, 'Squat (Barbell)', weight, reps];
const ownOf = async (db) => (await db.read(readTrainingRecords)).ownExercise;
const gymPlan = (db) => finishSetup(db, { inputs: inputsFor({ location: 'gym' }), units: 'kg', racks: {} });

test('warm-ups, assisted sets, holds and cardio are stored as such', async () => {
  const db = await emptyPhone();
  const { added } = await importText(db, EXPORTS.STRONG_NUMBERED);
  expect(added).toMatchObject({ sessions: 1, sets: 6, volumeKg: 20 * 12 + 57.5 * 7 + 40 * 9 });
  const [{ session, exercises, sets }] = await historyOf(db);
  expect(session).toMatchObject({
    name: 'Top half',
    source: 'import',
    endedAt: session.startedAt + 2_700_000,
  });
  const firstSets = exercises.map(({ id }) => sets.find((set) => set.sessionExerciseId === id));
  expect(firstSets).toMatchObject([
    { weightKg: 20, warmUp: true },
    { weightKg: 0, assistKg: 25, reps: 8 },
    { reps: 0, seconds: 45 },
    { reps: 0, seconds: 4000 },
  ]);
  expect(await ownOf(db)).toMatchObject([
    { name: 'Running (Treadmill)', countedIn: 'seconds', load: 'bodyweight' },
  ]);
});

test('a time is never taken for reps, nor reps for a time', async () => {
  const db = await emptyPhone();
  const rows = ['Pull Up,1,0,0,0,30', 'Pull Up,2,0,6,0,25', 'Plank,1,0,10,0,0', 'Plank,2,0,0,0,60'];
  await importText(db, [STRONG_HEADINGS, ...rows.map((row) => `${MONDAY},Day,5m,${row},,,`)].join('\n'));
  expect((await ownOf(db)).map(({ name, countedIn }) => [name, countedIn]).sort()).toEqual([
    ['Plank (reps)', 'reps'],
    ['Pull Up (timed)', 'seconds'],
  ]);
  const [{ sets }] = await historyOf(db);
  expect(sets.find((set) => set.reps === 6).seconds).toBeUndefined();
});

test('recent sets set starting weights and count for milestones, and the rotation stays', async () => {
  const db = await emptyPhone();
  await gymPlan(db);
  const before = await db.read(requireTrainingState);
  await importText(
    db,
    strongFile([squat(MONDAY, 100), squat(MONDAY, 100), ['2024-01-15 07:00', 'Deadlift', 200, 8]]),
  );
  const after = await db.read(requireTrainingState);
  const target = (state, exerciseId) => targetFor(state, { place: 'gym', exerciseId }).weightKg;
  expect(target(before, 'back_squat')).toBeLessThan(80);
  expect(target(after, 'back_squat')).toBe(100);
  expect(target(after, 'deadlift')).toBeLessThan(150);
  expect(after.plan).toEqual(before.plan);
  expect((await db.read(readMilestones))[0]).toMatchObject({
    thresholdKg: 1000,
    reachedAt: +new Date(2024, 0, 15, 7),
  });
});

test('a history imported before there is a plan sets the weights at home too', async () => {
  const db = await emptyPhone();
  await importText(db, strongFile([[MONDAY, 'Goblet Squat', 30, 8]]));
  await finishSetup(db, { inputs: inputsFor(), units: 'kg', racks: {} });
  const state = await db.read(requireTrainingState);
  expect(targetFor(state, { place: 'home', exerciseId: 'goblet_squat' }).weightKg).toBe(30);
});

test.each(Object.entries(EXPORTS))(
  '%s again adds nothing, and a second phone makes the same records',
  async (_, text) => {
    const [db, other] = [await emptyPhone(), await emptyPhone()];
    const { added } = await importText(db, text);
    const records = await recordsOf(db);
    expect(await preview(db, text)).toMatchObject({ adds: { sessions: 0, sets: 0 }, heldSets: added.sets });
    await importText(db, text);
    expect(await recordsOf(db)).toEqual(records);
    await importText(other, text);
    expect((await recordsOf(other)).map(({ id }) => id)).toEqual(records.map(({ id }) => id));
  },
);

test('a later export adds new sessions and mended rows, not corrections, and its undo takes only those', async () => {
  const db = await emptyPhone();
  await importText(
    db,
    strongFile([squat(MONDAY, 60), squat(MONDAY, 70, 888), squat(MONDAY, 80), [MONDAY, 'Deadlift', 90, 5]]),
  );
  const first = await setsOf(db);
  // A spreadsheet has dropped the seconds, and the deadlift was corrected in the other app.
  const monday = '16/11/2026 07:00';
  const later = strongFile([
    squat(monday, 60),
    squat(monday, 70),
    squat(monday, 80),
    [monday, 'Deadlift', 95, 5],
    squat(FRIDAY, 85),
  ]);
  const { importedAt } = await importText(db, later);
  const both = ['back_squat 60×8', 'back_squat 80×8', 'back_squat 70×8', 'deadlift 90×5', 'back_squat 85×8'];
  expect(await setsOf(db)).toEqual(both);
  expect(await loadPastImports(db)).toMatchObject([
    { importedAt, sessions: 1, addedSets: 1 },
    { sessions: 1, addedSets: 0 },
  ]);

  await undoImport(db, importedAt);
  expect(await setsOf(db)).toEqual(first);
  expect(await loadPastImports(db)).toHaveLength(1);
  await importText(db, later);
  expect(await setsOf(db)).toEqual(both);
});

test('after an undo nothing is left, and a different file for the same day brings only its own sets', async () => {
  const db = await emptyPhone();
  await gymPlan(db);
  const before = await db.read(requireTrainingState);
  const wrong = strongFile([[MONDAY, 'Tyre Flip', 200, 4], squat(MONDAY, 200), squat(MONDAY, 200)]);
  await undoImport(db, (await importText(db, wrong)).importedAt);
  expect(await setsOf(db)).toEqual([]);
  expect((await db.read(requireTrainingState)).outings).toEqual(before.outings);
  expect(await ownOf(db)).toMatchObject([{ name: 'Tyre Flip', hidden: true }]);
  expect((await preview(db, wrong)).adds.unknown).toHaveLength(1);

  await importText(db, strongFile([squat(MONDAY, 90)]));
  expect(await setsOf(db)).toEqual(['back_squat 90×8']);
  expect((await historyOf(db))[0].exercises).toHaveLength(1);
});

test('a match made by hand holds for later exports', async () => {
  const db = await emptyPhone();
  const rows = [
    [MONDAY, 'Kniebeuge', 80, 5],
    [FRIDAY, 'KNIEBEUGE', 85, 5],
  ];
  const [{ nameKey }] = (await preview(db, strongFile(rows))).adds.unknown;
  await importText(db, strongFile(rows.slice(0, 1)), { byHand: { [nameKey]: 'back_squat' } });
  await importText(db, strongFile(rows));
  expect(await setsOf(db)).toEqual(['back_squat 80×5', 'back_squat 85×5']);
  expect(await ownOf(db)).toEqual([]);
});

test('an import that fails part of the way, or lacks its unit, saves nothing', async () => {
  const db = await emptyPhone();
  const days = Array.from({ length: 2500 }, (_, day) =>
    squat(new Date(Date.UTC(2015, 0, day)).toISOString(), 60),
  );
  const text = strongFile([...days, [MONDAY, 'Tyre Flip', 200, 4]]);
  const failing = saveImport(db, await preview(db, text), (share) => {
    expect(share).toBe(0.5);
    throw new Error('The disk is full.');
  });
  await expect(failing).rejects.toThrow('The disk is full.');
  await expect(saveImport(db, await previewFile(db, { name: 'strong.csv', text }))).rejects.toThrow(/unit/);
  expect(await recordsOf(db)).toEqual([]);
});

test('exercises that an import makes stay out of a generated plan', async () => {
  const names = ['Walking', 'Odd Row', 'Odd Pull Up', 'Odd Press', 'Odd Curl', 'Odd Raise', 'Odd Squat'];
  for (const daysPerWeek of [1, 4, 6]) {
    const db = await emptyPhone();
    await importText(db, strongFile(names.map((name) => [MONDAY, name, 0, 8])));
    await finishSetup(db, {
      inputs: inputsFor({ home: [], daysPerWeek, sessionMinutes: 90 }),
      units: 'kg',
      racks: {},
    });
    const { plan, catalogue } = await db.read(requireTrainingState);
    expect(plan.slots.map(({ exerciseId }) => catalogue.get(exerciseId)).filter(({ own }) => own)).toEqual(
      [],
    );
  }
});
