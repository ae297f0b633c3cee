import { nextRow } from '../adapt/rows';
import type { Parsed } from '../input/number';
import { parseReps, parseWeightKg } from '../input/set';
import type { Exercise } from '../model/exercise';
import type { DoneSet } from '../model/outing';
import { asShown } from '../model/session';
import type { TrainingState } from '../model/state';
import { MAX_REPS, type Load, type Place, type Units } from '../model/vocabulary';
import type { Loadable } from '../weights/loadable';
import { sameWeight, weightNumber } from '../weights/units';
import type { RowAddress } from './logging';
import { shownSets } from './outings';
import { isDone, type Lift } from './slots';

/** What the user has typed or stepped in a row and not yet ticked. A stepped weight is exact, so it is in kg. */
export interface Typing {
  readonly weight?: { readonly text: string; readonly units: Units } | { readonly kg: number };
  readonly reps?: string;
}

/** By `rowKey`. */
export type Typings = Readonly<Record<string, Typing>>;

export function rowKey({ sessionExerciseId, number }: RowAddress): string {
  return `${sessionExerciseId}:${number}`;
}

/** A row as the screen shows it. */
export interface Entry extends RowAddress {
  readonly weightText: string;
  readonly repsText: string;
  readonly weight: Parsed;
  readonly reps: Parsed;
  /** The row's numbers, or the last good ones while its text is wrong. */
  readonly set: DoneSet;
  /** `edited`: it is logged, and the row now shows other values that are not saved yet. */
  readonly status: 'open' | 'done' | 'edited';
}

/** One exercise's rows. Its id is the exercise's in the session. */
export interface Table {
  readonly id: string;
  readonly exercise: Exercise;
  readonly place: Place;
  readonly entries: readonly Entry[];
}

function weightOf(
  typed: NonNullable<Typing['weight']>,
  units: Units,
  load: Load,
): Pick<Entry, 'weight' | 'weightText'> {
  if ('kg' in typed)
    return { weight: { ok: true, value: typed.kg }, weightText: weightNumber(typed.kg, units) };
  const weight = parseWeightKg(typed.text, typed.units, load);
  if (typed.units === units) return { weight, weightText: typed.text };
  // The unit was switched after this was typed.
  return weightOf(weight.ok ? { kg: weight.value } : { text: typed.text, units }, units, load);
}

/** Fills each row: what was typed, else what was logged, else a weight typed above it, else what the rules suggest. */
export function entriesOf(state: TrainingState, { exercise, rows }: Lift, typings: Typings): Entry[] {
  const { units } = state.preferences;
  const { load } = state.catalogue.get(exercise.exerciseId);
  let typedKg: number | undefined;
  return rows.map((row, index) => {
    const address = { sessionExerciseId: exercise.id, number: row.number };
    const typed = typings[rowKey(address)];
    const suggested = nextRow(state, exercise, shownSets(rows.slice(0, index)), index);
    const filled = row.log ? asShown(row.log) : { ...suggested, weightKg: typedKg ?? suggested.weightKg };
    const { weight, weightText } = weightOf(typed?.weight ?? { kg: filled.weightKg }, units, load);
    const repsText = typed?.reps ?? String(filled.reps);
    const reps = parseReps(repsText);
    const set = {
      weightKg: weight.ok ? weight.value : filled.weightKg,
      reps: reps.ok ? reps.value : filled.reps,
    };
    const saved =
      weight.ok && reps.ok && sameWeight(set.weightKg, filled.weightKg) && set.reps === filled.reps;
    if (typed?.weight) typedKg = set.weightKg;
    else if (isDone(row)) typedKg = undefined;
    return {
      ...address,
      weightText,
      repsText,
      weight,
      reps,
      set,
      status: !isDone(row) ? 'open' : saved ? 'done' : 'edited',
    };
  });
}

export function faultsOf({ weight, reps }: Entry): string[] {
  return [weight, reps].flatMap((parsed) => (parsed.ok ? [] : [parsed.message]));
}

/** One loadable weight up or down. Undefined at either end. */
export function steppedWeight({ set }: Entry, loadable: Loadable, by: 1 | -1): Typing | undefined {
  const kg = by > 0 ? loadable.above(set.weightKg) : loadable.below(set.weightKg);
  return kg === undefined ? undefined : { weight: { kg } };
}

export function steppedReps({ set }: Entry, by: 1 | -1): Typing | undefined {
  const reps = set.reps + by;
  return reps < 0 || reps > MAX_REPS ? undefined : { reps: String(reps) };
}

/** How many times last time's weight this is, when that is enough to look like a slip of the thumb. */
export function suspiciousMultiple({ set }: Entry, lastTime: readonly DoneSet[]): number | undefined {
  const heaviestKg = Math.max(0, ...lastTime.map((last) => last.weightKg));
  return heaviestKg > 0 && set.weightKg >= 3 * heaviestKg ? Math.round(set.weightKg / heaviestKg) : undefined;
}
