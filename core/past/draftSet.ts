import type { Parsed } from '../input/number';
import { parseCount, parseWeightKg } from '../input/set';
import type { Exercise } from '../model/exercise';
import type { DoneSet } from '../model/outing';
import type { Units } from '../model/vocabulary';
import { weightNumber } from '../weights/units';

/** One row of the form. */
export interface DraftSet {
  readonly id: string;
  readonly sessionExerciseId: string;
  readonly warmUp?: boolean;
  /** The session does not hold it yet. */
  readonly isNew: boolean;
  /** The numbers that the row began with. They stay exact unless they are typed over. */
  readonly began: DoneSet;
  readonly typedWeight?: string;
  readonly typedCount?: string;
}

export interface FieldReading {
  readonly text: string;
  readonly parsed: Parsed;
  readonly changed: boolean;
}

export interface SetReading {
  readonly weight: FieldReading;
  readonly count: FieldReading;
}

export function readSet(set: DraftSet, exercise: Exercise, units: Units): SetReading {
  function read(value: number, shown: string, text: string, parse: (text: string) => Parsed): FieldReading {
    // A new row begins at 0 where nothing is known of the exercise, and that may not be allowed.
    const stands = text === shown && !(set.isNew && value === 0);
    const parsed: Parsed = stands ? { ok: true, value } : parse(text);
    return { text, parsed, changed: set.isNew || !parsed.ok || parsed.value !== value };
  }
  const { weightKg, reps } = set.began;
  const [weight, count] = [weightNumber(weightKg, units), String(reps)];
  return {
    weight: read(weightKg, weight, set.typedWeight ?? weight, (text) =>
      parseWeightKg(text, units, exercise.load),
    ),
    count: read(reps, count, set.typedCount ?? count, (text) => parseCount(text, exercise)),
  };
}

export function faultsIn({ weight, count }: SetReading): string[] {
  return [weight, count].flatMap(({ parsed }) => (parsed.ok ? [] : [parsed.message]));
}

/** The numbers that were changed and can be read. */
export function changesIn({ weight, count }: SetReading): Partial<DoneSet> {
  return {
    ...(weight.changed && weight.parsed.ok && { weightKg: weight.parsed.value }),
    ...(count.changed && count.parsed.ok && { reps: count.parsed.value }),
  };
}
