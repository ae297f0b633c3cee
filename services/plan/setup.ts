import { givingWeight } from '@/core/adapt/known';
import type { LiftName } from '@/core/adapt/recall';
import type { DoneSet } from '@/core/model/outing';
import { preferenceRecords, preferencesOf, type Preferences } from '@/core/model/preferences';
import { answersOf, type PlanInputs } from '@/core/model/profile';
import type { DeviceDb } from '@/db/database';
import { readTrainingRecords, requireTrainingState } from '@/db/trainingState';

export interface Setup extends Pick<Preferences, 'units' | 'racks'> {
  readonly inputs: PlanInputs;
  readonly knownWeights?: readonly (LiftName & DoneSet)[];
}

/** If a plan has arrived from another phone meanwhile, these answers edit it and its position is kept. */
export function finishSetup(db: DeviceDb, { inputs, units, racks, knownWeights = [] }: Setup): Promise<void> {
  return db.write(async (tx) => {
    const held = await readTrainingRecords(tx);
    const isFirst = held.planAnswer.length === 0;
    // Leaving the units as they are is no choice, and must not overwrite one made on another phone.
    const chosenUnits = units === preferencesOf(held.preference).units ? undefined : units;
    await tx.save('preference', preferenceRecords({ units: chosenUnits, racks }));
    await tx.save('planAnswer', answersOf({ ...inputs, createdAt: isFirst ? db.now() : undefined }));
    const state = await requireTrainingState(tx);
    await tx.apply(knownWeights.flatMap((known) => givingWeight(state, known, known, db.now())));
  });
}

/** Only the answers that differ are written. */
export function editPlan(db: DeviceDb, inputs: PlanInputs): Promise<void> {
  return db.write((tx) => tx.save('planAnswer', answersOf(inputs)));
}
