import { recall } from '../adapt/recall';
import { progressId } from '../model/progress';
import type { TrainingState } from '../model/state';
import { replaceInPlan, type Replacement } from './replace';

/** Replaces an exercise outside a session. One not yet logged here starts from a guess scaled from the old one. */
export function replaceForGood(state: TrainingState, replacement: Replacement): TrainingState {
  const { place, fromId, toId } = replacement;
  const plan = replaceInPlan(state, replacement);
  const id = progressId(place, toId);
  if (state.progress[id]) return { ...state, plan };
  const { weightKg, ...target } = recall(state, place, toId, recall(state, place, fromId).target).target;
  const guess = { ...target, id, place, goal: state.profile.goal, targetWeightKg: weightKg, isGuess: true };
  return { ...state, plan, progress: { ...state.progress, [id]: guess } };
}
