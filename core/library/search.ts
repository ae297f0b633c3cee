import { fitsKit, type Exercise } from '../model/exercise';
import { EQUIPMENT, type Equipment } from '../model/vocabulary';
import { rankBy } from '../plan/ranking';
import { exactKey, termsOf } from './terms';
import { plainWords, standardWords } from './words';

interface TypedWord {
  /** The word as the start of another. */
  readonly prefix: string;
  /** The word in full, in the catalogue's spelling. */
  readonly whole: readonly string[];
}

function hasWhole(text: string, { whole }: TypedWord): boolean {
  return whole.every((word) => text.includes(word));
}

function fromAToZ(exercises: readonly Exercise[]): Exercise[] {
  return exercises
    .map((exercise) => ({ exercise, name: exercise.name.normalize('NFKD').toLowerCase() }))
    .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
    .map(({ exercise }) => exercise);
}

/**
 * The exercises that fit the kit and have every word of the query in their name, aliases, muscles or kit, best first.
 * An empty query lists them all from A to Z.
 */
export function findExercises(
  exercises: readonly Exercise[],
  query: string,
  kit: readonly Equipment[] = EQUIPMENT,
): Exercise[] {
  const fitting = exercises.filter((exercise) => fitsKit(exercise, kit));
  const plain = plainWords(query);
  if (plain.length === 0) return fromAToZ(fitting);

  const typed = plain.map((word) => ({
    prefix: ` ${word}`,
    whole: standardWords(word).map((part) => ` ${part} `),
  }));
  const isIn = (text: string): boolean =>
    typed.every((word) => text.includes(word.prefix) || hasWhole(text, word));
  const isWhollyIn = (text: string): boolean => typed.every((word) => hasWhole(text, word));
  const key = exactKey(plain);

  const found = fitting.filter((exercise) => isIn(termsOf(exercise).everything));
  return rankBy(found, (exercise) => {
    const terms = termsOf(exercise);
    const isMainMuscle = isWhollyIn(terms.mainMuscle);
    const isNamed = isMainMuscle ? isWhollyIn(terms.name) : isIn(terms.name);
    return [
      !terms.keys.includes(key),
      !isMainMuscle,
      !isNamed,
      !isWhollyIn(terms.name),
      !isNamed && !isMainMuscle && !terms.aliases.some(isIn),
      !isIn(terms.name + terms.mainMuscle),
      // Then come the user's own and the usual lifts, and the name with the least besides the query.
      !exercise.own && exercise.stapleFor.length === 0,
      isNamed ? exercise.name.split(/[ -]/).length : 0,
    ];
  });
}

/** Few enough to leave most of a frame free. */
const PREPARED_AT_ONCE = 40;

/** The steps that get these exercises ready to be searched, so that the first key need not do it all. */
export function preparingSteps(exercises: readonly Exercise[]): (() => void)[] {
  return Array.from(
    { length: Math.ceil(exercises.length / PREPARED_AT_ONCE) },
    (_, step) => () =>
      exercises.slice(step * PREPARED_AT_ONCE, (step + 1) * PREPARED_AT_ONCE).forEach(termsOf),
  );
}
