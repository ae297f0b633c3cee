import { BUNDLED_CATALOGUE } from '../catalogue/bundled';
import { removing, saving, type Edit } from '../model/edits';
import { choiceId } from '../model/plan';
import { DEFAULT_PREFERENCES, preferenceRecords } from '../model/preferences';
import { answersOf, planInputsSchema, SINGLE_ID } from '../model/profile';
import { GOAL_RANGE, MAX_WEIGHT_KG, needsWeight } from '../model/vocabulary';
import { generatedTemplates } from '../plan/templates';
import { loadableFor } from '../weights/loadable';

import type { Account1, Format1 } from './format1';

export function fromProfile(profile: Format1['profile']): Edit[] {
  return saving(
    'planAnswer',
    answersOf({ ...planInputsSchema.parse(profile), createdAt: profile.createdAt }),
  );
}

export function fromPreferences({
  units,
  defaultRestSec,
  racks,
  rackOffered,
}: Format1['preferences']): Edit[] {
  const change = {
    units,
    defaultRestSec,
    rackOfferDeclined: rackOffered,
    racks: { gym: null, home: null, ...racks },
  };
  return saving('preference', preferenceRecords(change));
}

/**
 * Each slot that differs from what was generated becomes a choice. A plan that was never sent also takes back the
 * choices that it does not have, since the server may hold them from the plan's earlier version.
 */
export function fromPlan(
  { slots, templateCount, nextTemplateIndex }: Format1['plan'],
  isUnsent: boolean,
): Edit[] {
  const templates = generatedTemplates(templateCount);
  const edits = slots.flatMap(({ place, generatedId, exerciseId, templateIndex }) => {
    const alike = slots.filter((slot) => slot.place === place && slot.generatedId === generatedId);
    const general = { place, generatedId, templateKey: null };
    const own = { ...general, templateKey: templates[templateIndex]?.key ?? null };
    const choice = alike.every((slot) => slot.exerciseId === exerciseId) ? general : own;
    const made = exerciseId === generatedId ? [] : [{ ...choice, id: choiceId(choice), exerciseId }];
    const takenBack = isUnsent ? [general, own].map(choiceId).filter((id) => id !== made[0]?.id) : [];
    return [...removing('exerciseChoice', takenBack), ...saving('exerciseChoice', made)];
  });
  return [
    ...new Map(edits.map((edit) => [edit.id, edit])).values(),
    ...saving('rotation', [{ id: SINGLE_ID, nextTemplateIndex }]),
  ];
}

/** The target stands as it is until the lift is next done. One from another goal is converted as format 1 did it. */
export function fromProgress(
  progress: Format1['progress'],
  { profile, preferences, lastStartedAt }: Account1,
): Edit[] {
  const {
    id,
    place,
    exerciseId,
    goal,
    targetWeightKg,
    targetReps,
    repMin,
    repMax,
    isGuess = false,
    easedFromKg,
  } = progress;
  const { load = 'bodyweight' } =
    BUNDLED_CATALOGUE.exercises.find((exercise) => exercise.id === exerciseId) ?? {};
  const loadable = loadableFor({ ...DEFAULT_PREFERENCES, ...preferences }, place, load);
  // Format 1 added weight to a bodyweight lift in default steps, whatever was listed.
  const then =
    load === 'bodyweight'
      ? loadableFor({ ...DEFAULT_PREFERENCES, ...preferences, racks: {} }, place, load)
      : loadable;
  const usual = GOAL_RANGE[profile?.goal ?? goal];
  const addedReps = needsWeight(load) ? Math.max(0, targetReps - GOAL_RANGE[goal].repMax) : 0;
  const convertedKg = Math.min(
    MAX_WEIGHT_KG,
    (targetWeightKg * (30 + repMin + addedReps)) / (30 + usual.repMin),
  );
  const target =
    usual === GOAL_RANGE[goal]
      ? { weightKg: then.nearest(targetWeightKg), reps: targetReps, asked: { repMin, repMax } }
      : { weightKg: then.atMost(convertedKg), reps: usual.repMin, asked: usual };
  const { weightKg, reps, asked } = target;
  const carried = { asked, usual, isGuess, tooHardKg: easedFromKg };
  return saving('knownWeight', [
    { id, place, exerciseId, sequence: lastStartedAt, weightKg, reps, weightsKey: loadable.key, carried },
  ]);
}
