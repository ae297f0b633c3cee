import { slotsOf } from '@/core/session/slots';
import { readRecentSessions } from '@/db/recentSessions';
import { readSessionLog } from '@/db/sessionLogs';
import { openDeviceDb } from '@/db/database';
import { finishSetup } from '@/services/plan/setup';
import { completeSession, stopSession } from '@/services/session/ending';
import { reopenSession, takeOffer } from '@/services/session/reopening';
import { loadLiftMemory, saveNote } from '@/services/session/liftMemory';
import { loadOpenSession, saveSet, startSession } from '@/services/session/logging';
import { loadHomeNews, loadRecap } from '@/services/session/overview';
import { loadTrainingState } from '@/services/training/state';

import { nodeConnection } from '../../support/nodeDatabase';
import { inputsFor } from '../../support/plans';
import { address, newId } from '../../support/sessions';

const JUST_RIGHT = { rating: 'right', ticked: [], routes: {} };
let db, clock, failAfter;

beforeEach(async () => {
  clock = 0;
  failAfter = Infinity;
  const connection = nodeConnection();
  const run = (...call) =>
    failAfter-- > 0 ? connection.run(...call) : Promise.reject(new Error('disk full'));
  db = await openDeviceDb({ ...connection, run }, { now: () => (clock += 1000), newId });
  await finishSetup(db, { inputs: inputsFor(), units: 'kg', racks: {} });
});

const everything = () =>
  db.read(async (sql) =>
    Promise.all(
      ['records', 'sync_queue', 'device_values', 'session_totals'].map((table) =>
        sql.all(`SELECT * FROM ${table}`),
      ),
    ),
  );
const rules = async () => (({ plan, progress }) => ({ plan, progress }))(await loadTrainingState(db));

async function logAll(reps = 12) {
  const open = await startSession(db, { place: 'home' });
  for (const { exercise, rows } of slotsOf(open)) {
    for (const { number } of rows)
      await saveSet(db, address(open, exercise.order, number), {
        weightKg: exercise.targetWeightKg,
        reps,
      });
  }
  return {
    id: open.session.id,
    easy: { rating: 'easy', ticked: open.exercises.map(({ id }) => id), routes: {} },
    open,
  };
}

test('Start, a tick and Done each count once when sent twice at once', async () => {
  const [one, two] = await Promise.all([1, 2].map(() => startSession(db, { place: 'home' })));
  expect(two.session.id).toBe(one.session.id);
  await Promise.all([1, 2].map(() => saveSet(db, address(one, 0, 1), { weightKg: 10, reps: 12 })));
  expect((await loadOpenSession(db)).open.sets).toHaveLength(1);

  const feedback = {
    rating: 'easy',
    ticked: [one.exercises[0].id],
    routes: { [one.exercises[0].id]: 'weight' },
  };
  await Promise.all([1, 2].map(() => completeSession(db, one.session.id, feedback)));
  const { plan, progress } = await rules();
  expect([plan.nextTemplateIndex, progress['home:goblet_squat'].targetWeightKg]).toEqual([1, 11]);
});

test.each([
  ['a tick', ({ open }) => saveSet(db, address(open, 0, 1), { weightKg: 5, reps: 5 })],
  ['a finish', ({ id, easy }) => completeSession(db, id, easy)],
])('%s that fails at any statement leaves nothing behind', async (_name, write) => {
  const session = await logAll();
  const before = await everything();
  let failures = 0;
  for (; ; failures++) {
    failAfter = failures;
    if (
      await write(session).then(
        () => true,
        () => false,
      )
    )
      break;
    expect(await everything()).toEqual(before);
  }
  expect(failures).toBeGreaterThanOrEqual(3);
});

test('Stop keeps the sets in History and neither adapts nor advances the plan', async () => {
  const before = await rules();
  const { id } = await logAll();
  await stopSession(db, id);
  expect(await rules()).toEqual(before);
  expect((await db.read((sql) => readRecentSessions(sql, 5))).map(({ session }) => session.status)).toEqual([
    'abandoned',
  ]);
});

test('a session with no done set leaves no trace in History', async () => {
  await stopSession(db, (await startSession(db, { place: 'home' })).session.id);
  expect([(await loadHomeNews(db)).lastStartedAt, (await loadOpenSession(db)).open]).toEqual([null, null]);
});

test('reopening takes back the changes and the step, and keeps the sets and the end', async () => {
  const before = await rules();
  const { id, easy } = await logAll();
  await completeSession(db, id, easy);
  const finished = await rules();
  const { endedAt } = (await loadRecap(db, id)).log.session;
  expect(finished).not.toEqual(before);

  expect((await reopenSession(db, id)).sets).toHaveLength(15);
  expect(await rules()).toEqual(before);
  await completeSession(db, id, easy);
  expect(await rules()).toEqual(finished);
  expect((await db.read((sql) => readSessionLog(sql, id))).session.endedAt).toBe(endedAt);
});

test('only the latest session can be reopened, and only until another starts', async () => {
  const { id } = await logAll(9);
  await completeSession(db, id, JUST_RIGHT);
  expect((await loadRecap(db, id)).revocable).toBe(true);
  const second = await logAll(9);
  await expect(reopenSession(db, id)).rejects.toThrow(/latest/);
  await stopSession(db, second.id);
  expect((await loadRecap(db, id)).revocable).toBe(false);
});

test('an offer taken on the summary replaces the change and advances nothing further', async () => {
  const { id, easy } = await logAll();
  await completeSession(db, id, easy);
  const change = (await loadHomeNews(db)).changes.find(({ route }) => route === 'variation');
  await takeOffer(db, { sessionId: id, sessionExerciseId: change.sessionExerciseId, route: 'weight' });
  const { plan, progress } = await rules();
  expect(plan.nextTemplateIndex).toBe(1);
  expect(plan.slots.some((slot) => slot.exerciseId === change.from.exerciseId)).toBe(true);
  expect(progress[`home:${change.from.exerciseId}`].targetWeightKg).toBe(change.offers[0].to.weightKg);
});

test('last time and the note come back', async () => {
  const { id } = await logAll(9);
  await saveNote(db, { id: 'goblet_squat', text: ' heels on a plate ' });
  await completeSession(db, id, JUST_RIGHT);
  const { lastTime, note } = await loadLiftMemory(db, 'goblet_squat', 'gym');
  expect([lastTime.place, lastTime.sets.map((set) => set.reps), note]).toEqual([
    'home',
    [9, 9, 9],
    'heels on a plate',
  ]);
});

test.each([
  ['that lay open while a later one was completed leaves the plan alone', 1, 0],
  ['still adapts beside one from a clock a year ahead', 365 * 86_400, 1],
])('a session %s', async (_name, secondsLater, nextTemplateIndex) => {
  const { id, easy, open } = await logAll();
  const later = { ...open.session, id: 'later', status: 'completed', startedAt: clock + secondsLater * 1000 };
  await db.write(async (tx) => {
    await tx.save('session', [later]);
    await tx.save('setLog', [{ id: 'set', sessionId: 'later', weightKg: 40, reps: 8, done: true }]);
  });
  await completeSession(db, id, easy);
  const { session } = (await loadRecap(db, id)).log;
  expect([session.status, session.rating, session.changes.length > 0]).toEqual([
    'completed',
    'easy',
    nextTemplateIndex > 0,
  ]);
  expect((await rules()).plan.nextTemplateIndex).toBe(nextTemplateIndex);
});
