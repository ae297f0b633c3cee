import { plainWords, standardWords } from '../library/words';
import type { Exercise } from '../model/exercise';
import type { OwnExercise } from '../model/ownExercise';
import type { Pattern } from '../model/vocabulary';
import { IMPORT_PREFIX, nameKeyOf } from './ids';
import type { FileSet } from './sets';

type Kit = Pick<OwnExercise, 'load' | 'equipment' | 'dumbbells'>;

const MACHINE: Kit = { load: 'machine', equipment: ['machines'] };
const ASSISTED: Kit = { load: 'assisted', equipment: ['machines'] };
const KIT_WORDS: readonly [string, Kit][] = [
  ['assisted', ASSISTED],
  ['dumbbell', { load: 'dumbbell', equipment: ['dumbbells'], dumbbells: 2 }],
  ['barbell', { load: 'barbell', equipment: ['barbell'] }],
  ['cable', { load: 'machine', equipment: ['cable'] }],
  ['machine', MACHINE],
  ['band', { load: 'band', equipment: ['bands'] }],
];

function wordsOf(name: string): string[] {
  return plainWords(name).flatMap(standardWords);
}

function kitOf(words: readonly string[], sets: readonly FileSet[]): Kit {
  if (sets.some((set) => set.assistKg !== undefined)) return ASSISTED;
  const named = KIT_WORDS.find(([word]) => words.includes(word))?.[1];
  return named ?? (sets.some((set) => set.weightKg > 0) ? MACHINE : { load: 'bodyweight', equipment: [] });
}

/**
 * Gives a maker of own exercises. Each takes its movement from the catalogue's nearest name that ends in one of its
 * words, such as "curl". Cardio and the like go with the carries, where a swap seldom offers them.
 */
export function ownExerciseMaker(
  exercises: readonly Exercise[],
): (name: string, countedIn: OwnExercise['countedIn'], sets: readonly FileSet[]) => OwnExercise {
  const known = exercises
    .filter(({ own }) => !own)
    .map(({ name, pattern }) => ({ pattern, words: wordsOf(name) }));

  function patternOf(words: readonly string[]): Pattern {
    const shared = (other: readonly string[]): number => other.filter((word) => words.includes(word)).length;
    const alike = known.filter((other) => words.includes(other.words.at(-1)!));
    return alike.sort((a, b) => shared(b.words) - shared(a.words))[0]?.pattern ?? 'carry';
  }

  return (name, countedIn, sets) => {
    const words = wordsOf(name);
    return {
      id: IMPORT_PREFIX + nameKeyOf(name),
      name,
      countedIn,
      pattern: patternOf(words),
      ...kitOf(words, sets),
    };
  };
}
