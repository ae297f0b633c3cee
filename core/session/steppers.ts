import { MAX_HOLD_SEC } from '../input/set';
import type { Exercise } from '../model/exercise';
import { MAX_REPS } from '../model/vocabulary';
import type { Loadable } from '../weights/loadable';

import type { Entry, Typing } from './entries';

export const HOLD_STEP_SEC = 5;

/** One loadable weight up or down. Undefined at either end. */
export function steppedWeight({ set }: Entry, loadable: Loadable, by: 1 | -1): Typing | undefined {
  const kg = by > 0 ? loadable.above(set.weightKg) : loadable.below(set.weightKg);
  return kg === undefined ? undefined : { weight: { kg } };
}

/** One rep, or a few seconds of a hold, up or down. Undefined at either end. */
export function steppedCount({ set }: Entry, { countedIn }: Exercise, by: 1 | -1): Typing | undefined {
  const [step, most] = countedIn === 'seconds' ? [HOLD_STEP_SEC, MAX_HOLD_SEC] : [1, MAX_REPS];
  const count = Math.max(0, Math.min(most, set.reps + by * step));
  return count === set.reps ? undefined : { reps: String(count) };
}
