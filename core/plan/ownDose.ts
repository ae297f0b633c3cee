import { saving, sameValue, type Edit } from '../model/edits';
import type { OwnDose, PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';
import { addressOf, slotId, slotsHolding, type SlotAddress } from './templates';
import type { Known } from './usable';

interface DoseRecord extends SlotAddress {
  readonly id: string;
  readonly sharedId?: string;
}

function recordFor<R extends DoseRecord>(
  records: readonly R[],
  at: SlotAddress,
  generatedId: string,
): R | undefined {
  if (records.length === 0) return undefined;
  const id = slotId(at);
  const shared = records.filter(({ place, sharedId }) => place === at.place && sharedId === generatedId);
  return records.find((record) => record.id === id) ?? shared.sort((a, b) => (a.id < b.id ? -1 : 1))[0];
}

/** A range in reps says nothing about a hold that has taken the slot, and waits for a lift in reps to return. */
export function ownDoseOf(
  { catalogue, records }: Known,
  at: SlotAddress,
  { generatedId, exerciseId }: Pick<PlanSlot, 'generatedId' | 'exerciseId'>,
): OwnDose {
  const range = recordFor(records.slotRange, at, generatedId)?.value;
  return {
    sets: recordFor(records.slotSets, at, generatedId)?.value ?? undefined,
    range:
      range?.countedIn === catalogue.get(exerciseId).countedIn
        ? { repMin: range.repMin, repMax: range.repMax }
        : undefined,
    restSec: recordFor(records.slotRest, at, generatedId)?.value ?? undefined,
  };
}

/**
 * Gives a slot its own sets, range and rest. What `dose` leaves out goes back to the usual, and what it does not
 * change is not written. `everywhere` reaches each session at that place that holds the exercise.
 */
export function dosing(state: TrainingState, slot: PlanSlot, dose: OwnDose, everywhere: boolean): Edit[] {
  const { plan, records, catalogue } = state;
  const { place, exerciseId } = slot;
  const reached = everywhere ? slotsHolding(plan, slot) : [slot];

  function changed<V>(
    field: keyof OwnDose,
    held: readonly DoseRecord[],
    value: V,
  ): (DoseRecord & { value: V })[] {
    if (sameValue(dose[field], slot.own[field])) return [];
    const written = reached.map((other) => {
      const at = addressOf(plan, other);
      return { ...at, id: slotId(at), sharedId: everywhere ? other.generatedId : undefined };
    });
    const inOtherSplits = held.filter(
      (record) =>
        record.place === place &&
        written.every(({ id }) => id !== record.id) &&
        written.some(({ sharedId }) => sharedId && sharedId === record.sharedId),
    );
    return [...written, ...inOtherSplits].map((record) => ({ ...record, value }));
  }

  const range = dose.range && { ...dose.range, countedIn: catalogue.get(exerciseId).countedIn };
  return [
    ...saving('slotSets', changed('sets', records.slotSets, dose.sets ?? null)),
    ...saving('slotRange', changed('range', records.slotRange, range ?? null)),
    ...saving('slotRest', changed('restSec', records.slotRest, dose.restSec ?? null)),
  ];
}
