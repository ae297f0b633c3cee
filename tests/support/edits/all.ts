import { finishSetup } from '@/services/plan/setup';
import { completeSession } from '@/services/session/ending';
import { saveSet, startSession } from '@/services/session/logging';

import { inputsFor } from '../plans';
import { HISTORY_EDITS } from './history';
import { PLAN_EDITS } from './plan';
import { TRAINING_EDITS } from './training';

/** Each edit has `make(db)`, and `holds(db)` says whether what the user meant by it is there. */
export const EDITS = [...TRAINING_EDITS, ...PLAN_EDITS, ...HISTORY_EDITS];

export const areRelated = (a, b) => a.touches.some((touch) => b.touches.includes(touch));

/** The names of those of these edits that the database has lost. */
export async function lostOf(db, edits) {
  const lost = [];
  for (const edit of [...edits].sort((a, b) => Number(!a.reverse) - Number(!b.reverse))) {
    if (!(await edit.holds(db))) lost.push(edit.name);
    await edit.reverse?.(db);
  }
  return lost;
}

export async function tickFirstSets(db, count) {
  const open = await startSession(db, { place: 'gym' });
  const { id, targetWeightKg: weightKg, targetReps: reps } = open.exercises[0];
  for (let number = 1; number <= count; number++)
    await saveSet(db, { sessionExerciseId: id, number }, { weightKg, reps });
  return open.session.id;
}

/** The user that the edits are written for: four days at both places, once round the rotation. */
export async function setUpEditor(db, passTime) {
  const inputs = inputsFor({ location: 'both', daysPerWeek: 4, sessionMinutes: 60 });
  await finishSetup(db, { inputs, units: 'kg', racks: {} });
  for (let day = 0; day < 4; day++) {
    const sessionId = await tickFirstSets(db, 3);
    await completeSession(db, sessionId, { rating: 'right', ticked: [], options: {} });
    passTime(86_400_000);
  }
}
