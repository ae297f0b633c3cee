import type { Exercise } from '../model/exercise';
import { plainWords, standardWords } from './words';

/** Words that other apps add to a name without changing what it means. */
const FILLER = new Set(['the', 'with', 'on', 'a']);

function meaningfulWords(name: string): string[] {
  const words = plainWords(name).flatMap(standardWords);
  // "Low to high" and "high to low" are different exercises, so the word after "to" keeps its place.
  return words
    .filter((word) => !FILLER.has(word))
    .map((word, index, all) => (all[index - 1] === 'to' ? `to ${word}` : word));
}

function keyOf(words: readonly string[]): string {
  return [...new Set(words)].sort().join();
}

/** The word that other apps put after a name to say what it is done with, as in "Leg Press (Machine)". */
function kitWord({ load, equipment }: Exercise): string {
  if (equipment.includes('cable')) return 'cable';
  if (load === 'machine' && equipment.includes('barbell')) return 'barbell';
  return load === 'assisted' ? 'machine' : load;
}

/**
 * Finds the exercise that another app's name stands for. Every word must be accounted for, by the exercise's name,
 * one of its aliases or its kit, because a near miss would mix two lifts' histories. The user's own exercises match by
 * name alone, and come first.
 */
export function matchExercise(exercises: readonly Exercise[]): (name: string) => Exercise | undefined {
  const byKey = new Map<string, Exercise>();
  const add = (exercise: Exercise, words: readonly string[]): void => {
    const key = keyOf(words);
    if (key && !byKey.has(key)) byKey.set(key, exercise);
  };
  for (const exercise of exercises) if (exercise.own) add(exercise, meaningfulWords(exercise.name));
  const spellings = exercises
    .filter(({ own }) => !own)
    .flatMap((exercise) =>
      [exercise.name, ...exercise.aliases].map((name) => ({ exercise, words: meaningfulWords(name) })),
    );
  for (const { exercise, words } of spellings) add(exercise, words);
  for (const { exercise, words } of spellings) add(exercise, [...words, kitWord(exercise)]);
  return (name) => byKey.get(keyOf(meaningfulWords(name)));
}
