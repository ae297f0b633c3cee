import { removing, saving, type Edit } from '../model/edits';
import type { DoneSet } from '../model/outing';
import { liftId } from '../model/prescription';
import type { TrainingState } from '../model/state';

import { recallAll, type LiftName } from './recall';
import { todayFor } from './target';

/** After everything that is known of any lift, even where a clock was once wrong. */
export function nextSequence(state: TrainingState, now: number): number {
  const known = state.records.knownWeight.map(({ sequence }) => sequence);
  const done = Object.values(state.outings).map(([latest]) => latest?.sequence ?? 0);
  return Math.max(
    now,
    ...[...known, ...done, state.preferences.findAgainFrom].map((sequence) => sequence + 1),
  );
}

/** The user says that they can lift this weight for these reps. */
export function givingWeight(
  state: TrainingState,
  lift: LiftName,
  { weightKg, reps }: DoneSet,
  now: number,
): Edit[] {
  const { place, exerciseId } = lift;
  const weightsKey = todayFor(state, lift).scale.key;
  return saving('knownWeight', [
    { id: liftId(lift), place, exerciseId, weightKg, reps, weightsKey, sequence: nextSequence(state, now) },
  ]);
}

/** A target from format 1 stands for its lift's last session. Once that is mended or deleted, the sets speak for themselves. */
export function releasingCarried(state: TrainingState, sessionId: string): Edit[] {
  const resting = state.records.knownWeight.filter(
    ({ id, carried }) =>
      carried && state.outings[id]?.[0]?.sessionId === sessionId && !recallAll(state).get(id)?.latest,
  );
  return removing(
    'knownWeight',
    resting.map(({ id }) => id),
  );
}
