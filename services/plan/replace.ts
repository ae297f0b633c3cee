import type { Replacement } from '@/core/plan/replace';
import { replaceForGood } from '@/core/plan/replaceForGood';
import type { DeviceDb } from '@/db/database';
import { requireTrainingState, saveTrainingState } from '@/db/trainingState';

export function replaceExercise(db: DeviceDb, replacement: Replacement): Promise<void> {
  return db.write(async (tx) => {
    const before = await requireTrainingState(tx);
    await saveTrainingState(tx, before, replaceForGood(before, replacement));
  });
}
