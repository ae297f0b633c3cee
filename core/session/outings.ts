import type { DoneSet, Outing } from '../model/outing';
import { liftId } from '../model/prescription';
import { asShown, type Session, type SessionExercise, type SessionLog } from '../model/session';
import { timingOf } from '../plan/pace';

import { isCutShort } from './pause';
import { liftsOf, slotsOf, type Lift, type SetRow } from './slots';

/** The sets that are done in these rows. */
export function shownSets(rows: readonly SetRow[]): DoneSet[] {
  return rows.flatMap(({ log }) => (log?.done ? [asShown(log)] : []));
}

function askedOf(lift: SessionExercise): Outing['asked'] {
  const { sets, repMin, repMax, targetReps, targetWeightKg, rampKg, isGuess, usual, weightsKey, tooHardKg } =
    lift;
  return { sets, repMin, repMax, targetReps, targetWeightKg, rampKg, isGuess, usual, weightsKey, tooHardKg };
}

/** Sets that passed to another lift, or that the user was called away from, were never due. */
function setsDue({ exercise, rows, current }: Lift, cutShort: boolean): number {
  const due = exercise.sets - exercise.swappedOutSets;
  const reached = current && (exercise.skipped ? !exercise.added : !cutShort);
  return reached ? due : Math.min(due, shownSets(rows).length);
}

export function outingOf(session: Session, lift: Lift, cutShort = false): Outing {
  const { exercise, rows } = lift;
  const { id, sessionId, order, exerciseId, place } = exercise;
  return {
    id,
    sessionId,
    sequence: session.sequence,
    // Mending a session's date does not move the rotation.
    templateIndex:
      session.rating && !session.firstStartedAt ? (session.templateIndex ?? undefined) : undefined,
    order,
    exerciseId,
    place,
    lighter: session.lighter,
    asked: session.source === 'plan' && exercise.repMax > 0 ? askedOf(exercise) : undefined,
    tookOver: exercise.tookOver ?? exercise.swapNumber > 0,
    standsIn: exercise.swappedFromId !== null || exercise.added?.inPlan === false,
    setsDue: setsDue(lift, cutShort),
    sets: shownSets(rows),
    rating: session.rating,
    decision: session.decisions[id],
  };
}

/**
 * What the training rules are given: one outing for each lift, in the session's order. A lift that was swapped
 * out before any set plays no part, and one that comes up twice is one outing.
 */
export function outingsOf(log: SessionLog): Outing[] {
  const outings = new Map<string, Outing>();
  for (const lift of liftsOf(slotsOf(log))) {
    const outing = { ...outingOf(log.session, lift, isCutShort(log)), timing: timingOf(log, lift.exercise) };
    const first = outings.get(liftId(outing));
    const sets = [...(first?.sets ?? []), ...outing.sets];
    outings.set(liftId(outing), {
      ...(first ?? outing),
      sets,
      setsDue: (first?.setsDue ?? 0) + outing.setsDue,
    });
  }
  return [...outings.values()];
}
