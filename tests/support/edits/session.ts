import { addLift } from '@/core/session/addLift';
import { addRow, setSkipped } from '@/core/session/logging';
import { pauseSession } from '@/core/session/pause';
import { doneSetsOf, slotsOf } from '@/core/session/slots';
import { swapIds } from '@/core/session/swap';
import { readSessionLogs } from '@/db/sessionLogs';
import { completeSession } from '@/services/session/ending';
import {
  editSession,
  loadOpenSession,
  moveSession,
  saveSet,
  swapInSession,
} from '@/services/session/logging';
import { changePreferences, loadTrainingState } from '@/services/training/state';

/** The session that was open when the edits began. Another edit may have ended it since. */
function fifthSession(db) {
  return db.read(async (sql) => {
    const rows = await sql.all(
      `SELECT id FROM records WHERE entity = 'session' AND payload ->> 'source' = 'plan'`,
    );
    const logs = await readSessionLogs(
      sql,
      rows.map(({ id }) => id),
    );
    return logs.sort((a, b) => b.session.sequence - a.session.sequence)[0];
  });
}

/** An edit of the open session. `make` is given the session, and `isIn` its log afterwards. */
function inSession(name, touches, make, isIn) {
  return {
    name,
    touches: touches.map((touch) => `open session: ${touch}`),
    make: async (db) => make(db, (await loadOpenSession(db)).open),
    holds: async (db) => isIn(await fifthSession(db)),
  };
}

const liftAt = (log, order) => slotsOf(log)[order].exercise;

async function addAndTick(db, exerciseId, set) {
  const open = await editSession(db, (held, { newId }, state) => addLift(state, held, exerciseId, newId()));
  const { exercise } = slotsOf(open).find((slot) => slot.exercise.order === open.resume.order);
  await saveSet(db, { sessionExerciseId: exercise.id, number: 1 }, set);
}

export const SESSION_EDITS = [
  {
    name: 'turn the rest timer off',
    touches: ['rest timer'],
    make: (db) => changePreferences(db, { restTimer: false }),
    holds: async (db) => !(await loadTrainingState(db)).preferences.restTimer,
  },
  inSession(
    'log a warm-up',
    ['first lift'],
    async (db, open) => {
      const sessionExerciseId = liftAt(open, 0).id;
      await editSession(db, (held) => addRow(held, sessionExerciseId, true));
      await saveSet(db, { sessionExerciseId, number: 1, warmUp: true }, { weightKg: 20, reps: 7 });
    },
    (log) => doneSetsOf(log).some((set) => set.warmUp && set.reps === 7),
  ),
  inSession(
    'add a hold to the session and log it',
    ['hold'],
    (db) => addAndTick(db, 'wall_sit', { weightKg: 0, reps: 47 }),
    (log) => doneSetsOf(log).some((set) => set.seconds === 47),
  ),
  inSession(
    'add an assisted lift to the session and log it',
    ['assisted lift'],
    (db) => addAndTick(db, 'assisted_dip', { weightKg: 35, reps: 6 }),
    (log) => doneSetsOf(log).some((set) => set.assistKg === 35),
  ),
  inSession(
    'swap a lift for today',
    ['second lift'],
    async (db, open) => {
      const [exerciseId] = swapIds(await loadTrainingState(db), open, slotsOf(open)[1]);
      await swapInSession(db, { sessionExerciseId: liftAt(open, 1).id, exerciseId, keepInPlan: false });
    },
    (log) => liftAt(log, 1).swappedFromId !== null,
  ),
  inSession(
    'skip a lift',
    ['third lift'],
    (db, open) => editSession(db, (held) => setSkipped(held, liftAt(open, 2).id, true)),
    (log) => liftAt(log, 2).skipped,
  ),
  inSession(
    'go on at the other place',
    ['second lift', 'third lift'],
    (db, open) => moveSession(db, open.session.place === 'gym' ? 'home' : 'gym'),
    (log) => liftAt(log, 3).place !== log.session.place,
  ),
  {
    ...inSession(
      'get called away, and finish with what was done',
      [],
      async (db, open) => {
        await editSession(db, (held, { now }) => pauseSession(held, now));
        await completeSession(db, open.session.id, { rating: 'right', ticked: [], options: {} });
      },
      ({ session }) => session.status === 'completed' && session.cutShort === true,
    ),
    touches: ['open session: end', 'rotation'],
  },
];
