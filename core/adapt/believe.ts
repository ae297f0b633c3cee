import type { Exercise } from '../model/exercise';
import type { DoneSet, Outing } from '../model/outing';
import { sameWeight } from '../weights/units';

import {
  asAsked,
  decidedIn,
  fromFirstOuting,
  fromSets,
  LIGHT_SHARE,
  usualKg,
  type Asked,
  type Evidence,
} from './evidence';
import { effortOf, type Effort } from './scale';
import { bestSet, heaviestKg, workSets } from './sets';

const SLIP_SHARE = 1.5;
const SMALL_STEP_KG = 2.5;

/** A full set with over half more than was asked for is more likely a slip of the thumb. */
function isSlip({ weightKg, reps }: DoneSet, asked: Asked, exercise: Exercise, effort: Effort): boolean {
  // A guess can be far out, so there the test is a weight that hardly anyone lifts.
  const isPlausible = asked.isGuess
    ? weightKg <= (4 * exercise.startWeightKg.experienced || Infinity)
    : weightKg <= usualKg(asked) + SMALL_STEP_KG || reps < asked.repMin;
  return !isPlausible && effort.ratio(usualKg(asked), weightKg) > SLIP_SHARE + 1e-9;
}

function gainsOn(before: Evidence, now: Evidence, effort: Effort): boolean {
  return (
    before.kind !== 'sets' ||
    !sameWeight(before.weightKg, now.weightKg) ||
    now.reps >= before.reps + effort.rep
  );
}

function afterPlanned(
  before: Evidence | undefined,
  outing: Outing,
  asked: Asked,
  exercise: Exercise,
): Evidence {
  const effort = effortOf(exercise);
  const decided = decidedIn(outing);
  const standing =
    before && decided === 'hold' ? { ...before, doubtedKg: undefined } : asAsked(outing, asked);
  const isStopped = outing.rating === null;
  if (outing.sets.length === 0 || (isStopped && !asked.isGuess)) return standing;

  // The user agrees to a doubted weight by saying so, or by lifting about the same again.
  const isAgreed = (kg: number): boolean => {
    const again = before?.doubtedKg === undefined ? 0 : effort.ratio(before.doubtedKg, kg);
    return outing.decision?.option === 'lifted' || (again >= LIGHT_SHARE && again <= 1 / LIGHT_SHARE);
  };
  const slips = workSets(outing, effort).filter(
    (set) => isSlip(set, asked, exercise, effort) && !isAgreed(set.weightKg),
  );
  const sets = outing.sets.map((set) =>
    slips.includes(set) ? { ...set, weightKg: asked.targetWeightKg } : set,
  );
  const read = asked.isGuess ? fromFirstOuting : fromSets;
  const shown = { ...read({ ...outing, sets }, asked, effort), doubtedKg: heaviestKg(slips, effort) };

  const share = effort.ratio(usualKg(asked), shown.weightKg);
  if (outing.lighter && share < 1 + 1e-9 && shown.kind !== 'best') {
    return decided === 'harder' ? (before ?? { ...standing, decided: 'hold' }) : standing;
  }
  if (asked.isGuess) return { ...shown, isGuess: shown.isGuess || slips.length > 0 };

  if (share < 1 && decided !== 'easier' && !isAgreed(shown.weightKg)) {
    if (share < LIGHT_SHARE && !shown.failedHeavier) return { ...standing, doubtedKg: shown.weightKg };
    // The user said that this was not the hard one, so a lighter set does not ease it.
    if (outing.rating === 'hard') return standing;
  }
  return {
    ...shown,
    flatOutings: before && !gainsOn(before, shown, effort) ? (before.flatOutings ?? 0) + 1 : 0,
  };
}

/** The evidence after one more outing. One that shows nothing new leaves it as it was. */
export function afterOuting(
  before: Evidence | undefined,
  outing: Outing,
  exercise: Exercise,
): Evidence | undefined {
  if (outing.asked) return afterPlanned(before, outing, outing.asked, exercise);
  const best = bestSet(outing.sets, effortOf(exercise));
  if (!best) return before;
  return {
    sequence: outing.sequence,
    weightKg: best.weightKg,
    reps: best.reps,
    decided: 'hold',
    kind: 'best',
    isGuess: before?.isGuess ?? !before,
  };
}
