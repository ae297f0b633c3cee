import type { Preferences } from '../model/preferences';
import type { DoneSet } from '../model/outing';
import type { Place, Units } from '../model/vocabulary';

import { loadableFor } from './loadable';
import { barSetAt, loadings } from './plates';
import { fromKg } from './units';

const STANDARD_PLATES: Readonly<Record<Units, readonly number[]>> = {
  kg: [20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 25, 10, 5, 2.5],
};

/** The share of the working weight and the reps of each warm-up set. The first is the empty bar. */
const RAMP = [
  { share: 0, reps: 10 },
  { share: 0.5, reps: 5 },
  { share: 0.7, reps: 3 },
  { share: 0.85, reps: 2 },
];

/** In the unit that the plates are marked in. */
export interface BarLoading {
  readonly units: Units;
  readonly bar: number;
  /** For one side, heaviest first. */
  readonly plates: readonly number[];
}

function standardSide(sideWeight: number, units: Units): number[] | undefined {
  const plates: number[] = [];
  let left = sideWeight;
  for (const plate of STANDARD_PLATES[units]) {
    for (; left > plate - 0.001; left -= plate) plates.push(plate);
  }
  return Math.abs(left) < 0.001 ? plates : undefined;
}

/** Undefined when the weight can't be loaded exactly. */
export function platesPerSide(
  preferences: Preferences,
  place: Place,
  weightKg: number,
): BarLoading | undefined {
  const set = barSetAt(preferences, place);
  const { units, bar } = set;
  const total = fromKg(weightKg, units);
  const plates = set.pairs ? loadings(set).get(total) : standardSide((total - bar) / 2, units);
  return plates && { units, bar, plates };
}

/** Loadable sets that lead up to a barbell's working weight. None when that is the empty bar. */
export function warmUpSets(preferences: Preferences, place: Place, weightKg: number): DoneSet[] {
  const loadable = loadableFor(preferences, place, 'barbell');
  const barKg = loadable.atMost(0);
  const sets: DoneSet[] = [];
  for (const { share, reps } of RAMP) {
    const stepKg = loadable.nearest(weightKg * share);
    const lastKg = sets.at(-1)?.weightKg ?? -Infinity;
    // A step under half a bar's weight is not worth changing plates for.
    if (stepKg < weightKg && stepKg - lastKg >= barKg / 2) sets.push({ weightKg: stepKg, reps });
  }
  return sets;
}
