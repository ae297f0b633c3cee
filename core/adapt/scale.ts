import type { Exercise } from '../model/exercise';
import type { Preferences } from '../model/preferences';
import type { Place, RepRange, Units } from '../model/vocabulary';
import { loadableFor } from '../weights/loadable';
import { sameWeight, TOLERANCE_KG } from '../weights/units';

/** About how much of the body an exercise moves. Added weight goes on top of it. */
const MOVED_KG = 50;
/** Assistance comes off the whole body, which is taken to weigh this, or 25 kg more than the assistance. */
const BODY_KG = 75;
/** Epley's formula says little about longer sets. */
export const MOST_REPS_COUNTED = 20;
/** A hold takes about as much out of a lifter in this many seconds as a rep does. */
const SECONDS_A_REP = 5;

/** How hard an exercise's weights and reps are, so that one set of rules serves barbells, bodyweight and assistance. */
export interface Effort {
  /** What stands for one rep: 1, or 5 seconds of a hold. */
  readonly rep: number;
  /** How many times as hard `toKg` is as `fromKg`. */
  readonly ratio: (fromKg: number, toKg: number) => number;
  /** The weight that is `factor` times as hard. */
  readonly times: (kg: number, factor: number) => number;
  /** By Epley's formula, the weight that is as hard for `toReps` as `kg` is for `reps`. */
  readonly weightFor: (kg: number, reps: number, toReps: number) => number;
  /** By Epley's formula, the whole reps at `toKg` that are no harder than `reps` at `kg`. */
  readonly repsAt: (kg: number, reps: number, toKg: number) => number;
  readonly isHarder: (kg: number, thanKg: number) => boolean;
}

export function effortOf({ load, countedIn }: Exercise): Effort {
  const rep = countedIn === 'seconds' ? SECONDS_A_REP : 1;
  const sign = load === 'assisted' ? -1 : 1;
  const ownKg = (...kgs: number[]): number => {
    if (load === 'assisted') return Math.max(BODY_KG, ...kgs.map((kg) => kg + 25));
    return load === 'bodyweight' || load === 'band' ? MOVED_KG : 0;
  };
  const ratio = (fromKg: number, toKg: number): number =>
    (ownKg(fromKg, toKg) + sign * toKg) / Math.max(TOLERANCE_KG, ownKg(fromKg, toKg) + sign * fromKg);
  const times = (kg: number, factor: number): number => sign * ((ownKg(kg) + sign * kg) * factor - ownKg(kg));
  const epley = (reps: number): number => 30 + Math.min(MOST_REPS_COUNTED, reps / rep);
  return {
    rep,
    ratio,
    times,
    weightFor: (kg, reps, toReps) => times(kg, epley(reps) / epley(toReps)),
    repsAt: (kg, reps, toKg) => Math.max(0, Math.floor((epley(reps) / ratio(kg, toKg) - 30) * rep + 1e-9)),
    isHarder: (kg, thanKg) => sign * (kg - thanKg) > TOLERANCE_KG,
  };
}

/** An exercise's effort, on the weights that can be loaded at one place today. */
export interface Scale extends Effort {
  readonly key: string;
  readonly listed: boolean;
  readonly units: Units;
  readonly harder: (kg: number) => number | undefined;
  readonly easier: (kg: number) => number | undefined;
  readonly canLoad: (kg: number) => boolean;
  /** The hardest weight that is no harder than this, or else the easiest that there is. */
  readonly roundDown: (kg: number) => number;
  /** The spec's steps: 5% harder or 10% easier, and one weight at least. Undefined at either end. */
  readonly raised: (kg: number) => number | undefined;
  readonly eased: (kg: number) => number | undefined;
  readonly nearest: (kg: number) => number;
}

function build(preferences: Preferences, place: Place, exercise: Exercise): Scale {
  const effort = effortOf(exercise);
  const { key, listed, above, below, nearest } = loadableFor(preferences, place, exercise.load);
  const [harder, easier] = exercise.load === 'assisted' ? [below, above] : [above, below];
  const canLoad = (kg: number): boolean => sameWeight(nearest(kg), kg);
  const atLeastOneStep = (kg: number, stepKg: number | undefined, factor: number): number | undefined => {
    const byShare = nearest(effort.times(kg, factor));
    return stepKg === undefined || (stepKg - kg) * (byShare - stepKg) < 0 ? stepKg : byShare;
  };
  return {
    ...effort,
    key,
    listed,
    units: preferences.units,
    harder,
    easier,
    canLoad,
    nearest,
    roundDown: (kg) => (canLoad(kg) ? nearest(kg) : (easier(kg) ?? nearest(kg))),
    raised: (kg) => atLeastOneStep(kg, harder(kg), 1.05),
    eased: (kg) => atLeastOneStep(kg, easier(kg), 0.9),
  };
}

const built = new WeakMap<Preferences, Record<string, Scale>>();

export function scaleOf(preferences: Preferences, place: Place, exercise: Exercise): Scale {
  const known = built.get(preferences) ?? {};
  built.set(preferences, known);
  return (known[`${place}:${exercise.load}:${exercise.countedIn}`] ??= build(preferences, place, exercise));
}

/** A lift as it can be trained today. */
export interface Today {
  readonly exercise: Exercise;
  readonly scale: Scale;
  /** The goal's range, or the user's own. */
  readonly range: RepRange;
  /** Whether the place has anything to add to a bodyweight lift. */
  readonly hasWeights: boolean;
}
