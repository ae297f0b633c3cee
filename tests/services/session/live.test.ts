import { prescribe } from '@/core/adapt/prescribe';
import { suggestedFeedback } from '@/core/session/suggest';
import { addRow, setSkipped } from '@/core/session/logging';
import { outingsOf } from '@/core/session/outings';
import { carryOn, pauseSession, tallyOf } from '@/core/session/pause';
import { openDeviceDb } from '@/db/database';
import { readSessionLog } from '@/db/sessionLogs';
import { readQueued } from '@/db/syncQueue';
import { mendSession } from '@/services/history/mending';
import { finishSetup } from '@/services/plan/setup';
import { completeSession, requestRating, stopSession } from '@/services/session/ending';
import {
  editSession,
  loadOpenSession,
  moveSession,
  saveSet,
  startSession,
  swapInSession,
} from '@/services/session/logging';
import { changePreferences, loadTrainingState } from '@/services/training/state';

import { nodeConnection } from '../../support/nodeDatabase';
import { inputsFor } from '../../support/plans';
import { address, newId } from '../../support/sessions';

const WEEK_MS = 7 * 86_400_000;
let db, clock, calls, open;

function newPhone() {
  const connection = nodeConnection();
  const counted = (name) => [name, (...call) => (calls.push(call[0]), connection[name](...call))];
  const sources = { now: () => (clock += 1000), newId };
  return openDeviceDb({ ...connection, ...Object.fromEntries(['all', 'run', 'exec'].map(counted)) }, sources);
}

async function send(from, to) {
  const versions = await from.read((sql) => readQueued(sql, 1000));
  await to.write((tx) => tx.receive(versions));
}

async function targets(phone) {
  const state = await loadTrainingState(phone);
  return {
    next: state.plan.nextTemplateIndex,
    lifts: state.plan.slots.map((slot) => prescribe(state, slot)),
  };
}

const tick = (order, number, reps = 10, phone = db) =>
  saveSet(phone, address(open, order, number), { weightKg: open.exercises[order].targetWeightKg, reps });
const pause = () => editSession(db, (held, { now }) => pauseSession(held, now));

beforeEach(async () => {
  clock = Date.UTC(2027, 0, 4);
  calls = [];
  db = await newPhone();
  await finishSetup(db, { inputs: inputsFor({ location: 'both' }), units: 'kg', racks: {} });
  open = await startSession(db, { place: 'gym' });
});

test('what was not reached after Called away is not eased, and the rotation moves once', async () => {
  await tick(0, 1);
  await editSession(db, (held) => setSkipped(held, open.exercises[1].id, true));
  expect((await pause()).resume.rest).toBeNull();
  clock += WEEK_MS;
  const rating = await requestRating(db);
  expect(tallyOf(rating)).toEqual({ done: 1, leftOut: 3, notReached: 11 });
  const feedback = suggestedFeedback(outingsOf(rating), 'hard');
  expect(feedback.ticked).toEqual([open.exercises[1].id]);
  for (let repeat = 0; repeat < 2; repeat++) await completeSession(db, open.session.id, feedback);
  const log = await db.read((sql) => readSessionLog(sql, open.session.id));
  expect(outingsOf(log).map(({ setsDue }) => setsDue)).toEqual([1, 3, 0, 0, 0]);
  expect([(await targets(db)).next, log.session.activeSec < 60]).toEqual([1, true]);
});

test('training on after Called away makes it an ordinary session again', async () => {
  await tick(0, 1);
  await pause();
  await editSession(db, (held, { now }) => carryOn(held, now));
  expect(tallyOf(await tick(0, 2))).toEqual({ done: 2, leftOut: 13, notReached: 0 });
});

test('a new default rest, and turning the timer off, reach the open session', async () => {
  await changePreferences(db, { defaultRestSec: 45 });
  expect((await tick(0, 1)).resume.rest.totalSec).toBe(45);
  await changePreferences(db, { restTimer: false });
  expect((await tick(0, 2)).resume.rest).toBeNull();
});

test('a tick reads nothing of the session, and what is kept in memory is what is on disk', async () => {
  await tick(0, 1);
  calls = [];
  const kept = await tick(0, 2);
  expect(calls.length).toBe(2);
  await db.read(async (sql) => sql.cache.clear());
  expect((await loadOpenSession(db)).open).toEqual(kept);
});

test.each([
  ['Stop', (stale) => stopSession(stale, open.session.id)],
  ['a skip', (stale) => editSession(stale, (held) => setSkipped(held, open.exercises[1].id, true))],
  ['an added row', (stale) => editSession(stale, (held) => addRow(held, open.exercises[1].id))],
  ['Called away', (stale) => editSession(stale, (held, { now }) => pauseSession(held, now))],
  ['a change of place', (stale) => moveSession(stale, 'home')],
  [
    'a swap',
    (stale) =>
      swapInSession(stale, {
        sessionExerciseId: open.exercises[1].id,
        exerciseId: 'push_up',
        keepInPlan: false,
      }),
  ],
])('%s on a phone that never saw the finish undoes nothing', async (_name, act) => {
  const { id, startedAt } = open.session;
  await tick(0, 1, 12);
  const stale = await newPhone();
  await send(db, stale);
  for (const [order, number] of [
    [0, 2],
    [0, 3],
    [1, 1],
    [1, 2],
    [1, 3],
  ])
    await tick(order, number, 12);
  await completeSession(db, id, suggestedFeedback(outingsOf(await requestRating(db)), 'easy'));
  await mendSession(db, id, { startedAt: startedAt - WEEK_MS });
  const outcome = async () => ({
    ...(await targets(db)),
    session: (await db.read((sql) => readSessionLog(sql, id))).session,
  });
  const finished = await outcome();
  expect(finished.session).toMatchObject({ rating: 'easy', startedAt: startedAt - WEEK_MS });

  await act(stale);
  await send(stale, db);
  expect(await outcome()).toEqual(finished);
  await send(db, stale);
  expect((await loadOpenSession(stale)).open).toBeNull();
});
