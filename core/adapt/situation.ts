import type { LiftTarget, Obstacle, Route } from '../model/change';
import { fitsKit, type Exercise } from '../model/exercise';
import { progressId, type LiftProgress } from '../model/progress';
import type { PerformedExercise, PerformedSession } from '../model/session';
import type { TrainingState } from '../model/state';
import { GOAL_RANGE, GOALS, type Goal, type RepRange } from '../model/vocabulary';
import { canReplace } from '../plan/replace';
import { loadableFor, type Loadable } from '../weights/loadable';

import { ceilingProgress } from './ceiling';
import { recall, targetOf } from './recall';
import { withinRange } from './reps';
import { lowestReps, workingWeightKg } from './sets';

/** What the rules know about one lift at the end of a session. */
export interface Situation {
  readonly state: TrainingState;
  readonly lift: PerformedExercise;
  readonly exercise: Exercise;
  readonly loadable: Loadable;
  /** The goal that the lift was prescribed under. */
  readonly goal: Goal;
  readonly memory: LiftProgress | undefined;
  /** The prescription at the working weight. Every change starts here. */
  readonly from: LiftTarget;
  readonly lowest: number;
  readonly atCeiling: boolean;
  /** Whether a set fell under half of the range's bottom. */
  readonly fellFarShort: boolean;
  readonly staysUnweighted: boolean;
  /** Whether this exercise may take the lift's place in the plan. */
  readonly canMoveTo: (exerciseId: string) => boolean;
}

/** One way to change a lift. Without a route it changes nothing, and `obstacle` says why. */
export interface Move {
  readonly route?: Route;
  readonly to: LiftTarget;
  readonly addWeight?: boolean;
  readonly obstacle?: Obstacle;
}

/** The default move first, then the ones that the user may take instead. */
export type Moves = readonly [Move, ...Move[]];

export function firstOpen(candidates: readonly (Move | undefined)[], otherwise: Move): Moves {
  const [first = otherwise, ...others] = candidates.filter((move) => move !== undefined);
  return [first, ...others];
}

/** An open session keeps its ranges when the goal is edited, so the range tells which goal it was under. */
function goalOf(lift: PerformedExercise, memory: LiftProgress | undefined, current: Goal): Goal {
  const matches = ({ repMin, repMax }: RepRange): boolean => repMin === lift.repMin && repMax === lift.repMax;
  if (memory && matches(memory)) return memory.goal;
  return GOALS.find((goal) => matches(GOAL_RANGE[goal])) ?? current;
}

function declinesWeight(lift: PerformedExercise, memory: LiftProgress | undefined): boolean {
  const saidNo = lift.targetWeightKg > 0 || memory?.staysUnweighted === true;
  return saidNo && workingWeightKg(lift) === 0;
}

export function situationOf(
  state: TrainingState,
  session: PerformedSession,
  lift: PerformedExercise,
): Situation {
  const { place, exerciseId } = lift;
  const exercise = state.catalogue.get(exerciseId);
  const memory = state.progress[progressId(place, exerciseId)];
  const workingKg = exercise.load === 'band' ? 0 : workingWeightKg(lift);
  // A lighter day's prescription is not the lift's own, so its range and its upper bound are the stored ones.
  const stored = session.lighter ? recall(state, place, exerciseId).target : undefined;
  return {
    state,
    lift,
    exercise,
    memory,
    loadable: loadableFor(state.preferences, place, exercise.load),
    goal: stored ? state.profile.goal : goalOf(lift, memory, state.profile.goal),
    from: stored
      ? { ...stored, weightKg: Math.min(stored.weightKg, workingKg) }
      : { ...targetOf(lift), weightKg: workingKg },
    lowest: lowestReps(lift),
    atCeiling: !session.lighter && ceilingProgress(lift).reached,
    fellFarShort: lowestReps(lift) < lift.repMin / 2,
    staysUnweighted: exercise.load === 'bodyweight' && declinesWeight(lift, memory),
    canMoveTo: (toId) =>
      lift.swappedFromId === null &&
      fitsKit(state.catalogue.get(toId), state.profile.equipment[place]) &&
      !session.exercises.some((other) => other.place === place && other.exerciseId === toId) &&
      canReplace(state.plan, { place, fromId: exerciseId, toId }),
  };
}

/** The lift as it was done, at a loadable weight, aiming for one more rep than its lowest set. */
export function asDone({ from, loadable, lowest }: Situation): LiftTarget {
  return { ...from, weightKg: loadable.nearest(from.weightKg), targetReps: withinRange(lowest + 1, from) };
}
