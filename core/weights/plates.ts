import type { Preferences } from '../model/preferences';
import { MAX_WEIGHT_KG, type Place, type Units } from '../model/vocabulary';

import { fromKg } from './units';

const STANDARD_BAR: Readonly<Record<Units, number>> = { kg: 20, lb: 45 };

/** A bar and its plates, in the unit they are marked in. */
export interface BarSet {
  readonly units: Units;
  readonly bar: number;
  /** One entry for each pair. Left out when the user has listed none. */
  readonly pairs?: readonly number[];
}

export function barSetAt(preferences: Preferences, place: Place): BarSet {
  const rack = preferences.racks[place];
  const pairs = rack?.plates?.length ? rack.plates : undefined;
  const units = rack && (rack.bar || pairs) ? rack.units : preferences.units;
  return { units, bar: rack?.bar ?? STANDARD_BAR[units], pairs };
}

/** Every total that the pairs can make, with the fewest plates for one side, heaviest first. */
export function loadings({ units, bar, pairs = [] }: BarSet): Map<number, readonly number[]> {
  const limit = fromKg(MAX_WEIGHT_KG, units);
  const byTotal = new Map<number, readonly number[]>([[bar, []]]);
  for (const plate of [...pairs].sort((a, b) => b - a)) {
    for (const [total, side] of [...byTotal]) {
      const heavier = Math.round((total + 2 * plate) * 100) / 100;
      const fewest = byTotal.get(heavier)?.length ?? Infinity;
      if (heavier <= limit && side.length + 1 < fewest) byTotal.set(heavier, [...side, plate]);
    }
  }
  return byTotal;
}
