import { blankLog } from '@/core/past/mend';
import { durationSec } from '@/core/session/length';
import { doneSetsOf } from '@/core/session/slots';
import { readSessionLog } from '@/db/sessionLogs';
import { logPastSession, mendSession } from '@/services/history/mending';
import { deleteSession, loadHistoryPage, undoDeletion } from '@/services/history/sessions';

const MINUTE_MS = 60_000;

/** The edits work on the four sessions that the user began with, oldest first. These are found by their names. */
async function sessionNamed(db, letter) {
  const { sessions } = await loadHistoryPage(db, null);
  const listed = sessions.findLast(({ name, source }) => source === 'plan' && name === `Session ${letter}`);
  return listed && db.read((sql) => readSessionLog(sql, listed.id));
}

/** Work sets by number within the lift at `order`, taken out or not. */
function setOf(log, order, number) {
  const lift = log.exercises.find((each) => each.order === order);
  const set = log.sets.find(
    (each) => each.sessionExerciseId === lift.id && each.setNumber === number && !each.warmUp,
  );
  return { set, address: { id: set?.id, sessionExerciseId: lift.id, exerciseId: lift.exerciseId } };
}

/** An edit of Session B. `mendOf` makes it, and `isIn` finds it in the session. */
function mending(name, touch, mendOf, isIn) {
  return {
    name,
    touches: [`past session B: ${touch}`],
    async make(db) {
      const log = await sessionNamed(db, 'B');
      await mendSession(db, log.session.id, mendOf(log));
    },
    holds: async (db) => isIn(await sessionNamed(db, 'B')),
  };
}

const hasSet = (log, id) => doneSetsOf(log).some((set) => set.id === id);

export const HISTORY_EDITS = [
  mending(
    'mend a past set',
    'first set',
    (log) => ({ sets: [{ ...setOf(log, 0, 1).address, shown: { reps: 37 } }] }),
    (log) => setOf(log, 0, 1).set.reps === 37,
  ),
  mending(
    'take a past set out',
    'second set',
    (log) => ({ sets: [{ ...setOf(log, 0, 2).address, shown: null }] }),
    (log) => !setOf(log, 0, 2).set.done,
  ),
  mending(
    'add a set to a past session',
    'added set',
    (log) => ({ sets: [{ ...setOf(log, 0, 1).address, id: 'added-set', shown: { weightKg: 20, reps: 5 } }] }),
    (log) => hasSet(log, 'added-set'),
  ),
  mending(
    'add an exercise to a past session',
    'added exercise',
    () => ({
      sets: [
        {
          id: 'added-hold',
          sessionExerciseId: 'added-lift',
          exerciseId: 'wall_sit',
          shown: { weightKg: 0, reps: 40 },
        },
      ],
    }),
    (log) => hasSet(log, 'added-hold') && log.exercises.some(({ exerciseId }) => exerciseId === 'wall_sit'),
  ),
  mending(
    "change a past session's date",
    'date',
    ({ session }) => ({ startedAt: session.startedAt - 7 * MINUTE_MS }),
    ({ session }) => session.firstStartedAt - session.startedAt === 7 * MINUTE_MS,
  ),
  mending(
    "change a past session's duration",
    'duration',
    () => ({ durationSec: 73 * 60 }),
    (log) => durationSec(log) === 73 * 60,
  ),
  {
    name: 'log a session afterwards',
    touches: ['logged session'],
    async make(db) {
      const startedAt = (await sessionNamed(db, 'B')).session.startedAt - 600 * MINUTE_MS;
      const blank = blankLog({ id: 'logged', name: 'Extra session', focus: '', place: 'home', startedAt });
      const set = { id: 'logged-set', sessionExerciseId: 'logged-lift', exerciseId: 'wall_sit' };
      await logPastSession(db, blank, { sets: [{ ...set, shown: { weightKg: 0, reps: 30 } }] });
    },
    holds: async (db) => (await loadHistoryPage(db, null)).sessions.some(({ id }) => id === 'logged'),
  },
  {
    name: 'delete a past session',
    touches: ['past session C'],
    make: async (db) => deleteSession(db, (await sessionNamed(db, 'C')).session.id),
    holds: async (db) => (await sessionNamed(db, 'C')) === undefined,
  },
  {
    name: 'delete a past session and undo it',
    touches: ['past session D'],
    async make(db) {
      await deleteSession(db, (await sessionNamed(db, 'D')).session.id);
      await undoDeletion(db);
    },
    holds: async (db) => (await sessionNamed(db, 'D')) !== undefined,
  },
];
