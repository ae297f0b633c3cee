import { asStored } from '../model/session';
import type { TrainingState } from '../model/state';
import { entriesOf, faultsOf, warmUpEntriesOf, type Typings } from './entries';
import { tickSet } from './logging';
import { rowKey, type Moment, type OpenSession, type RowAddress } from './openSession';
import { liftOf, liftsOf, slotsOf } from './slots';

/**
 * Saves what the user changed in ticked rows without ticking them again, so that ending the session keeps what
 * the screen showed. `unreadable` is the first row with a change that is not a valid set.
 */
export function withCorrections(
  open: OpenSession,
  typings: Typings,
  state: TrainingState,
  moment: Moment,
): { open: OpenSession; unreadable?: { order: number; row: RowAddress } } {
  let corrected = open;
  let unreadable: { order: number; row: RowAddress } | undefined;
  for (const lift of liftsOf(slotsOf(open))) {
    const { exerciseId, order } = lift.exercise;
    const entries = [...warmUpEntriesOf(state, lift, typings), ...entriesOf(state, lift, typings)];
    for (const entry of entries.filter(({ status }) => status === 'edited')) {
      if (faultsOf(entry).length > 0) unreadable ??= { order, row: entry };
      else
        corrected = tickSet(corrected, entry, asStored(state.catalogue.get(exerciseId), entry.set), moment);
    }
  }
  return { open: corrected, unreadable };
}

/** Drops what was typed in rows that have been removed. A lift that is swapped out keeps its typing for its return. */
export function forRowsIn({ exercises, sets }: OpenSession, typings: Typings): Typings {
  const typed = Object.entries(typings);
  if (typed.length === 0) return typings;
  const keys = exercises.flatMap((exercise) => {
    const { rows, warmUps } = liftOf(exercise, sets, true);
    const key = (number: number, warmUp: boolean): string =>
      rowKey({ sessionExerciseId: exercise.id, number, warmUp });
    return [
      ...rows.map(({ number }) => key(number, false)),
      ...warmUps.map(({ number }) => key(number, true)),
    ];
  });
  const kept = typed.filter(([key]) => keys.includes(key));
  return kept.length === typed.length ? typings : Object.fromEntries(kept);
}
