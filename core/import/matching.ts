import { matchExercise } from '../library/match';
import type { Exercise } from '../model/exercise';
import { asExercise, MAX_NAME_LENGTH, type OwnExercise } from '../model/ownExercise';
import { shortened } from './cellText';
import type { FileLift } from './gather';
import { IMPORT_PREFIX, nameKeyOf } from './ids';
import { ownExerciseMaker } from './ownExercise';
import { isTimed, type FileSet } from './sets';

interface Match {
  readonly nameKey: string;
  readonly exercise: Exercise;
  /** The own exercise that the name becomes if it stays unmatched. Given for a name matched by hand too. */
  readonly asOwn?: OwnExercise;
}

export type MatchedLift = Match & Pick<FileLift, 'place'> & { readonly sets: readonly FileSet[] };

/** Exercise ids by `nameKey`. */
export type Matches = Readonly<Record<string, string>>;

type Counting = Exercise['countedIn'];
const OTHERWISE_COUNTED: Record<Counting, string> = { reps: ' (reps)', seconds: ' (timed)' };

/** Undefined when the sets could be counted either way. */
function countingOf(sets: readonly FileSet[]): Counting | undefined {
  if (sets.every(isTimed)) return 'seconds';
  return sets.some((set) => set.reps > 0 && set.seconds === undefined) ? 'reps' : undefined;
}

/** Other apps write a machine's help as the weight, and may give a set both reps and a time. */
function asStoredOn({ load, countedIn }: Exercise, { seconds, ...set }: FileSet): FileSet {
  return {
    ...set,
    ...(load === 'assisted' && set.assistKg === undefined && { weightKg: 0, assistKg: set.weightKg }),
    ...(seconds !== undefined && (countedIn === 'seconds' || set.reps === 0) && { reps: 0, seconds }),
  };
}

/**
 * Gives each lift of a file its exercise: by the id in this app's own export, by where the name landed in an earlier
 * import, by names and aliases, or else by the user's hand.
 */
export function liftMatcher(
  exercises: readonly Exercise[],
  earlier: Matches = {},
  byHand: Matches = {},
): (lift: FileLift) => MatchedLift {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const byName = matchExercise(exercises);
  const makeOwn = ownExerciseMaker(exercises);
  const matches = new Map<string, Match>();

  function find(name: string, { sets }: FileLift): Match {
    const nameKey = nameKeyOf(name);
    const exercise = byId.get(earlier[nameKey] ?? '') ?? byId.get(IMPORT_PREFIX + nameKey) ?? byName(name);
    if (exercise) return { nameKey, exercise };
    const asOwn = makeOwn(name, countingOf(sets) ?? 'reps', sets);
    return { nameKey, asOwn, exercise: byId.get(byHand[nameKey] ?? '') ?? asExercise(asOwn) };
  }

  function match(name: string, lift: FileLift): Match {
    const key = name.toLowerCase();
    if (!matches.has(key)) matches.set(key, find(name, lift));
    return matches.get(key)!;
  }

  // A 30-second hang logged under "Pull Up" must not count as 30 pull-ups, so it gets a name of its own.
  function matchCountedAlike(lift: FileLift): Match {
    const named = match(lift.name, lift);
    const counting = countingOf(lift.sets) ?? named.exercise.countedIn;
    if (counting === named.exercise.countedIn) return named;
    const ending = OTHERWISE_COUNTED[counting];
    return match(shortened(lift.name, MAX_NAME_LENGTH - ending.length) + ending, lift);
  }

  return (lift) => {
    const exercise = byId.get(lift.exerciseId);
    const found = exercise ? { nameKey: nameKeyOf(lift.name), exercise } : matchCountedAlike(lift);
    return { ...found, place: lift.place, sets: lift.sets.map((set) => asStoredOn(found.exercise, set)) };
  };
}
