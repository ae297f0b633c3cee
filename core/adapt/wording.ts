import type { Exercise } from '../model/exercise';
import type { TrainingState } from '../model/state';
import { needsWeight, type Units } from '../model/vocabulary';
import { countText, loadText, takesTwoDumbbells } from '../weights/text';
import { sameWeight, weightNumber } from '../weights/units';

import type { Cause, Change, Next, Offer } from './changes';

export const REASONS: Readonly<Record<Cause, string>> = {
  easy: 'You rated it too easy',
  hard: 'You asked for it easier',
  ceiling: 'Every set reached the top of the range',
  found: 'From what your sets showed',
  logged: 'It follows the weight you lifted',
};

export interface ChangeText {
  /** The exercise that was done. */
  readonly name: string;
  /** What the next session will ask, such as "60 → 62.5 kg, 8 reps". */
  readonly line: string;
  /** What the line alone would not explain. */
  readonly note?: string;
}

function isUnloaded(kg: number, exercise: Exercise): boolean {
  return kg === 0 && (exercise.load === 'bodyweight' || exercise.load === 'band');
}

/** "62.5 kg, 8 reps", or "12 reps" with no weight. */
export function aimText(
  { weightKg, targetReps }: Pick<Next, 'weightKg' | 'targetReps'>,
  exercise: Exercise,
  units: Units,
): string {
  const reps = countText(targetReps, exercise);
  return isUnloaded(weightKg, exercise) ? reps : `${loadText(weightKg, exercise, units)}, ${reps}`;
}

function takesStrongerBand({ next, cause, outing }: Change, exercise: Exercise): boolean {
  const reps = Math.min(...outing.sets.map((set) => set.reps));
  return (
    exercise.load === 'band' &&
    (cause === 'ceiling' || cause === 'easy') &&
    next.exerciseId === exercise.id &&
    next.targetReps <= reps &&
    !next.held
  );
}

function lineFor(change: Change, { catalogue, preferences: { units } }: TrainingState): string {
  const { outing, next, fromKg } = change;
  const exercise = catalogue.get(next.exerciseId);
  const aim = aimText(next, exercise, units);
  if (next.exerciseId !== outing.exerciseId) return `→ ${exercise.name}, ${aim}`;
  if (takesStrongerBand(change, exercise)) return `A stronger band, ${aim}`;
  // On a bridge, the note says which weight to stay at.
  const isPlainAim = isUnloaded(fromKg, exercise) || (change.cause && change.thenKg !== undefined);
  if (sameWeight(fromKg, next.weightKg))
    return isPlainAim
      ? `Aim for ${countText(next.targetReps, exercise)}`
      : `Stay at ${loadText(fromKg, exercise, units)}, aim for ${countText(next.targetReps, exercise)}`;
  if (exercise.load !== 'bodyweight') return `${weightNumber(fromKg, units)} → ${aim}`;
  return `Move to ${loadText(next.weightKg, exercise, units)}, ${countText(next.targetReps, exercise)}`;
}

function variationNote({ next, fromKg, cause }: Change, from: Exercise, to: Exercise): string | undefined {
  if (needsWeight(from.load) !== needsWeight(to.load)) return undefined;
  if (cause === 'hard' || cause === 'found') {
    if (next.weightKg <= fromKg) return undefined;
    return takesTwoDumbbells(from) && !takesTwoDumbbells(to)
      ? 'One weight takes the place of two, so it is less in all.'
      : 'It is an easier lift, even with more weight.';
  }
  if (next.weightKg >= fromKg) return undefined;
  return !takesTwoDumbbells(from) && takesTwoDumbbells(to)
    ? 'One dumbbell becomes two, so each is lighter.'
    : 'It is a harder lift, so it takes less weight.';
}

function noteFor(change: Change, { catalogue, preferences: { units } }: TrainingState): string | undefined {
  const { outing, next, thenKg, doubtedKg, stalled, cause } = change;
  const exercise = catalogue.get(outing.exerciseId);
  const weight = (kg: number): string => loadText(kg, exercise, units);
  const top = countText(next.repMax, exercise);
  if (doubtedKg !== undefined) return `You logged ${weight(doubtedKg)}. Use that from now on?`;
  if (stalled === 'short') return 'That was well under the range. Go easier next time?';
  if (stalled) return 'The same for four outings. Take 10% off and build back, or swap it for another.';
  if (next.exerciseId !== outing.exerciseId)
    return variationNote(change, exercise, catalogue.get(next.exerciseId));
  if (!cause)
    return outing.lighter && outing.decision?.ratingApplied
      ? 'A lighter day leaves your usual target.'
      : undefined;
  if (next.held === 'lightest')
    return needsWeight(exercise.load) ? 'There is no lighter weight, so the reps come down.' : undefined;
  if (next.held === 'bridge' && thenKg !== undefined)
    return `Stay at ${weight(next.weightKg)} and build up to ${top}. Then ${weight(thenKg)}.`;
  if (next.held === 'bridge')
    return needsWeight(exercise.load)
      ? `The next weight is a big jump, so build up to ${top}.`
      : `Build up to ${top}.`;
  if (next.held !== 'heaviest') return undefined;
  const hasRoom = next.repMax > Math.min(...outing.sets.map((set) => set.reps));
  return hasRoom
    ? `There is no heavier weight here, so build up to ${top}.`
    : 'There is no harder step from here. Keep it there, or swap it for another.';
}

export function describeChange(change: Change, state: TrainingState): ChangeText {
  return {
    name: state.catalogue.get(change.outing.exerciseId).name,
    line: lineFor(change, state),
    note: noteFor(change, state),
  };
}

/** The notice for a ceiling. It says "add weight" even where something else has to stand in for it. */
export function ceilingText({ outing, next, fromKg }: Change, { catalogue }: TrainingState): string {
  const { load } = catalogue.get(outing.exerciseId);
  const addsWeight =
    next.exerciseId === outing.exerciseId && (load === 'band' || !sameWeight(fromKg, next.weightKg));
  if (next.held)
    return next.held === 'bridge' ? 'Top of the range: add reps first, then add weight' : 'Top of the range';
  if (!addsWeight) return 'Top of the range: time to add weight or step up';
  return load === 'assisted'
    ? 'Top of the range: add weight by taking less help'
    : 'Top of the range: add weight';
}

/** The label of the button that takes an offer. */
export function describeOffer(
  { option, next }: Offer,
  { outing }: Change,
  { catalogue, preferences }: TrainingState,
): string {
  const exercise = catalogue.get(next.exerciseId);
  const aim = aimText(next, exercise, preferences.units);
  if (next.exerciseId !== outing.exerciseId) return `Switch to ${exercise.name}, ${aim}`;
  if (option === 'weight' && exercise.load === 'band') return `Take a stronger band, ${aim}`;
  return isUnloaded(next.weightKg, exercise) ? `Aim for ${aim}` : `Use ${aim}`;
}

/** "Back squat: 60 → 62.5 kg, 8 reps" in one line, for lists that have no room for two. */
export function changeSentence({ name, line }: ChangeText): string {
  return line.startsWith('→') ? `${name} ${line}` : `${name}: ${line}`;
}
