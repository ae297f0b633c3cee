import { prescribe } from '../adapt/prescribe';
import type { Prescription } from '../model/prescription';
import { asShown, type SessionLog } from '../model/session';
import type { TrainingState } from '../model/state';
import type { Place } from '../model/vocabulary';
import { durationSec } from '../session/length';
import { loggedLifts } from '../stats/lifts';

import type { DraftSet } from './draftSet';

export interface DraftLift {
  readonly id: string;
  readonly exerciseId: string;
  readonly sets: readonly DraftSet[];
}

/** A past session as its form holds it. */
export interface Draft {
  readonly startedAt: number;
  /** Empty where the length is not known. */
  readonly minutesText: string;
  readonly lifts: readonly DraftLift[];
}

export function draftOf(log: SessionLog): Draft {
  const lengthSec = durationSec(log);
  return {
    startedAt: log.session.startedAt,
    minutesText: lengthSec === null ? '' : String(Math.max(1, Math.round(lengthSec / 60))),
    lifts: loggedLifts(log).map(({ id, exerciseId, sets }) => ({
      id,
      exerciseId,
      sets: sets.map((set) => ({
        id: set.id,
        sessionExerciseId: set.sessionExerciseId,
        warmUp: set.warmUp,
        isNew: false,
        began: asShown(set),
      })),
    })),
  };
}

/** A lift that is new to the session, filled in with what would have been asked. */
export function draftLift(asked: Prescription, newId: () => string): DraftLift {
  const id = newId();
  const sets = Array.from({ length: asked.sets }, (_, index) => ({
    id: newId(),
    sessionExerciseId: id,
    isNew: true,
    began: { weightKg: asked.rampKg?.[index] ?? asked.targetWeightKg, reps: asked.targetReps },
  }));
  return { id, exerciseId: asked.exerciseId, sets };
}

/** A lift that is left with no set is taken out. */
export function withLiftSets(draft: Draft, id: string, sets: readonly DraftSet[]): Draft {
  const lifts = draft.lifts.map((lift) => (lift.id === id ? { ...lift, sets } : lift));
  return { ...draft, lifts: lifts.filter((lift) => lift.sets.length > 0) };
}

/** The new set repeats the last one. */
export function withOneMoreSet({ id, sets }: DraftLift, newId: () => string): DraftSet[] {
  return [...sets, { ...sets.at(-1)!, id: newId(), sessionExerciseId: id, warmUp: false, isNew: true }];
}

/** An exercise that is listed already gets one more set. */
export function withExercise(
  draft: Draft,
  state: TrainingState,
  lift: { readonly exerciseId: string; readonly place: Place },
  newId: () => string,
): Draft {
  const listed = draft.lifts.find(({ exerciseId }) => exerciseId === lift.exerciseId);
  if (listed) return withLiftSets(draft, listed.id, withOneMoreSet(listed, newId));
  const asked = prescribe(state, { ...lift, sets: 1, restSec: 0 });
  return { ...draft, lifts: [...draft.lifts, draftLift(asked, newId)] };
}
