import { liftId } from '../model/prescription';
import { kitAt, type TrainingState } from '../model/state';
import type { RepRange } from '../model/vocabulary';
import { defaultRange } from '../plan/dose';
import { nextSlotOf } from '../plan/templates';
import { sameWeight } from '../weights/units';

import { goesDown, type Evidence } from './evidence';
import { convertedKg, guessKg } from './guess';
import { newest, recallAll, type LiftName, type Recalled } from './recall';
import { inRange } from './restate';
import { scaleOf, type Today } from './scale';
import { nextStep, type Step } from './steps';

/** A harder bodyweight variation keeps the added weight that is left once the whole load is cut to this share. */
const HARDER_BODYWEIGHT_SHARE = 0.85;

export interface Target extends Step {
  readonly isGuess: boolean;
  readonly rampKg?: readonly number[];
}

/** Without a range, the lift has the one that it will next have in the plan. */
export function todayFor(state: TrainingState, lift: LiftName, range?: RepRange): Today {
  const exercise = state.catalogue.get(lift.exerciseId);
  const { repMin, repMax } = range ?? nextSlotOf(state.plan, lift) ?? defaultRange(state.profile, exercise);
  return {
    exercise,
    scale: scaleOf(state.preferences, lift.place, exercise),
    range: { repMin, repMax },
    hasWeights: kitAt(state, lift.place).some((item) =>
      ['barbell', 'dumbbells', 'cable', 'machines'].includes(item),
    ),
  };
}

/** On a variation, the weight that is as hard as what was shown. Undefined where the two do not compare. */
export function equalKg(
  state: TrainingState,
  { place, exerciseId, evidence }: Recalled,
  to: Today,
): number | undefined {
  const from = todayFor(state, { place, exerciseId }, to.range);
  const { weightKg, reps } = inRange(evidence, from);
  const managedKg = goesDown(evidence)
    ? from.scale.weightFor(weightKg, Math.min(reps, to.range.repMin), to.range.repMin)
    : weightKg;
  return convertedKg(managedKg, from.exercise, to.exercise);
}

/** A harder variation starts from what was just lifted, rounded up, and an easier one from 10% under it. */
export function arrivalKg(state: TrainingState, from: Recalled, to: Today): number {
  const { scale, exercise, range } = to;
  const kg = equalKg(state, from, to);
  if (exercise.load === 'bodyweight' && state.catalogue.get(from.exerciseId).load === 'bodyweight') {
    return scale.roundDown(
      scale.times(from.evidence.weightKg, goesDown(from.evidence) ? 0.9 : HARDER_BODYWEIGHT_SHARE),
    );
  }
  if (kg === undefined) return scale.roundDown(guessKg(state, from.place, exercise, range));
  if (goesDown(from.evidence)) return scale.roundDown(kg * 0.9);
  return scale.canLoad(kg) ? scale.nearest(kg) : (scale.harder(kg) ?? scale.roundDown(kg));
}

/** The lift that was left for this one, if that is newer than anything shown on this one. */
export function leftFor(state: TrainingState, lift: LiftName): Recalled | undefined {
  const all = recallAll(state);
  const left = newest(
    [...all.values()].filter(
      ({ place, latest }) => place === lift.place && latest?.decision?.movedToId === lift.exerciseId,
    ),
  );
  return left && left.latest!.sequence > (all.get(liftId(lift))?.evidence.sequence ?? -1) ? left : undefined;
}

/** The first rows keep their distance from the top weight. */
function shiftedRamp({ rampKg = [], weightKg: fromKg }: Evidence, toKg: number, { scale }: Today): number[] {
  const shifted = rampKg.map((kg) =>
    sameWeight(fromKg, toKg) && scale.canLoad(kg) ? kg : scale.roundDown(kg + toKg - fromKg),
  );
  return shifted.filter((kg) => scale.isHarder(toKg, kg));
}

/** What a lift should be today: from its own evidence, the lift left for it, another place's, or else a guess. */
export function targetFor(
  state: TrainingState,
  lift: LiftName,
  today: Today = todayFor(state, lift),
): Target {
  const { scale, exercise, range } = today;
  const all = recallAll(state);
  const own = all.get(liftId(lift));
  const left = leftFor(state, lift);
  const fresh = { ...range, targetReps: range.repMin };
  if (left) {
    const tooHardKg = own?.evidence.decided === 'easier' ? own.evidence.weightKg : undefined;
    return {
      ...fresh,
      weightKg: arrivalKg(state, left, today),
      isGuess: own?.evidence.isGuess ?? true,
      tooHardKg,
    };
  }

  const anywhere = newest([...all.values()].filter(({ exerciseId }) => exerciseId === lift.exerciseId));
  const known = lift.place === 'elsewhere' ? anywhere : (own ?? anywhere);
  const evidence = known?.evidence;
  if (!evidence)
    return {
      ...fresh,
      weightKg: scale.roundDown(guessKg(state, lift.place, exercise, range)),
      isGuess: true,
    };

  const step = nextStep(
    known === own
      ? evidence
      : { ...evidence, kind: evidence.kind === 'best' ? 'best' : 'aim', weightsKey: '' },
    today,
  );
  const isGuess =
    known !== own || evidence.isGuess === true || evidence.sequence < state.preferences.findAgainFrom;
  return { ...step, isGuess, rampKg: isGuess ? [] : shiftedRamp(evidence, step.weightKg, today) };
}
