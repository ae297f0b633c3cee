import { prescribe } from '../adapt/prescribe';
import { withOutings } from '../adapt/recall';
import { sameValue } from '../model/edits';
import type { SessionExercise, SessionLog } from '../model/session';
import type { TrainingState } from '../model/state';
import { remembered } from '../remembered';

import { outingsOf } from './outings';
import { slotsOf } from './slots';

// The screen and each write ask for these, and a tick changes neither unless a weight is still being found.
const rememberKnown = remembered<TrainingState>();
const rememberLift = remembered<SessionExercise>();

/** The state with what this session has found so far, which scales the guesses that remain. */
export function withSetsSoFar(state: TrainingState, log: SessionLog): TrainingState {
  return rememberKnown(state, [log.sets, log.exercises], () =>
    withOutings(
      state,
      outingsOf(log).filter(({ sets, asked }) => sets.length > 0 && asked?.isGuess),
    ),
  );
}

/**
 * Works out afresh each lift that has no set yet, so that it follows new units and weights, and a guess follows what
 * the session has found. A lift keeps the range that it started with.
 */
export function refitted<Log extends SessionLog>(state: TrainingState, log: Log): Log {
  if (log.session.source !== 'plan' || log.session.reopened) return log;
  const known = withSetsSoFar(state, log);
  const waiting = slotsOf(log).filter(({ rows }) => rows.every((row) => !row.log));
  const exercises = log.exercises.map((lift) => {
    if (!waiting.some(({ exercise }) => exercise === lift)) return lift;
    return rememberLift(lift, [known], () => {
      const request = { ...lift, range: lift.usual ?? lift, lighter: log.session.lighter };
      const fresh = { ...lift, ...prescribe(known, request) };
      return sameValue(fresh, lift) ? lift : fresh;
    });
  });
  return exercises.every((lift, index) => lift === log.exercises[index]) ? log : { ...log, exercises };
}

/**
 * Takes the refit back out of the lifts that an edit did not touch. Only what the user did is then written, and a
 * phone that is out of date cannot overwrite what another phone asked of them.
 */
export function withoutRefit<Log extends SessionLog>(edited: Log, shown: SessionLog, held: SessionLog): Log {
  const exercises = edited.exercises.map((lift) => {
    const index = shown.exercises.indexOf(lift);
    const begun = edited.sets.some((set) => set.sessionExerciseId === lift.id && !set.warmUp);
    return index < 0 || begun ? lift : held.exercises[index]!;
  });
  const same =
    exercises.length === held.exercises.length &&
    exercises.every((lift, index) => lift === held.exercises[index]);
  return { ...edited, exercises: same ? held.exercises : exercises };
}
