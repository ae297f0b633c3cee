import type { Exercise } from '../model/exercise';
import { EQUIPMENT, type Muscle } from '../model/vocabulary';
import { plainWords, standardWords } from './words';

/** What an exercise can be found by. Each text is its words with a space on both sides of every one. */
interface Terms {
  readonly name: string;
  readonly aliases: readonly string[];
  readonly mainMuscle: string;
  readonly everything: string;
  /** The name and each alias, with their words sorted, to tell an exact match. */
  readonly keys: readonly string[];
}

/** What people call each muscle, and the part of the body that it is in. */
const MUSCLE_WORDS: Readonly<Record<Muscle, string>> = {
  chest: 'chest pecs',
  shoulders: 'shoulders delts',
  biceps: 'biceps arms',
  triceps: 'triceps arms',
  forearms: 'forearms grip arms',
  upper_back: 'upper back traps',
  lats: 'lats back',
  lower_back: 'lower back',
  abs: 'abs abdominals core stomach',
  obliques: 'obliques core',
  glutes: 'glutes bum butt legs',
  quads: 'quads quadriceps thighs legs',
  hamstrings: 'hamstrings thighs legs',
  inner_thighs: 'inner thighs legs',
  calves: 'calves legs',
};

/** The same for every order and spelling of the same words. */
export function exactKey(plain: readonly string[]): string {
  return plain.flatMap(standardWords).sort().join(' ');
}

/** Neighbouring words are also joined up, so that "pullu" is already the start of "Pull-up". */
function searchable(plain: readonly string[], key = exactKey(plain)): string {
  return ` ${key} ${plain.map((word, index) => word + (plain[index + 1] ?? '')).join(' ')} `;
}

const muscleTexts = new Map(
  Object.entries(MUSCLE_WORDS).map(([muscle, words]) => [muscle, searchable(plainWords(words))]),
);
const kitTexts = new Map([...EQUIPMENT, 'bodyweight'].map((item) => [item, searchable([item])]));
const known = new WeakMap<Exercise, Terms>();

function workOut({ name, aliases, muscles, equipment, load }: Exercise): Terms {
  const spellings = [name, ...aliases].map(plainWords);
  const keys = spellings.map(exactKey);
  const texts = spellings.map((plain, index) => searchable(plain, keys[index]));
  const worked = muscles.map((muscle) => muscleTexts.get(muscle));
  // Someone who types "bench" wants the bench press, not everything that is done on a bench.
  const kit = load === 'bodyweight' ? [load] : equipment.filter((item) => item !== 'bench');
  return {
    name: texts[0] ?? '',
    aliases: texts.slice(1),
    mainMuscle: worked[0] ?? '',
    everything: [...texts, ...worked, ...kit.map((item) => kitTexts.get(item))].join(''),
    keys,
  };
}

/** Worked out once for each exercise, since a search runs at every key. */
export function termsOf(exercise: Exercise): Terms {
  const terms = known.get(exercise) ?? workOut(exercise);
  known.set(exercise, terms);
  return terms;
}
