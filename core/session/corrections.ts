import { asStored } from '../model/session';
import type { TrainingState } from '../model/state';
import { entriesOf, faultsOf, type Typings } from './entries';
import { tickSet } from './logging';
import type { Moment, OpenSession } from './openSession';
import { liftsOf, slotsOf } from './slots';

/**
 * Saves what the user changed in ticked rows without ticking them again, so that ending the session keeps what
 * the screen showed. `unreadableOrder` is the first exercise with a change that is not a valid set.
 */
export function withCorrections(
  open: OpenSession,
  typings: Typings,
  state: TrainingState,
  moment: Moment,
): { open: OpenSession; unreadableOrder?: number } {
  let corrected = open;
  let unreadableOrder: number | undefined;
  for (const lift of liftsOf(slotsOf(open))) {
    const { exerciseId, order } = lift.exercise;
    const entries = entriesOf(state, lift, typings);
    for (const entry of entries.filter(({ status }) => status === 'edited')) {
      if (faultsOf(entry).length > 0) unreadableOrder ??= order;
      else
        corrected = tickSet(corrected, entry, asStored(state.catalogue.get(exerciseId), entry.set), moment);
    }
  }
  return { open: corrected, unreadableOrder };
}
