import { openCatalogue } from '../catalogue/lookup';
import { sameValue, type Edit } from '../model/edits';
import type { TrainingRecords } from '../model/entities';
import type { Catalogue, CatalogueData } from '../model/exercise';
import { asExercise, type OwnExercise } from '../model/ownExercise';
import { preferencesOf } from '../model/preferences';
import { profileOf } from '../model/profile';
import type { TrainingState } from '../model/state';

import { resolvePlan } from './resolve';

const merged = new WeakMap<object, { readonly own: readonly OwnExercise[]; readonly catalogue: Catalogue }>();

/** It gives the same object until the user's exercises change, since plans and search keep their work beside it. */
export function withOwnExercises(
  from: CatalogueData | Catalogue,
  { ownExercise: own }: Pick<TrainingRecords, 'ownExercise'>,
): Catalogue {
  const last = merged.get(from);
  if (last && (last.own === own || sameValue(last.own, own))) return last.catalogue;
  const shipped = from.exercises.filter((exercise) => !exercise.own);
  const catalogue = openCatalogue({ version: from.version, exercises: [...shipped, ...own.map(asExercise)] });
  merged.set(from, { own, catalogue }).set(catalogue, { own, catalogue });
  return catalogue;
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
