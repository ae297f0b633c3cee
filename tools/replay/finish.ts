import { describeChange } from '@/core/adapt/describe';
import { finishSession } from '@/core/adapt/finish';
import { suggestTicks } from '@/core/adapt/suggest';
import type { DoneSet, PerformedSession } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { MAX_WEIGHT_KG, needsWeight } from '@/core/model/vocabulary';
import { toKg, weightText } from '@/core/weights/units';

import type { FinishRequest } from './requests';

function doneSetsOf(state: TrainingState, exerciseId: string, sets: FinishRequest['sets']): DoneSet[] {
  const { units } = state.preferences;
  return (sets[exerciseId] ?? []).map(([weight, reps]) => {
    const weightKg = toKg(weight, units);
    if (weightKg > MAX_WEIGHT_KG) {
      throw new Error(
        `${exerciseId}: ${weight} ${units} is over the limit of ${weightText(MAX_WEIGHT_KG, units)}`,
      );
    }
    if (weightKg === 0 && needsWeight(state.catalogue.get(exerciseId).load)) {
      throw new Error(`${exerciseId}: this exercise needs a weight above 0`);
    }
    return { weightKg, reps };
  });
}

/** Finishes `open`, whose exercises go by their catalogue ids. With no done set it is discarded, as in the app. */
export function replayFinish(
  state: TrainingState,
  open: PerformedSession,
  { sets, rating, ticked }: FinishRequest,
): { readonly state: TrainingState; readonly reply: object } {
  const ids = open.exercises.map((lift) => lift.id);
  const stranger = [...Object.keys(sets), ...(ticked ?? [])].find((id) => !ids.includes(id));
  if (stranger !== undefined)
    throw new Error(`"${stranger}" is not in this session, which has ${ids.join(', ')}`);

  const exercises = open.exercises.map((lift) => ({ ...lift, doneSets: doneSetsOf(state, lift.id, sets) }));
  if (exercises.every((lift) => lift.doneSets.length === 0)) {
    return { state, reply: { suggested: [], changes: [], discarded: true } };
  }
  const performed = { ...open, exercises };
  const rows = rating === 'right' ? [] : suggestTicks(performed, rating);
  const suggested = rows.filter((row) => row.suggested).map((row) => row.id);
  const finished = finishSession(state, performed, { rating, ticked: ticked ?? suggested, routes: {} });
  const changes = finished.changes.map((change) => {
    const { name, headline, reason, notice } = describeChange(
      change,
      state.catalogue,
      state.preferences.units,
    );
    return {
      exerciseId: change.from.exerciseId,
      nextExerciseId: change.to.exerciseId,
      cause: change.cause,
      addWeight: change.addWeight,
      text: `${name}: ${headline}. ${reason}. ${notice ?? ''}`.trim(),
    };
  });
  return { state: finished.state, reply: { suggested, changes } };
}
