import type { Replacement } from '@/core/plan/replace';
import { replaceForGood } from '@/core/plan/replaceForGood';
import type { Store } from '@/db/store';
import { requireTrainingState, saveTrainingState } from '@/db/trainingState';

export function replaceExercise(store: Store, replacement: Replacement): Promise<void> {
  return store.write(async (tx) => {
    const before = await requireTrainingState(tx);
    await saveTrainingState(tx, before, replaceForGood(before, replacement));
  });
}
