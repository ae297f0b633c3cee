import { prescribe, type Request } from '../adapt/prescribe';
import { liftId } from '../model/prescription';
import type { SessionExercise, SessionLog } from '../model/session';
import type { TrainingState } from '../model/state';

import { sessionExerciseFor } from './lifecycle';
import { withRecord, type OpenSession } from './openSession';
import { withSetsSoFar } from './refit';
import { endRest, ownRest } from './rest';
import { isDone, liftOf, openRows, versionsAt, type Slot } from './slots';

type Wanted = Pick<Request, 'exerciseId' | 'place'>;

/** A lift that is new to the session, with its own weight and its own rest. */
export function newLift(
  state: TrainingState,
  log: SessionLog,
  wanted: Wanted & Pick<Request, 'sets'>,
  position: Pick<SessionExercise, 'id' | 'order' | 'swapNumber'>,
): SessionExercise {
  const { id: sessionId, lighter } = log.session;
  const rest = ownRest(state, wanted);
  const prescription = prescribe(withSetsSoFar(state, log), { ...wanted, ...rest, lighter });
  return { ...sessionExerciseFor(prescription, { ...position, sessionId, swappedFromId: null }), ...rest };
}

/** A lift as it was left, with as many open rows as its slot has now. */
function returned(log: SessionLog, lift: SessionExercise, rows: number): SessionExercise {
  const left = liftOf(lift, log.sets, true);
  const tookOver = lift.tookOver ?? lift.swapNumber > 0;
  if (openRows(left) === rows) return { ...lift, tookOver };
  const done = left.rows.filter(isDone).map(({ number }) => number);
  let rowCount = 0;
  for (let found = 0; found < rows;) if (!done.includes(++rowCount)) found++;
  const gone = openRows(left) - rows;
  const swappedOutSets = Math.max(0, Math.min(lift.sets - done.length, lift.swappedOutSets + gone));
  return { ...lift, tookOver, rowCount, swappedOutSets };
}

/** The lift that would take a slot's open rows: the one that the slot held before, or else a new one. */
export function successor(
  state: TrainingState,
  log: SessionLog,
  slot: Slot,
  wanted: Wanted,
  id: string,
): SessionExercise {
  const { order, swapNumber, skipped, added } = slot.exercise;
  const sets = Math.max(1, openRows(slot));
  const before = versionsAt(log, order).findLast((lift) => liftId(lift) === liftId(wanted));
  const lift = before
    ? returned(log, before, sets)
    : {
        ...newLift(state, log, { ...wanted, sets }, { id, order, swapNumber }),
        tookOver: true,
        added: added && { inPlan: false },
      };
  return { ...lift, swapNumber: swapNumber + 1, skipped };
}

/** Puts a lift in its slot. The one that it replaces is not touched, so it can come back as it was. */
export function withLift(open: OpenSession, lift: SessionExercise): OpenSession {
  const changed = { ...open, exercises: withRecord(open.exercises, lift) };
  return open.resume.rest?.holdSec === undefined ? changed : endRest(changed);
}
