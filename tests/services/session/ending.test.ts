import { prescribe } from '@/core/adapt/prescribe';
import { lastOuting } from '@/core/adapt/recall';
import { logEdits } from '@/core/session/records';
import { slotsOf } from '@/core/session/slots';
import { readRecentSessions } from '@/db/recentSessions';
import { readSessionLog } from '@/db/sessionLogs';
import { openDeviceDb } from '@/db/database';
import { finishSetup } from '@/services/plan/setup';
import { completeSession, stopSession } from '@/services/session/ending';
import { reopenSession, takeOffer } from '@/services/session/reopening';
import { loadOpenSession, saveSet, startSession } from '@/services/session/logging';
import { loadHomeNews, loadRecap } from '@/services/session/overview';
import { loadNote, saveNote } from '@/services/training/note';
import { loadTrainingState } from '@/services/training/state';

import { nodeConnection } from '../../support/nodeDatabase';
import { inputsFor } from '../../support/plans';
import { address, newId } from '../../support/sessions';
import { oneByOne } from '../../support/statements';

const JUST_RIGHT = { rating: 'right', ticked: [], options: {} };
let db, clock, failAfter;

beforeEach(async () => {
  clock = 0;
  failAfter = Infinity;
  const connection = nodeConnection();
  const filling =
    (write) =>
    (...call) =>
      failAfter-- > 0 || call[0] === 'ROLLBACK' ? write(...call) : Promise.reject(new Error('disk full'));
  const writes = { run: filling(connection.run), exec: oneByOne(filling(connection.exec)) };
  db = await openDeviceDb({ ...connection, ...writes }, { now: () => (clock += 1000), newId });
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
async function rules() {
  const state = await loadTrainingState(db);
  const targets = state.plan.slots.map((slot) => [slot.exerciseId, prescribe(state, slot).targetWeightKg]);
  return { plan: state.plan, weights: Object.fromEntries(targets) };
}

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
    easy: { rating: 'easy', ticked: open.exercises.map(({ id }) => id), options: {} },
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
    options: { [one.exercises[0].id]: 'weight' },
  };
  await Promise.all([1, 2].map(() => completeSession(db, one.session.id, feedback)));
  const { plan, weights } = await rules();
  expect([plan.nextTemplateIndex, weights.goblet_squat]).toEqual([1, 11]);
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
  expect(failures).toBeGreaterThanOrEqual(2);
});

test('Stop keeps the sets in History and does not move the plan on', async () => {
  const before = await rules();
  const { id } = await logAll();
  await stopSession(db, id);
  expect((await rules()).plan).toEqual(before.plan);
  expect(await db.read(readRecentSessions)).toMatchObject([{ id, rating: null }]);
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
  const { id, easy, open } = await logAll();
  await completeSession(db, id, easy);
  const { decisions } = (await loadRecap(db, id)).log.session;
  const lift = open.exercises.find((each) => decisions[each.id]?.movedToId);
  expect((await rules()).weights[lift.exerciseId]).toBeUndefined();
  await takeOffer(db, { sessionId: id, sessionExerciseId: lift.id, option: 'weight' });
  const { plan, weights } = await rules();
  expect(plan.nextTemplateIndex).toBe(1);
  expect(weights[lift.exerciseId]).toBeGreaterThan(lift.targetWeightKg);
});

test('last time and the note come back', async () => {
  const { id } = await logAll(9);
  await saveNote(db, { id: 'goblet_squat', text: ' heels on a plate ' });
  await completeSession(db, id, JUST_RIGHT);
  const lastTime = lastOuting(await loadTrainingState(db), { exerciseId: 'goblet_squat', place: 'gym' });
  const note = await loadNote(db, 'goblet_squat');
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
  const at = clock + secondsLater * 1000;
  const later = {
    ...open.session,
    id: 'later',
    status: 'completed',
    rating: 'right',
    startedAt: at,
    endedAt: at,
    sequence: at,
  };
  const lift = { ...open.exercises[0], id: 'lift', sessionId: 'later' };
  const set = {
    id: 'set',
    sessionId: 'later',
    sessionExerciseId: 'lift',
    setNumber: 1,
    weightKg: 40,
    reps: 8,
    done: true,
    loggedAt: at,
  };
  await db.write((tx) => tx.apply(logEdits({ session: later, exercises: [lift], sets: [set] })));
  await completeSession(db, id, easy);
  const { session } = (await loadRecap(db, id)).log;
  expect([session.status, session.rating, Object.keys(session.decisions).length > 0]).toEqual([
    'completed',
    'easy',
    nextTemplateIndex > 0,
  ]);
  expect((await rules()).plan.nextTemplateIndex).toBe(nextTemplateIndex);
});
