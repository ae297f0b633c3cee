import type { PlanInputs, Preferences } from '@/core/model/profile';
import { applyPlanInputs, sameInputs } from '@/core/plan/setup';
import type { Store } from '@/db/store';
import {
  readTrainingBase,
  readTrainingState,
  requireTrainingState,
  saveTrainingState,
} from '@/db/trainingState';

export interface Setup extends Pick<Preferences, 'units' | 'racks'> {
  readonly inputs: PlanInputs;
}

/** If a plan has arrived from another phone meanwhile, these answers edit it and its position is kept. */
export function finishSetup(store: Store, { inputs, units, racks }: Setup): Promise<void> {
  return store.write(async (tx) => {
    const before = (await readTrainingState(tx)) ?? (await readTrainingBase(tx));
    const preferences = { ...before.preferences, units, racks: { ...before.preferences.racks, ...racks } };
    const stamp = { planId: store.newId(), now: store.now() };
    await saveTrainingState(tx, before, applyPlanInputs({ ...before, preferences }, inputs, stamp));
  });
}

export function editPlan(store: Store, inputs: PlanInputs): Promise<void> {
  return store.write(async (tx) => {
    const before = await requireTrainingState(tx);
    if (sameInputs(inputs, before.profile)) return;
    await saveTrainingState(
      tx,
      before,
      applyPlanInputs(before, inputs, { planId: store.newId(), now: store.now() }),
    );
  });
}
