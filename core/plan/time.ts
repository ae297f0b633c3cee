import type { Exercise } from '../model/exercise';
import type { RepRange } from '../model/vocabulary';

/** All that decides how long a lift takes. */
export interface Timed extends RepRange {
  readonly exercise: Exercise;
  readonly sets: number;
  readonly restSec: number;
}

const WARM_UP_SEC = 300;
const SET_UP_SEC = 60;
const REP_SEC = 3;
const REST_STEP_SEC = 15;
const SHORTEST_REST_SEC = 60;
export const FEWEST_EXERCISES = 3;
const MOST_EXERCISES = 8;

export function exerciseCount(sessionMinutes: number): number {
  return Math.min(MOST_EXERCISES, Math.max(FEWEST_EXERCISES, Math.floor((sessionMinutes - 5) / 8)));
}

/** One set of this many reps, or of a hold of this many seconds, on both sides where it has two. */
export function setSec({ countedIn, oneSided }: Exercise, count: number): number {
  return count * (countedIn === 'seconds' ? 1 : REP_SEC) * (oneSided ? 2 : 1);
}

/** The next exercise is set up during the rest that follows a lift's last set. `pace` is the user's own. */
export function estimateMinutes(lifts: readonly Timed[], pace = 1): number {
  const liftingSec = lifts.reduce((sum, { exercise, sets, repMin, repMax, restSec }, index) => {
    const beforeSec = Math.max(SET_UP_SEC, lifts[index - 1]?.restSec ?? 0);
    return sum + beforeSec + sets * setSec(exercise, (repMin + repMax) / 2) + (sets - 1) * restSec;
  }, 0);
  return Math.ceil((WARM_UP_SEC + liftingSec * pace) / 60);
}

/** Every rest a step shorter, down to a minute or to `floorSec`. Undefined when none can be. */
export function withShorterRests<T extends Timed>(
  lifts: readonly T[],
  floorSec: (lift: T) => number | undefined = () => undefined,
): T[] | undefined {
  const shorter = lifts.map((lift) => {
    const restSec = Math.max(floorSec(lift) ?? SHORTEST_REST_SEC, lift.restSec - REST_STEP_SEC);
    return restSec < lift.restSec ? { ...lift, restSec } : lift;
  });
  return shorter.some((lift, index) => lift !== lifts[index]) ? shorter : undefined;
}

/** Shortens every rest a step at a time until the session fits, or no rest is over a minute. */
export function fitRests<T extends Timed>(lifts: readonly T[], minutes: number): readonly T[] {
  const shorter = estimateMinutes(lifts) > minutes && withShorterRests(lifts);
  return shorter ? fitRests(shorter, minutes) : lifts;
}
