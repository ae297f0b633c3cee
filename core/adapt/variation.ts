import type { Exercise } from '../model/exercise';
import type { TrainingState } from '../model/state';
import { needsWeight } from '../model/vocabulary';
import { alternativesFor } from '../plan/alternatives';
import { canReplace } from '../plan/replace';

import { atCeiling, mostReps, topOf } from './ceiling';
import { goesDown } from './evidence';
import { typicalKg } from './guess';
import type { Recalled } from './recall';
import { inRange } from './restate';
import type { Today } from './scale';
import { afterCeiling } from './steps';
import { arrivalKg, equalKg, todayFor } from './target';

/** Rounding up by more than this is a leap and not a step, though up to half more will do where the lift's own next weight is as far off. */
const BIGGEST_ROUNDING = 1.25;
/** An assisted lift leads on to the full one only once the help is nearly gone. */
const LITTLE_HELP_KG = 10;

/** Whether the user's weights can load `to` as a step in the right direction. */
function loads(state: TrainingState, lift: Recalled, to: Exercise, from: Today): boolean {
  const there = todayFor(state, { place: lift.place, exerciseId: to.id }, from.range);
  const kg = equalKg(state, lift, there);
  const startKg = arrivalKg(state, lift, there);
  if (kg === undefined)
    return !needsWeight(to.load) || startKg <= 2 * to.startWeightKg[state.profile.experience];
  const share = there.scale.ratio(kg, startKg);
  if (goesDown(lift.evidence)) return share <= 1 + 1e-9;
  const { weightKg } = lift.evidence;
  const ownStep = from.scale.ratio(weightKg, from.scale.harder(weightKg) ?? weightKg);
  return share >= 1 - 1e-9 && share <= Math.max(BIGGEST_ROUNDING, Math.min(1.5, ownStep)) + 1e-9;
}

/** An exercise with no lighter weight and no easier variation may have a lighter relative. */
function isLighterRelative(other: Exercise, { exercise }: Today): boolean {
  const isAlike = exercise.isCompound ? other.isCompound : other.family === exercise.family;
  const asksLess =
    typicalKg(exercise) > 0
      ? other.difficulty <= exercise.difficulty
      : other.difficulty < exercise.difficulty;
  return isAlike && asksLess && other.countedIn === exercise.countedIn;
}

/** The variation that may take a lift's place in the plan. `taken` holds the session's other exercises. */
export function variationFor(
  state: TrainingState,
  lift: Recalled,
  taken: readonly string[],
): string | undefined {
  const { place, exerciseId, evidence, latest } = lift;
  const today = todayFor(state, lift);
  const { exercise, scale } = today;
  const isDown = goesDown(evidence);
  const isUp = evidence.decided === 'harder' || atCeiling(inRange(evidence, today), today);
  const needsHelp = isUp && exercise.load === 'assisted' && evidence.weightKg > LITTLE_HELP_KG;
  if (latest?.standsIn || needsHelp || !(isDown || isUp)) return undefined;
  const open = alternativesFor(state, { exerciseId, place, exclude: taken }).filter(({ id }) =>
    canReplace(state.plan, { place, fromId: exerciseId, toId: id }),
  );
  const inChain = open.filter(({ id }) => id === (isDown ? exercise.easierId : exercise.harderId));
  const isAtLightest =
    isDown &&
    scale.easier(evidence.weightKg) === undefined &&
    (needsWeight(exercise.load) || evidence.reps < today.range.repMin / 2);
  const relatives = isAtLightest ? open.filter((other) => isLighterRelative(other, today)) : [];
  return [...inChain, ...relatives].find((to) => loads(state, lift, to, today))?.id;
}

/**
 * A rating takes the variation if there is one. A ceiling takes it only where weight is not the way up, and a
 * first outing only where the lightest weight was out of reach.
 */
export function prefersVariation(state: TrainingState, lift: Recalled): boolean {
  if (lift.evidence.decided !== 'hold') return true;
  const today = todayFor(state, lift);
  const { exercise, scale } = today;
  const shown = inRange(lift.evidence, today);
  if (goesDown(shown)) return shown.kind === 'best' && shown.reps < today.range.repMin / 2;
  const { held } = afterCeiling(shown, today);
  if (exercise.load === 'assisted') return held === 'heaviest';
  if (exercise.load === 'bodyweight') {
    const addedTwice = (scale.easier(shown.weightKg) ?? 0) > 0;
    return (
      held !== undefined ||
      addedTwice ||
      exercise.countedIn === 'seconds' ||
      topOf(shown, today) > today.range.repMax
    );
  }
  const hasRunOutOfReps = topOf(shown, today) >= mostReps(today);
  return hasRunOutOfReps && (held === 'heaviest' || shown.tooHardKg !== undefined);
}
