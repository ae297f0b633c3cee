import { prescribe } from '../adapt/prescribe';
import { withOutings } from '../adapt/recall';
import { sameValue } from '../model/edits';
import type { SessionExercise, SessionLog } from '../model/session';
import type { TrainingState } from '../model/state';

import { outingsOf } from './outings';
import { slotsOf } from './slots';

/** The state with what this session has found so far, which scales the guesses that remain. */
export function withSetsSoFar(state: TrainingState, log: SessionLog): TrainingState {
  return withOutings(
    state,
    outingsOf(log).filter(({ sets, asked }) => sets.length > 0 && asked?.isGuess),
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
  const exercises = log.exercises.map((lift): SessionExercise => {
    if (!waiting.some(({ exercise }) => exercise === lift)) return lift;
    const fresh = {
      ...lift,
      ...prescribe(known, { ...lift, range: lift.usual ?? lift, lighter: log.session.lighter }),
    };
    return sameValue(fresh, lift) ? lift : fresh;
  });
  return { ...log, exercises };
}
