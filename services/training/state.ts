import type { TrainingState } from '@/core/model/state';
import type { DeviceDb } from '@/db/database';
import { readTrainingState } from '@/db/trainingState';

/** Null until onboarding is done. */
export async function loadTrainingState(db: DeviceDb): Promise<TrainingState | null> {
  return (await db.read(readTrainingState)) ?? null;
}
