import { saving, type Edit } from '@/core/model/edits';
import { preferenceRecords, type PreferenceChange } from '@/core/model/preferences';
import type { TrainingState } from '@/core/model/state';
import type { DeviceDb } from '@/db/database';
import { readTrainingState, requireTrainingState } from '@/db/trainingState';

/** Null until onboarding is done. */
export async function loadTrainingState(db: DeviceDb): Promise<TrainingState | null> {
  return (await db.read(readTrainingState)) ?? null;
}

/** Saves what a rule makes of the training as it is on disk, in one transaction. */
export function editTraining(
  db: DeviceDb,
  rule: (state: TrainingState, now: number) => readonly Edit[],
): Promise<void> {
  return db.write(async (tx) => tx.apply(rule(await requireTrainingState(tx), db.now())));
}

export function changePreferences(db: DeviceDb, change: PreferenceChange): Promise<void> {
  return db.write((tx) => tx.apply(saving('preference', preferenceRecords(change))));
}
