import type { Outing, Timing } from '../model/outing';
import type { SessionExercise, SessionLog } from '../model/session';
import type { TrainingState } from '../model/state';
import { setSec } from './time';

/** A longer wait for a set was an interruption. */
const LONGEST_GAP_SEC = 600;
const SESSIONS_READ = 5;
const FEWEST_SESSIONS = 2;
const FEWEST_SETS = 4;
/** A session that went faster than this was ticked off afterwards. */
const QUICKEST_PACE = 0.4;

/** How long a lift's sets took to come round. Only a session that was logged as it went has this. */
export function timingOf(
  { session, sets }: SessionLog,
  { id, restSec }: SessionExercise,
): Timing | undefined {
  if (session.source !== 'plan') return undefined;
  const ticks = sets.filter(({ done }) => done).sort((a, b) => a.loggedAt - b.loggedAt);
  const gapsSec = ticks.flatMap(({ sessionExerciseId, loggedAt, warmUp }, index) => {
    const gapSec = Math.round((loggedAt - (ticks[index - 1]?.loggedAt ?? -Infinity)) / 1000);
    return sessionExerciseId === id && !warmUp && gapSec <= LONGEST_GAP_SEC ? [gapSec] : [];
  });
  return { gapsSec, restSec };
}

function sessionPace({ catalogue }: TrainingState, outings: readonly Outing[]): number[] {
  let [count, tookSec, expectedSec] = [0, 0, 0];
  for (const { exerciseId, sets, timing } of outings) {
    if (!timing || sets.length === 0) continue;
    const meanReps = sets.reduce((sum, { reps }) => sum + reps, 0) / sets.length;
    count += timing.gapsSec.length;
    tookSec += timing.gapsSec.reduce((sum, gapSec) => sum + gapSec, 0);
    expectedSec += timing.gapsSec.length * (timing.restSec + setSec(catalogue.get(exerciseId), meanReps));
  }
  return count >= FEWEST_SETS && tookSec / expectedSec >= QUICKEST_PACE ? [tookSec / expectedSec] : [];
}

/** How many times as long as the standard estimate the user takes: the median of their latest sessions, or 1. */
export function paceOf(state: TrainingState): number {
  const outings = Object.values(state.outings)
    .flat()
    .filter(({ asked }) => asked)
    .sort((a, b) => b.sequence - a.sequence);
  const paces = [...new Set(outings.map(({ sessionId }) => sessionId))]
    .slice(0, SESSIONS_READ)
    .flatMap((id) =>
      sessionPace(
        state,
        outings.filter(({ sessionId }) => sessionId === id),
      ),
    )
    .sort((a, b) => a - b);
  if (paces.length < FEWEST_SESSIONS) return 1;
  const middle = (paces.length - 1) / 2;
  return Math.min(10, (paces[Math.floor(middle)]! + paces[Math.ceil(middle)]!) / 2);
}
