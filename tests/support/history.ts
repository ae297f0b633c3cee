import { randomUUID } from 'node:crypto';

import { asStored } from '@/core/model/session';
import { logEdits } from '@/core/session/records';
import { sessionExerciseFor } from '@/core/session/lifecycle';
import { finishSetup } from '@/services/plan/setup';

import { nodeDatabase } from './nodeDatabase';
import { catalogue, inputsFor } from './plans';

const DOSE = {
  place: 'home',
  sets: 3,
  repMin: 8,
  repMax: 12,
  targetReps: 8,
  restSec: 90,
  isGuess: false,
};

/** An ended session of 45 minutes. `lifts` maps each exercise id to its done sets, as their rows show them: [kg, reps, other fields]. */
export function logOf(start, lifts, overrides = {}) {
  const startedAt = new Date(start).getTime();
  const sessionId = overrides.id ?? randomUUID();
  const exercises = Object.keys(lifts).map((exerciseId, order) =>
    sessionExerciseFor(
      {
        ...DOSE,
        place: overrides.place ?? DOSE.place,
        exerciseId,
        targetWeightKg: lifts[exerciseId].at(-1)?.[0] ?? 0,
      },
      { id: `${sessionId}.${order}`, sessionId, order, swapNumber: 0, swappedFromId: null },
    ),
  );
  const sets = exercises.flatMap(({ id, exerciseId }) =>
    lifts[exerciseId].map(([weightKg, reps, fields], index) => ({
      id: `${id}.${index}`,
      sessionId,
      sessionExerciseId: id,
      setNumber: index + 1,
      ...asStored(catalogue.get(exerciseId), { weightKg, reps }),
      done: true,
      loggedAt: startedAt,
      ...fields,
    })),
  );
  const session = {
    id: sessionId,
    name: 'Session A',
    source: 'plan',
    templateIndex: 0,
    focus: 'Full body',
    place: 'home',
    lighter: false,
    startedAt,
    endedAt: startedAt + 45 * 60_000,
    activeSec: 45 * 60,
    status: 'completed',
    rating: 'right',
    sequence: startedAt,
    reopened: false,
    decisions: {},
    ...overrides,
  };
  return { session, exercises, sets };
}

export function saveLogs(db, logs) {
  return db.write((tx) => tx.apply(logs.flatMap(logEdits)));
}

/** A phone with the default plan and these sessions. */
export async function phoneWith(logs, answers = {}) {
  const db = await nodeDatabase();
  await finishSetup(db, { inputs: inputsFor(answers), units: 'kg', racks: {} });
  await saveLogs(db, logs);
  return db;
}
