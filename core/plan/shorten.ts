import { needsWeight } from '../model/vocabulary';
import { estimateMinutes, FEWEST_EXERCISES, withShorterRests, type Timed } from './time';

/** A weighted compound lift loses sets, and never rest under this. */
const HEAVY_REST_SEC = 120;

function heavyRestSec({ exercise }: Timed): number | undefined {
  return exercise.isCompound && needsWeight(exercise.load) ? HEAVY_REST_SEC : undefined;
}

function withoutLast<T>(lifts: readonly T[], fewest: number): T[] | undefined {
  return lifts.length > fewest ? lifts.slice(0, -1) : undefined;
}

/** Takes a set from the lift with the most, the later of equals, so that the first lift keeps most. */
function withoutSet<T extends Timed>(lifts: readonly T[]): T[] | undefined {
  const counts = lifts.map(({ sets }) => sets);
  const most = Math.max(...counts);
  if (most <= 1) return undefined;
  return lifts.map((lift, index) =>
    index === counts.lastIndexOf(most) ? { ...lift, sets: most - 1 } : lift,
  );
}

/** For a day that is short on time. It makes the least harmful cut that is left until the session fits. */
export function shorten<T extends Timed>(lifts: readonly T[], minutes: number, pace: number): readonly T[] {
  if (estimateMinutes(lifts, pace) <= minutes) return lifts;
  const cut =
    withoutLast(lifts, FEWEST_EXERCISES) ??
    withShorterRests(lifts, heavyRestSec) ??
    withoutSet(lifts) ??
    withoutLast(lifts, 1);
  return cut ? shorten(cut, minutes, pace) : lifts;
}
