import { randomUUID } from 'node:crypto';

import { logEdits } from '@/core/session/records';
import { sessionExerciseFor } from '@/core/session/lifecycle';
import { finishSetup } from '@/services/plan/setup';

import { nodeDatabase } from './nodeDatabase';
import { inputsFor } from './plans';

const DOSE = {
  place: 'home',
  sets: 3,
  repMin: 8,
  repMax: 12,
  targetReps: 8,
  targetWeightKg: 0,
  restSec: 90,
  isGuess: false,
};

/** An ended session of 45 minutes. `lifts` maps each exercise id to its done sets, as [kg, reps]. */
export function logOf(start, lifts, overrides = {}) {
  const startedAt = new Date(start).getTime();
  const sessionId = overrides.id ?? randomUUID();
  const exercises = Object.keys(lifts).map((exerciseId, order) =>
    sessionExerciseFor(
      { ...DOSE, exerciseId },
      { id: `${sessionId}.${order}`, sessionId, order, swapNumber: 0, swappedFromId: null },
    ),
  );
  const sets = exercises.flatMap(({ id, exerciseId }) =>
    lifts[exerciseId].map(([weightKg, reps], index) => ({
      id: `${id}.${index}`,
      sessionId,
      sessionExerciseId: id,
      setNumber: index + 1,
      weightKg,
      reps,
      done: true,
      loggedAt: startedAt,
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
export async function phoneWith(logs) {
  const db = await nodeDatabase();
  await finishSetup(db, { inputs: inputsFor(), units: 'kg', racks: {} });
  await saveLogs(db, logs);
  return db;
}
