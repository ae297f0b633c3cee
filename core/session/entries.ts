import { nextRow } from '../adapt/rows';
import type { Parsed } from '../input/number';
import { parseCount, parseWeightKg } from '../input/set';
import type { DoneSet } from '../model/outing';
import { asShown } from '../model/session';
import type { TrainingState } from '../model/state';
import type { Load, Units } from '../model/vocabulary';
import { sameWeight, weightNumber } from '../weights/units';

import { rowKey, type RowAddress } from './openSession';
import { shownSets } from './outings';
import { isDone, type Lift, type SetRow } from './slots';
import { warmUpRow } from './warmUps';

/** What the user has typed or stepped in a row and not yet ticked. A stepped weight is exact, so it is in kg. */
export interface Typing {
  readonly weight?: { readonly text: string; readonly units: Units } | { readonly kg: number };
  readonly reps?: string;
}

/** By `rowKey`. */
export type Typings = Readonly<Record<string, Typing>>;

/** A row as the screen shows it. A hold's reps are its seconds, and an assisted lift's weight is the help. */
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

/** A row's text and numbers: what was typed, else what was logged, else what is suggested. */
function filledRow(
  { catalogue, preferences }: TrainingState,
  lift: Lift,
  row: SetRow,
  typed: Typing | undefined,
  suggested: DoneSet,
): Omit<Entry, keyof RowAddress> {
  const exercise = catalogue.get(lift.exercise.exerciseId);
  const filled = row.log ? asShown(row.log) : suggested;
  const { weight, weightText } = weightOf(
    typed?.weight ?? { kg: filled.weightKg },
    preferences.units,
    exercise.load,
  );
  const repsText = typed?.reps ?? String(filled.reps);
  const reps = parseCount(repsText, exercise);
  const set = {
    weightKg: weight.ok ? weight.value : filled.weightKg,
    reps: reps.ok ? reps.value : filled.reps,
  };
  const saved = weight.ok && reps.ok && sameWeight(set.weightKg, filled.weightKg) && set.reps === filled.reps;
  return {
    weightText,
    repsText,
    weight,
    reps,
    set,
    status: !isDone(row) ? 'open' : saved ? 'done' : 'edited',
  };
}

/** The work sets. A weight typed in one row carries to the open rows under it. */
export function entriesOf(state: TrainingState, lift: Lift, typings: Typings): Entry[] {
  const { exercise, rows } = lift;
  let typedKg: number | undefined;
  return rows.map((row, index) => {
    const address = { sessionExerciseId: exercise.id, number: row.number };
    const typed = typings[rowKey(address)];
    const { weightKg, reps } = nextRow(state, exercise, shownSets(rows.slice(0, index)), index);
    const filled = filledRow(state, lift, row, typed, { weightKg: typedKg ?? weightKg, reps });
    if (typed?.weight) typedKg = filled.set.weightKg;
    else if (isDone(row)) typedKg = undefined;
    return { ...address, ...filled };
  });
}

/** The warm-ups, which lead up to the first work set as it now stands. */
export function warmUpEntriesOf(state: TrainingState, lift: Lift, typings: Typings): Entry[] {
  const { exercise, warmUps } = lift;
  if (warmUps.length === 0) return [];
  const first = entriesOf(state, lift, typings)[0]?.set ?? nextRow(state, exercise, []);
  return warmUps.map((row, index) => {
    const address = { sessionExerciseId: exercise.id, number: row.number, warmUp: true };
    const suggested = warmUpRow(state, exercise, first, index);
    return { ...address, ...filledRow(state, lift, row, typings[rowKey(address)], suggested) };
  });
}

export function faultsOf({ weight, reps }: Entry): string[] {
  return [weight, reps].flatMap((parsed) => (parsed.ok ? [] : [parsed.message]));
}
