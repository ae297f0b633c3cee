import { fitsKit } from '../model/exercise';
import type { Plan, PlanSlot } from '../model/plan';
import type { LiftProgress } from '../model/progress';
import type { TrainingState } from '../model/state';

/** What finishing a session overwrote. Plain JSON. */
export interface Undo {
  readonly planId: string;
  readonly nextTemplateIndex: number;
  /** Slots as they were, with the exercise that each held afterwards. A variation refits its neighbours' rests. */
  readonly slots: readonly { readonly was: PlanSlot; readonly becameId: string }[];
  /** Records as they were, by id. null: there was none. */
  readonly progress: Readonly<Record<string, LiftProgress | null>>;
}

export function undoBetween(before: TrainingState, after: TrainingState): Undo {
  const changed = Object.keys(after.progress).filter((id) => after.progress[id] !== before.progress[id]);
  return {
    planId: before.plan.id,
    nextTemplateIndex: before.plan.nextTemplateIndex,
    slots: before.plan.slots.flatMap((was, index) => {
      const became = after.plan.slots[index] ?? was;
      const isSame = became.exerciseId === was.exerciseId && became.restSec === was.restSec;
      return isSame ? [] : [{ was, becameId: became.exerciseId }];
    }),
    progress: Object.fromEntries(changed.map((id) => [id, before.progress[id] ?? null])),
  };
}

function inOneTemplate(a: PlanSlot, b: PlanSlot): boolean {
  return a.place === b.place && a.templateIndex === b.templateIndex;
}

/** A slot that has been replaced again since, or whose old exercise no longer fits, stays as it is. */
function restoredSlots({ plan, catalogue, profile }: TrainingState, undo: Undo): PlanSlot[] {
  const isSamePlan = plan.id === undo.planId;
  const slots = [...plan.slots];
  plan.slots.forEach((slot, index) => {
    const was = undo.slots.find(
      ({ was, becameId }) =>
        slot.exerciseId === becameId &&
        // A regenerated plan carries a variation over by what was generated, not by position.
        (isSamePlan
          ? inOneTemplate(slot, was) && slot.order === was.order
          : slot.place === was.place && slot.generatedId === was.generatedId),
    )?.was;
    const neighbours = slots.filter((other) => other !== slot && inOneTemplate(other, slot));
    if (!was || neighbours.some((other) => other.exerciseId === was.exerciseId)) return;
    if (isSamePlan) slots[index] = was;
    else if (fitsKit(catalogue.get(was.exerciseId), profile.equipment[slot.place])) {
      slots[index] = { ...slot, exerciseId: was.exerciseId };
    }
  });
  return slots;
}

/** Takes back a session's changes and its step in the rotation. Records that it created are removed. */
export function undoFinish(state: TrainingState, undo: Undo): TrainingState {
  const plan: Plan = {
    ...state.plan,
    nextTemplateIndex: undo.nextTemplateIndex % state.plan.templateCount,
    slots: restoredSlots(state, undo),
  };
  const records = Object.entries({ ...state.progress, ...undo.progress });
  const kept = records.filter((entry): entry is [string, LiftProgress] => entry[1] !== null);
  return { ...state, plan, progress: Object.fromEntries(kept) };
}
