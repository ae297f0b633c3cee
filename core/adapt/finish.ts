import type { Change, Feedback } from '../model/change';
import type { PerformedSession } from '../model/session';
import type { TrainingState } from '../model/state';
import { replaceInPlan } from '../plan/replace';

import { decide } from './decide';
import { recordsAfter } from './remember';
import { distinctLifts } from './sets';
import { situationOf, type Situation } from './situation';
import { undoBetween, type Undo } from './undo';

export interface Finished {
  /** A plan or progress record that did not change is the same object as before. */
  readonly state: TrainingState;
  readonly changes: Change[];
  readonly undo: Undo;
}

function applied(at: Situation, change: Change | undefined): TrainingState {
  const { state, lift } = at;
  const records = recordsAfter(at, change).map((record) => [record.id, record]);
  const progress =
    records.length > 0 ? { ...state.progress, ...Object.fromEntries(records) } : state.progress;
  if (change?.route !== 'variation') return { ...state, progress };
  const plan = replaceInPlan(state, {
    place: lift.place,
    fromId: lift.exerciseId,
    toId: change.to.exerciseId,
  });
  return { ...state, progress, plan };
}

/** Applies a rated session: one change for each lift, in slot order, and one step in the rotation. */
export function finishSession(
  before: TrainingState,
  performed: PerformedSession,
  feedback: Feedback,
): Finished {
  let state = before;
  const changes: Change[] = [];
  for (const lift of distinctLifts(performed.exercises)) {
    const at = situationOf(state, performed, lift);
    const { change, stores } = decide(at, feedback, performed.lighter);
    if (stores) state = applied(at, change);
    if (change) changes.push(change);
  }
  const nextTemplateIndex = (performed.templateIndex + 1) % state.plan.templateCount;
  if (nextTemplateIndex !== state.plan.nextTemplateIndex) {
    state = { ...state, plan: { ...state.plan, nextTemplateIndex } };
  }
  return { state, changes, undo: undoBetween(before, state) };
}
