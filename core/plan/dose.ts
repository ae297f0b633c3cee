import type { Exercise } from '../model/exercise';
import type { PlanInputs } from '../model/profile';
import { GOAL_RANGE, type Experience, type RepRange } from '../model/vocabulary';

export const SETS_BY_EXPERIENCE: Readonly<Record<Experience, number>> = { new: 2, some: 3, experienced: 4 };

const HOLD_RANGE_SEC: Readonly<Record<Experience, RepRange>> = {
  new: { repMin: 20, repMax: 40 },
  some: { repMin: 30, repMax: 60 },
  experienced: { repMin: 45, repMax: 75 },
};

/** The range that an exercise has unless the user sets another. */
export function defaultRange(
  { goal, experience }: Pick<PlanInputs, 'goal' | 'experience'>,
  { countedIn }: Exercise,
): RepRange {
  return countedIn === 'seconds' ? HOLD_RANGE_SEC[experience] : GOAL_RANGE[goal];
}
