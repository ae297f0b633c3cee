import type { Prescription } from '../model/prescription';
import type { TrainingState } from '../model/state';
import type { RepRange } from '../model/vocabulary';

import type { Today } from './scale';
import { targetFor, todayFor, type Target } from './target';

/** On a lighter day, a drop of more than this is too much, and reps come off in its place. */
const DEEPEST_DROP = 0.8;

export interface Request extends Pick<Prescription, 'exerciseId' | 'place' | 'sets' | 'restSec'> {
  /** The slot's range. Without it the lift has its range in the plan, or else the goal's. */
  readonly range?: RepRange;
  readonly lighter?: boolean;
}

function lightened(target: Target, { scale }: Today): Target {
  const { weightKg, targetReps, repMin, repMax } = target;
  const [easedKg] = [scale.eased(weightKg), scale.easier(weightKg)].filter(
    (kg) => kg !== undefined && scale.ratio(weightKg, kg) >= DEEPEST_DROP - 1e-9,
  );
  if (easedKg !== undefined)
    return {
      ...target,
      weightKg: easedKg,
      rampKg: target.rampKg?.filter((kg) => scale.isHarder(easedKg, kg)),
    };
  const less = (reps: number): number => Math.max(scale.rep, reps - 2 * scale.rep);
  return { ...target, targetReps: less(targetReps), repMin: less(repMin), repMax: less(repMax) };
}

/** What to ask of the user for one lift, with today's weights, units and range. */
export function prescribe(state: TrainingState, request: Request): Prescription {
  const { exerciseId, place, sets, restSec, range, lighter } = request;
  const today = todayFor(state, request, range);
  const usual = targetFor(state, request, today);
  const {
    weightKg,
    repMin,
    repMax,
    targetReps,
    isGuess,
    tooHardKg,
    rampKg = [],
  } = lighter ? lightened(usual, today) : usual;
  // The last set is always at the top weight, however few sets there are today.
  const ramp = rampKg.slice(Math.max(0, rampKg.length - (sets - 1)));
  return {
    exerciseId,
    place,
    sets,
    repMin,
    repMax,
    targetReps,
    targetWeightKg: weightKg,
    rampKg: ramp.length > 0 ? ramp : undefined,
    restSec,
    isGuess,
    usual: { ...today.range, weightKg: usual.weightKg },
    weightsKey: today.scale.key,
    tooHardKg,
  };
}
