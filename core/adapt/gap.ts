import type { LiftTarget } from '../model/change';
import { GOAL_RANGE } from '../model/vocabulary';
import { equivalentReps } from '../weights/epley';
import { TOLERANCE_KG } from '../weights/units';

import { withTop } from './reps';
import type { Situation } from './situation';

/** A weight over this many times the last one is a wide gap. */
const WIDE_GAP = 1.25;
/** What a tired day may take off a set. */
const SPARE_REPS = 2;

export function isWideGap(lighterKg: number, heavierKg: number): boolean {
  return heavierKg > lighterKg * WIDE_GAP + TOLERANCE_KG;
}

/** The target with a top that shows the next weight up to be within reach, on a tired day too. */
export function leadingUp({ loadable, goal }: Situation, target: LiftTarget): LiftTarget {
  const nextKg = loadable.above(target.weightKg) ?? target.weightKg;
  const reps = equivalentReps(GOAL_RANGE[goal].repMin + SPARE_REPS, nextKg, target.weightKg);
  return withTop(target, Math.round(reps));
}
