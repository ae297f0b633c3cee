import { sameWeight } from '../weights/units';

import type { Evidence } from './evidence';
import type { Today } from './scale';
import { fits, withinRange } from './sets';

/** A found weight may be rounded up by this much, which is about one rep. */
export const ROUNDING_UP = 1.035;
/** What "10+" to spare stands for. It says only that the weight is far too light, so the weight rises by a third. */
export const MANY_SPARE = 16;
export const BIGGEST_RISE = 4 / 3;

/** One set is all that was shown, and later sets come out shorter, so the weight is fitted to the top of the range. */
function fromBestSet(shown: Evidence, { scale, range, exercise }: Today): Evidence {
  const { weightKg, reps, decided, spare = 0, everySet = 0 } = shown;
  // How much weight suits a bodyweight lift depends on the body, so the first is added at a ceiling and not by formula.
  const isUnweighted = exercise.load === 'bodyweight' && weightKg === 0;
  if (isUnweighted) return shown;
  if (fits({ weightKg, reps }, range, scale)) {
    const middleKg = scale.roundDown(scale.weightFor(weightKg, reps, (range.repMin + range.repMax) / 2));
    const isEased =
      shown.isTight && scale.isHarder(weightKg, middleKg) && scale.ratio(weightKg, middleKg) > 0.85;
    return isEased ? { ...shown, weightKg: middleKg, kind: 'aim', weightsKey: scale.key } : shown;
  }
  const stepFollows = decided !== 'hold' || everySet >= range.repMax;
  const converted = scale.weightFor(weightKg, reps, range.repMax);
  const rise = Math.max(scale.ratio(weightKg, converted), spare >= MANY_SPARE ? BIGGEST_RISE : 0);
  const fitted = scale.roundDown(scale.times(weightKg, rise * (stepFollows ? 1 : ROUNDING_UP)));
  // Where no weight is as far off as the reps ask for, the reps stay with the weight that was lifted.
  const isStuck = reps > range.repMax ? !scale.isHarder(fitted, weightKg) : !scale.isHarder(weightKg, fitted);
  if (isStuck) return shown;
  const spareReps = reps === 0 ? 0 : Math.max(0, scale.repsAt(weightKg, reps, fitted) - range.repMax);
  return {
    ...shown,
    weightKg: fitted,
    reps: range.repMin + spareReps,
    spare: 0,
    kind: 'aim',
    weightsKey: scale.key,
  };
}

/** The goal or the user's own range has changed since the lift was done. */
function fromOtherRange(shown: Evidence, { scale, range }: Today): Evidence {
  const { weightKg, reps, decided } = shown;
  if (reps === withinRange(reps, range)) return shown;
  const converted = scale.weightFor(weightKg, reps, range.repMin);
  // What was too hard is eased from the weight itself, even where fewer reps would allow more.
  const fitted = scale.roundDown(
    decided === 'easier' && scale.isHarder(converted, weightKg) ? weightKg : converted,
  );
  const fittedReps = sameWeight(fitted, weightKg) ? reps : scale.repsAt(weightKg, reps, fitted);
  const everySet = shown.everySet && Math.max(shown.everySet, sameWeight(fitted, weightKg) ? reps : 0);
  return { ...shown, everySet, weightKg: fitted, reps: fittedReps, rampKg: [], weightsKey: scale.key };
}

/** The evidence restated for today's range, by Epley's formula. A ceiling that was earned stays earned. */
export function inRange(shown: Evidence, today: Today): Evidence {
  const { range } = today;
  const { asked, everySet = 0 } = shown;
  if (!asked || (asked.usual.repMin === range.repMin && asked.usual.repMax === range.repMax)) {
    return shown.kind === 'best' ? fromBestSet(shown, today) : shown;
  }
  const kind = shown.kind === 'carried' ? 'aim' : shown.kind;
  const restated = {
    ...shown,
    kind,
    asked: undefined,
    everySet: everySet >= asked.usual.repMax ? range.repMax : undefined,
  };
  return kind === 'best' ? fromBestSet(restated, today) : fromOtherRange(restated, today);
}
