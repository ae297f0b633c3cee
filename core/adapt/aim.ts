import type { Outing } from '../model/outing';
import { liftId } from '../model/prescription';
import type { TrainingState } from '../model/state';

import { changeFrom, type Change } from './changes';
import { finishSession } from './finish';
import { effortOf } from './scale';
import { setsForCeiling, workSets } from './sets';

/** What the session screen says of the lift under way. */
export interface Aim {
  readonly atTop: number;
  readonly needed: number;
  readonly reached: boolean;
  readonly text: string;
}

/** What the rules would make of these sets after "Just right". */
function outcome(state: TrainingState, outing: Outing): Change | undefined {
  const alone = { ...state, outings: { [liftId(outing)]: state.outings[liftId(outing)] ?? [] } };
  return changeFrom(
    finishSession(alone, [outing], { rating: 'right', ticked: [], options: {} }).state,
    outing,
  );
}

function rewardText({ outing, next }: Change, { catalogue }: TrainingState): string {
  if (next.exerciseId !== outing.exerciseId) return 'you move up a variation';
  if (next.held)
    return next.repMax > (outing.asked?.repMax ?? 0) ? 'the target goes up' : 'you have mastered it';
  const { load } = catalogue.get(outing.exerciseId);
  return load === 'band'
    ? 'you take a stronger band'
    : load === 'assisted'
      ? 'you take less help'
      : 'the weight goes up';
}

/** It asks the rules themselves what the top of the range would bring, so it cannot promise what they would not give. */
export function aimOf(state: TrainingState, outing: Outing): Aim | undefined {
  const { asked, sets } = outing;
  if (!asked) return undefined;
  const exercise = state.catalogue.get(outing.exerciseId);
  const unit = exercise.countedIn === 'seconds' ? ' s' : '';
  const needed = setsForCeiling(outing);
  const atTop = workSets(outing, effortOf(exercise)).filter(({ reps }) => reps >= asked.repMax).length;
  const weightKg = asked.isGuess ? (sets.at(-1)?.weightKg ?? asked.targetWeightKg) : asked.targetWeightKg;
  const hoped =
    atTop === needed
      ? sets
      : Array.from({ length: outing.setsDue }, () => ({ weightKg, reps: asked.repMax }));
  const change = outcome(state, { ...outing, sets: hoped });
  const reward = change?.addWeight ? rewardText(change, state) : undefined;
  const reached = atTop === needed && reward !== undefined;
  const aim = `Aim for ${asked.targetReps}${unit}.`;
  if (reached)
    return {
      atTop,
      needed,
      reached,
      text: `Every set reached ${asked.repMax}${unit}, so ${reward} next time.`,
    };
  const text =
    reward && atTop < needed ? `${aim} Hit ${asked.repMax}${unit} on every set and ${reward}.` : aim;
  return { atTop, needed, reached, text };
}
