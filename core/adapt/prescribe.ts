import type { LiftTarget } from '../model/change';
import type { Prescription } from '../model/session';
import type { TrainingState } from '../model/state';
import { loadableFor, loweredKg, type Loadable } from '../weights/loadable';

import { recall, targetOf } from './recall';
import { withFewerReps } from './reps';

interface Request extends Pick<Prescription, 'exerciseId' | 'place' | 'sets' | 'restSec'> {
  /** About 10% off, for this session alone. */
  readonly lighter?: boolean;
  /** The lift that a swap replaces, to scale an estimate from when nothing is remembered. */
  readonly standsInFor?: Prescription;
}

function lightened(target: LiftTarget, loadable: Loadable): LiftTarget {
  const weightKg = loweredKg(loadable, target.weightKg);
  return weightKg === undefined ? (withFewerReps(target) ?? target) : { ...target, weightKg };
}

/** What to ask of the user for one exercise. The weight can always be loaded with today's units and rack. */
export function prescribe(state: TrainingState, request: Request): Prescription {
  const { exerciseId, place, sets, restSec, lighter, standsInFor } = request;
  const replaces = standsInFor && fullWeight(state, standsInFor, lighter);
  const { target, isGuess } = recall(state, place, exerciseId, replaces);
  const loadable = loadableFor(state.preferences, place, state.catalogue.get(exerciseId).load);
  const { weightKg, repMin, repMax, targetReps } = lighter ? lightened(target, loadable) : target;
  return { exerciseId, place, sets, repMin, repMax, targetReps, targetWeightKg: weightKg, restSec, isGuess };
}

/** On a lighter day the replaced lift is already 10% off, and a swap must not take that off twice. */
function fullWeight(state: TrainingState, lift: Prescription, lighter?: boolean): LiftTarget {
  return lighter ? recall(state, lift.place, lift.exerciseId).target : targetOf(lift);
}
