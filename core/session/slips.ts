import type { Exercise } from '../model/exercise';
import type { DoneSet } from '../model/outing';
import type { Prescription } from '../model/prescription';

const SLIP_MULTIPLE = 3;
/** A light first guess can give this many, whatever the range. */
const PLAUSIBLE_COUNT = 25;

/** A gentle word about a number that looks like a slip of the thumb. It never stops the tick. */
export function slipHint(
  set: DoneSet,
  lift: Pick<Prescription, 'repMax'>,
  { countedIn }: Exercise,
  lastTime: readonly DoneSet[],
): string | undefined {
  const heaviestKg = Math.max(0, ...lastTime.map((last) => last.weightKg));
  if (heaviestKg > 0 && set.weightKg >= SLIP_MULTIPLE * heaviestKg)
    return `That is ${Math.round(set.weightKg / heaviestKg)} times last time’s weight.`;
  const usual = Math.max(1, lift.repMax, ...lastTime.map((last) => last.reps));
  if (set.reps <= PLAUSIBLE_COUNT || set.reps < SLIP_MULTIPLE * usual) return undefined;
  return `That is ${Math.round(set.reps / usual)} times your usual ${countedIn === 'seconds' ? 'hold' : 'reps'}.`;
}
