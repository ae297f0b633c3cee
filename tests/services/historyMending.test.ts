import { targetFor } from '@/core/adapt/target';
import { blankLog } from '@/core/past/mend';
import { durationSec } from '@/core/session/length';
import { readQueued } from '@/db/syncQueue';
import { logPastSession, mendSession } from '@/services/history/mending';
import {
  deleteSession,
  forgetDeletion,
  loadEndedSession,
  readDeletion,
  undoDeletion,
} from '@/services/history/sessions';
import { loadTrainingState } from '@/services/training/state';

import { HISTORY_EDITS } from '../support/edits/history';
import { logOf, phoneWith } from '../support/history';

const DAY_MS = 86_400_000;
const SQUAT = { place: 'gym', exerciseId: 'back_squat' };
const squats = (day, kg, id, overrides) =>
  logOf(day * DAY_MS, { back_squat: Array(3).fill([kg, 9]) }, { id, place: 'gym', ...overrides });
const atGym = (logs) => phoneWith(logs, { location: 'gym' });
const targetKg = async (db) => targetFor(await loadTrainingState(db), SQUAT).weightKg;
const everySet = (log, shown) =>
  log.sets.map(({ id, sessionExerciseId }) => ({ id, sessionExerciseId, exerciseId: 'back_squat', shown }));

function logSquats(db, day, weightKg, movesPlanOn) {
  const blank = blankLog({
    id: `day${day}`,
    name: 'Session A',
    focus: '',
    place: 'gym',
    startedAt: day * DAY_MS,
  });
  const set = { id: `set${day}`, sessionExerciseId: `lift${day}`, exerciseId: 'back_squat' };
  return logPastSession(db, blank, { sets: [{ ...set, shown: { weightKg, reps: 9 } }] }, movesPlanOn);
}

describe('the target', () => {
  test('follows a mended set and says so, but not a set that later ones have overtaken', async () => {
    const [old, latest] = [squats(1, 60, 'old'), squats(2, 70, 'latest')];
    const db = await atGym([old, latest]);
    expect(await mendSession(db, 'old', { sets: everySet(old, { weightKg: 55 }) })).toEqual([]);
    expect(await mendSession(db, 'latest', { sets: everySet(latest, { weightKg: 62.5 }) })).toEqual([
      expect.stringMatching(/^Back squat: now 62.5 kg, \d+ reps \(was 70 kg, \d+ reps\)$/),
    ]);
    expect(await targetKg(db)).toBe(62.5);
  });

  test('drops a mistyped 400 kg with its session, and an undo brings all of it back', async () => {
    const db = await atGym([squats(1, 40, 'a'), squats(2, 400, 'typo')]);
    const [log, kg] = [(await loadEndedSession(db, 'typo')).log, await targetKg(db)];
    await deleteSession(db, 'typo');
    expect(await targetKg(db)).toBe(40);
    expect((await db.read(readDeletion)).movedTargets).toEqual([
      expect.stringMatching(/^Back squat: now 40 kg/),
    ]);
    await undoDeletion(db);
    expect([
      (await loadEndedSession(db, 'typo')).log,
      await targetKg(db),
      await db.read(readDeletion),
    ]).toEqual([log, kg, null]);
  });

  test('that came over from format 1 outlasts a new duration, and comes back with an undo', async () => {
    const db = await atGym([squats(1, 40, 'a'), squats(2, 60, 'b')]);
    const range = { repMin: 8, repMax: 12 };
    const carried = { asked: range, usual: range, isGuess: false };
    const known = { ...SQUAT, id: 'gym:back_squat', sequence: 3 * DAY_MS, weightKg: 65, reps: 8, carried };
    await db.write((tx) => tx.save('knownWeight', [known]));
    expect(await mendSession(db, 'b', { durationSec: 600 })).toEqual([]);
    await deleteSession(db, 'b');
    expect(await targetKg(db)).toBe(40);
    await undoDeletion(db);
    expect(await targetKg(db)).toBe(65);
  });

  test('steps up for sets at the ceiling that are added to a lift which was skipped', async () => {
    const log = logOf(DAY_MS, { plank: [[0, 30]], back_squat: [] }, { id: 'a', place: 'gym' });
    log.exercises[1] = { ...log.exercises[1], targetWeightKg: 60, skipped: true };
    const db = await atGym([log]);
    const set = { sessionExerciseId: 'new', exerciseId: 'back_squat', shown: { weightKg: 60, reps: 12 } };
    await mendSession(db, 'a', { sets: ['x', 'y', 'z'].map((id) => ({ ...set, id })) });
    expect(await targetKg(db)).toBe(62.5);
  });

  test('comes from a session logged afterwards only if that is the latest', async () => {
    const db = await atGym([squats(5, 60, 'a')]);
    expect(await logSquats(db, 4, 50)).toEqual([]);
    expect(await logSquats(db, 6, 65)).toEqual([expect.stringContaining('now 65 kg')]);
  });

  test('follows the dates again once a date from a wrong clock is mended', async () => {
    const db = await atGym([
      squats(9000, 50, 'wrong'),
      squats(3, 60, 'after', { sequence: 9000 * DAY_MS + 1 }),
    ]);
    await mendSession(db, 'wrong', { startedAt: DAY_MS });
    expect([await targetKg(db), durationSec((await loadEndedSession(db, 'wrong')).log)]).toEqual([
      60,
      45 * 60,
    ]);
    await logSquats(db, 4, 65);
    expect(await targetKg(db)).toBe(65);
  });
});

test('a mend writes only what was changed, and never deletes a set', async () => {
  const log = squats(1, 60, 'a');
  const db = await atGym([log]);
  await db.write((tx) => tx.run('DELETE FROM sync_queue'));
  const [first, second] = everySet(log, { reps: 10 });
  await mendSession(db, 'a', { durationSec: 60, sets: [first, { ...second, shown: null }] });
  const queued = await db.read((sql) => readQueued(sql, 100));
  expect(queued.filter(({ entity }) => entity !== 'milestone').map(({ payload }) => payload)).toEqual(
    expect.arrayContaining([
      { ...log.sets[0], reps: 10 },
      { ...log.sets[1], done: false },
    ]),
  );
  expect(queued.map(({ entity }) => entity).sort()).toEqual([
    'milestone',
    'sessionLength',
    'setLog',
    'setLog',
  ]);
});

test('a deleted session cannot be mended, and stays deleted once the undo is put away', async () => {
  const db = await atGym([squats(1, 60, 'a')]);
  await deleteSession(db, 'a');
  expect(await mendSession(db, 'a', { durationSec: 60 })).toBeNull();
  await forgetDeletion(db);
  await undoDeletion(db);
  expect(await loadEndedSession(db, 'a')).toBeNull();
});

test('a session logged afterwards moves the rotation only when asked', async () => {
  const db = await atGym([]);
  const next = async () => (await loadTrainingState(db)).plan.nextTemplateIndex;
  await logSquats(db, 1, 60);
  expect(await next()).toBe(0);
  await logSquats(db, 2, 60, true);
  expect(await next()).toBe(1);
});

test('the edits of the two-phone test all hold together on one phone', async () => {
  const db = await atGym(
    [...'ABCD'].map((letter, day) => squats(day + 1, 60, letter, { name: `Session ${letter}` })),
  );
  for (const { name, make, holds } of HISTORY_EDITS) {
    expect([name, await holds(db)]).toEqual([name, name.endsWith('undo it')]);
    await make(db);
  }
  for (const { name, holds } of HISTORY_EDITS) expect([name, await holds(db)]).toEqual([name, true]);
});
