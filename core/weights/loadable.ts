import type { Preferences } from '../model/preferences';
import { MAX_WEIGHT_KG, type Load, type Place, type Units } from '../model/vocabulary';

import { barSetAt, loadings } from './plates';
import { fromKg, toKg, TOLERANCE_KG } from './units';

const PLATE_STEP: Readonly<Record<Units, number>> = { kg: 2.5, lb: 5 };
const DUMBBELL_STEP: Readonly<Record<Units, number>> = { kg: 1, lb: 5 };

/** The weights that can be loaded for one kind of exercise at one place. Kilograms in and out. */
export interface Loadable {
  /** Whether these are the user's own weights and not the default steps. */
  readonly listed: boolean;
  /** Changes whenever these weights do. */
  readonly key: string;
  /** A tie goes to the lighter. */
  readonly nearest: (kg: number) => number;
  /** Rounds down, but not under the lightest weight. */
  readonly atMost: (kg: number) => number;
  readonly above: (kg: number) => number | undefined;
  readonly below: (kg: number) => number | undefined;
}

function loadableOf(weights: readonly number[], units: Units, listed: boolean): Loadable {
  const allowed = weights.map((weight) => toKg(weight, units)).filter((kg) => kg <= MAX_WEIGHT_KG);
  const steps = allowed.sort((a, b) => a - b);
  const descending = [...steps].reverse();
  const above = (kg: number): number | undefined => steps.find((step) => step > kg + TOLERANCE_KG);
  const below = (kg: number): number | undefined => descending.find((step) => step < kg - TOLERANCE_KG);
  const atMost = (kg: number): number => below(kg + 2 * TOLERANCE_KG) ?? steps[0] ?? MAX_WEIGHT_KG;
  const nearest = (kg: number): number => {
    const lighter = atMost(kg);
    const heavier = above(kg) ?? lighter;
    return heavier - kg < kg - lighter - TOLERANCE_KG ? heavier : lighter;
  };
  const digest = steps.reduce((sum, kg) => (sum * 31 + Math.round(kg * 1000)) % 2 ** 31, 0);
  return { listed, key: digest.toString(36), nearest, atMost, above, below };
}

function evenSteps(first: number, step: number, units: Units, listed = false): Loadable {
  const length = Math.max(1, Math.floor((fromKg(MAX_WEIGHT_KG, units) - first) / step) + 1);
  const weights = Array.from({ length }, (_, index) => first + index * step);
  return loadableOf(weights, units, listed);
}

function build(preferences: Preferences, place: Place, load: Load): Loadable {
  const { units } = preferences;
  const rack = preferences.racks[place];
  switch (load) {
    case 'band':
      return loadableOf([0], units, false);
    case 'bodyweight': {
      const owned = new Set([...(rack?.dumbbells ?? []), ...(rack?.plates ?? [])]);
      return rack && owned.size > 0
        ? loadableOf([0, ...owned], rack.units, true)
        : evenSteps(0, PLATE_STEP[units], units);
    }
    case 'dumbbell':
      return rack?.dumbbells?.length
        ? loadableOf(rack.dumbbells, rack.units, true)
        : evenSteps(DUMBBELL_STEP[units], DUMBBELL_STEP[units], units);
    case 'assisted':
      return rack?.machineStep
        ? evenSteps(0, rack.machineStep, rack.units, true)
        : evenSteps(0, PLATE_STEP[units], units);
    case 'machine':
      return rack?.machineStep
        ? evenSteps(rack.machineStep, rack.machineStep, rack.units, true)
        : evenSteps(PLATE_STEP[units], PLATE_STEP[units], units);
    case 'barbell': {
      const set = barSetAt(preferences, place);
      return set.pairs
        ? loadableOf([...loadings(set).keys()], set.units, true)
        : evenSteps(set.bar, PLATE_STEP[set.units], set.units);
    }
  }
}

/** Working out what a pile of plates can make is too slow to repeat on every tap. */
const built = new WeakMap<Preferences, Record<string, Loadable>>();

export function loadableFor(preferences: Preferences, place: Place, load: Load): Loadable {
  const known = built.get(preferences) ?? {};
  built.set(preferences, known);
  return (known[`${place}:${load}`] ??= build(preferences, place, load));
}
