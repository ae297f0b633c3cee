import type { Change, LiftTarget } from '../model/change';
import { progressId, type LiftProgress } from '../model/progress';
import type { Goal, Place } from '../model/vocabulary';
import { TOLERANCE_KG } from '../weights/units';

import { asDone, type Situation } from './situation';

function recordOf(place: Place, goal: Goal, { weightKg, ...target }: LiftTarget): LiftProgress {
  return { id: progressId(place, target.exerciseId), place, goal, targetWeightKg: weightKg, ...target };
}

/** What the lift itself goes back to. One that is left far out of reach will return at its lighter weight. */
function ownTarget(at: Situation, change: Change | undefined): LiftTarget {
  if (change?.route !== 'variation') return change?.to ?? asDone(at);
  const lighter = change.offers.find(({ route }) => route === 'weight');
  return change.cause === 'hard' && at.fellFarShort && lighter ? lighter.to : asDone(at);
}

/** The weight that was too hard is remembered until the lift is past it. */
function setback(at: Situation, change: Change | undefined, weightKg: number): Partial<LiftProgress> {
  const eased = change?.cause === 'hard' && (change.route === 'weight' || weightKg < asDone(at).weightKg);
  const easedFromKg = eased ? at.from.weightKg : at.memory?.easedFromKg;
  return easedFromKg === undefined || weightKg > easedFromKg + TOLERANCE_KG ? {} : { easedFromKg };
}

function ownRecord(at: Situation, change: Change | undefined): LiftProgress {
  const { lift, memory } = at;
  const moved = change?.route === 'variation';
  const target = ownTarget(at, change);
  return {
    ...recordOf(lift.place, at.goal, target),
    ...setback(at, change, target.weightKg),
    ...(lift.isGuess && lift.doneSets.length === 0 && { isGuess: true }),
    ...((memory?.steppedDown || (moved && change.cause === 'hard')) && { steppedDown: true }),
    ...(at.staysUnweighted && { staysUnweighted: true }),
  };
}

function variationRecord({ state, lift }: Situation, to: LiftTarget): LiftProgress {
  const record = recordOf(lift.place, state.profile.goal, to);
  return { ...(state.progress[record.id] ?? { isGuess: true }), ...record };
}

function isSameRecord(a: LiftProgress, b: LiftProgress | undefined): boolean {
  return (
    b !== undefined &&
    (Object.keys({ ...a, ...b }) as (keyof LiftProgress)[]).every((key) => a[key] === b[key])
  );
}

/** The records that differ after a lift's change: its own, and that of the variation it moves to. */
export function recordsAfter(at: Situation, change: Change | undefined): LiftProgress[] {
  const records = [ownRecord(at, change)];
  if (change?.route === 'variation') records.push(variationRecord(at, change.to));
  return records.filter((record) => !isSameRecord(record, at.state.progress[record.id]));
}
