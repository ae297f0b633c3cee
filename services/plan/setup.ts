import type { PlanInputs, Preferences } from '@/core/model/profile';
import { applyPlanInputs, sameInputs } from '@/core/plan/setup';
import type { DeviceDb } from '@/db/database';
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
export function finishSetup(db: DeviceDb, { inputs, units, racks }: Setup): Promise<void> {
  return db.write(async (tx) => {
    const before = (await readTrainingState(tx)) ?? (await readTrainingBase(tx));
    const preferences = { ...before.preferences, units, racks: { ...before.preferences.racks, ...racks } };
    const stamp = { planId: db.newId(), now: db.now() };
    await saveTrainingState(tx, before, applyPlanInputs({ ...before, preferences }, inputs, stamp));
  });
}

export function editPlan(db: DeviceDb, inputs: PlanInputs): Promise<void> {
  return db.write(async (tx) => {
    const before = await requireTrainingState(tx);
    if (sameInputs(inputs, before.profile)) return;
    await saveTrainingState(
      tx,
      before,
      applyPlanInputs(before, inputs, { planId: db.newId(), now: db.now() }),
    );
  });
}
