import { matchExercise } from '../library/match';
import type { Exercise } from '../model/exercise';
import type { ExerciseFor } from './preview';

/** Goes by the id in this app's own export, then by the user's choice for the name, then by names and aliases. */
export function exerciseMatcher(
  exercises: readonly Exercise[],
  chosenId: (name: string) => string | undefined = () => undefined,
): ExerciseFor {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const match = matchExercise(exercises);
  const byName = new Map<string, Exercise | undefined>();
  return ({ name, exerciseId }) => {
    if (!byName.has(name)) byName.set(name, byId.get(chosenId(name) ?? '') ?? match(name));
    return byId.get(exerciseId) ?? byName.get(name);
  };
}
