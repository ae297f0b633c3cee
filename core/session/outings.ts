import type { DoneSet, Outing } from '../model/outing';
import { liftId } from '../model/prescription';
import { asShown, type Session, type SessionExercise, type SessionLog } from '../model/session';

import { liftsOf, slotsOf, type Lift, type SetRow } from './slots';

/** The work sets that are done in these rows. */
export function shownSets(rows: readonly SetRow[]): DoneSet[] {
  return rows.flatMap(({ log }) => (log?.done && !log.warmUp ? [asShown(log)] : []));
}

function askedOf(lift: SessionExercise): Outing['asked'] {
  const { sets, repMin, repMax, targetReps, targetWeightKg, rampKg, isGuess, usual, weightsKey, tooHardKg } =
    lift;
  return { sets, repMin, repMax, targetReps, targetWeightKg, rampKg, isGuess, usual, weightsKey, tooHardKg };
}

export function outingOf(session: Session, { exercise, rows }: Lift): Outing {
  const { id, sessionId, order, exerciseId, place } = exercise;
  return {
    id,
    sessionId,
    sequence: session.sequence,
    order,
    exerciseId,
    place,
    lighter: session.lighter,
    asked: session.source === 'plan' && exercise.repMax > 0 ? askedOf(exercise) : undefined,
    tookOver: exercise.swapNumber > 0,
    standsIn: exercise.swappedFromId !== null,
    setsDue: exercise.sets - exercise.swappedOutSets,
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
  for (const outing of liftsOf(slotsOf(log)).map((lift) => outingOf(log.session, lift))) {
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
