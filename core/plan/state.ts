import { openCatalogue } from '../catalogue/lookup';
import type { Edit } from '../model/edits';
import type { TrainingRecords } from '../model/entities';
import type { Catalogue, CatalogueData } from '../model/exercise';
import { asExercise } from '../model/ownExercise';
import { preferencesOf } from '../model/preferences';
import { profileOf } from '../model/profile';
import type { TrainingState } from '../model/state';

import { resolvePlan } from './resolve';

export function withOwnExercises(
  { version, exercises }: CatalogueData | Catalogue,
  records: Pick<TrainingRecords, 'ownExercise'>,
): Catalogue {
  const shipped = exercises.filter(({ own }) => !own);
  return openCatalogue({ version, exercises: [...shipped, ...records.ownExercise.map(asExercise)] });
}

/** Undefined until the plan's questions are answered. */
export function trainingStateOf(
  shipped: CatalogueData | Catalogue,
  records: TrainingRecords,
  outings: TrainingState['outings'],
): TrainingState | undefined {
  const profile = profileOf(records.planAnswer);
  if (!profile) return undefined;
  const catalogue = withOwnExercises(shipped, records);
  const known = { catalogue, records, profile, preferences: preferencesOf(records.preference), outings };
  return { ...known, plan: resolvePlan(known) };
}

export function recordsAfter(records: TrainingRecords, edits: readonly Edit[]): TrainingRecords {
  const after: Partial<Record<string, readonly { id: string }[]>> = { ...records };
  for (const { entity, id, record } of edits) {
    const others = after[entity]?.filter((held) => held.id !== id);
    if (others) after[entity] = record ? [...others, record as { id: string }] : others;
  }
  return after as TrainingRecords;
}

/** The state as it will be once these edits are saved. */
export function withEdits(state: TrainingState, edits: readonly Edit[]): TrainingState {
  if (edits.length === 0) return state;
  return trainingStateOf(state.catalogue, recordsAfter(state.records, edits), state.outings) ?? state;
}
