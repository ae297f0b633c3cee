import type { SessionExercise } from '../model/session';
import type { TrainingState } from '../model/state';
import { nextSlotOf } from '../plan/templates';

import { rowKey, withResumePoint, type OpenSession, type Rest, type RowAddress } from './openSession';

const WARM_UP_REST_SEC = 60;
/** Time to put the phone down and get into position before a hold. */
const LEAD_IN_SEC = 5;

/** The rest that a lift brings into the session. One that the user set in the plan comes before their default. */
export function ownRest(
  { preferences, plan, catalogue }: TrainingState,
  lift: Pick<SessionExercise, 'place' | 'exerciseId'>,
): Pick<SessionExercise, 'restSec' | 'defaultRestSec'> {
  const defaultRestSec = preferences.defaultRestSec ?? undefined;
  const slot = nextSlotOf(plan, lift);
  const restSec =
    slot?.own.restSec ?? defaultRestSec ?? slot?.restSec ?? catalogue.get(lift.exerciseId).defaultRestSec;
  return { restSec, defaultRestSec };
}

/** The rest after one of a lift's sets, by the settings as they are now. With the timer off it is 0. */
export function restSecAfter(state: TrainingState, lift: SessionExercise, row: RowAddress): number {
  const { restTimer, defaultRestSec } = state.preferences;
  if (!restTimer) return 0;
  const { restSec } = (lift.defaultRestSec ?? null) === defaultRestSec ? lift : ownRest(state, lift);
  return row.warmUp ? Math.min(restSec, WARM_UP_REST_SEC) : restSec;
}

export function countdown(
  { sessionExerciseId, number, warmUp }: RowAddress,
  totalSec: number,
  now: number,
): Rest {
  return { endsAt: now + totalSec * 1000, totalSec, row: { sessionExerciseId, number, warmUp } };
}

export function endRest(open: OpenSession): OpenSession {
  return open.resume.rest ? withResumePoint(open, { rest: null }) : open;
}

export function adjustRest(open: OpenSession, bySec: number, now: number): OpenSession {
  const { rest } = open.resume;
  if (!rest) return open;
  const endsAt = Math.max(rest.endsAt, now) + bySec * 1000;
  if (endsAt <= now) return endRest(open);
  const totalSec = Math.max(rest.totalSec, Math.ceil((endsAt - now) / 1000));
  return withResumePoint(open, { rest: { ...rest, endsAt, totalSec } });
}

export function startHold(open: OpenSession, row: RowAddress, holdSec: number, now: number): OpenSession {
  return withResumePoint(open, { rest: { ...countdown(row, holdSec + LEAD_IN_SEC, now), holdSec } });
}

/** Whether this row's hold is being counted down. */
export function isTiming(rest: Rest | null | undefined, row: RowAddress, now: number): boolean {
  return Boolean(rest?.holdSec && rest.row && rest.endsAt > now && rowKey(rest.row) === rowKey(row));
}

/** The whole seconds held so far. */
export function heldSec({ endsAt, holdSec = 0 }: Rest, now: number): number {
  return Math.max(0, Math.min(holdSec, holdSec - Math.ceil((endsAt - now) / 1000)));
}

/**
 * Moves the countdown back with the clock. When the app was closed at the time, `setBackMs` is 0, and the
 * countdown is only kept from being longer than it was set for.
 */
export function afterClockSetBack(open: OpenSession, setBackMs: number, now: number): OpenSession {
  const { rest } = open.resume;
  if (!rest) return open;
  const endsAt = Math.min(rest.endsAt - setBackMs, now + rest.totalSec * 1000);
  return endsAt === rest.endsAt ? open : withResumePoint(open, { rest: { ...rest, endsAt } });
}
