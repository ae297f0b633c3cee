import type { Rest } from '@/core/session/openSession';
import { afterClockSetBack } from '@/core/session/rest';
import type { DeviceDb } from '@/db/database';
import { cancelRestAlert, setRestAlert } from '@/services/rest/alert';

import type { SessionEdit } from './logging';

const HOLD_OVER = { title: 'Hold is over', body: 'Tick the set to log it.' };
const BEAT_MS = 1000;

/** Calls back once if the clock is set back before `endsAt`. Returns the function that stops watching. */
function watchClock({ endsAt, totalSec }: Rest, onSetBack: (byMs: number) => void): () => void {
  let last = { wall: Date.now(), steady: performance.now() };
  const timer = setInterval(() => {
    const now = { wall: Date.now(), steady: performance.now() };
    const wentBack = now.wall < last.wall - BEAT_MS;
    if (wentBack || now.wall > endsAt) clearInterval(timer);
    if (wentBack) onSetBack(Math.round(last.wall - now.wall + now.steady - last.steady));
    last = now;
  }, BEAT_MS);
  // The clock was set back while the app was closed.
  if (endsAt - last.wall > totalSec * 1000 + BEAT_MS) onSetBack(0);
  return () => clearInterval(timer);
}

/** Gives the function to call with the session's countdown. It keeps the alert, and the deadline itself, true. */
export function followCountdown(
  db: DeviceDb,
  edit: (change: SessionEdit) => unknown,
): (rest: Rest | null) => void {
  let endsAt: number | undefined;
  let stopWatching: (() => void) | undefined;
  return (rest) => {
    if (rest?.endsAt === endsAt) return;
    endsAt = rest?.endsAt;
    stopWatching?.();
    if (!rest) return cancelRestAlert();
    setRestAlert(rest.endsAt, db, rest.holdSec === undefined ? undefined : HOLD_OVER);
    stopWatching = watchClock(rest, (byMs) => edit((open, { now }) => afterClockSetBack(open, byMs, now)));
  };
}
