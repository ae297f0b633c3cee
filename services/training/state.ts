import type { TrainingState } from '@/core/model/state';
import type { Store } from '@/db/store';
import { readTrainingState } from '@/db/trainingState';

/** Null until onboarding is done. */
export async function loadTrainingState(store: Store): Promise<TrainingState | null> {
  return (await store.read(readTrainingState)) ?? null;
}
