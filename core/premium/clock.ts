import { DAY_MS } from './status';

/** The time that Premium runs on. It moves forward with the device's clock, and setting that back returns none. */
export interface SteadyClock {
  readonly time: number;
  /** What the device's clock read at `time`. */
  readonly deviceTime: number;
  /** How much of `time` came in steps so long that they may have been a wrong date. */
  readonly doubtfulMs?: number;
}

// Offline, a wrong date and time that really passed look alike, so only large errors are taken for wrong dates.
const WRONG_IF_AHEAD_MS = 90 * DAY_MS;
const WRONG_IF_BEHIND_MS = 14 * DAY_MS;

function step({ time, deviceTime: before, doubtfulMs = 0 }: SteadyClock, deviceTime: number): SteadyClock {
  if (deviceTime < before) {
    // Nobody used the app during a doubtful step, so giving it back adds no day of use.
    const returnedMs = Math.min(before - deviceTime, doubtfulMs);
    return { time: time - returnedMs, deviceTime, doubtfulMs: doubtfulMs - returnedMs };
  }
  const isCorrection = time - before >= WRONG_IF_BEHIND_MS && deviceTime >= time - DAY_MS;
  const passedMs = isCorrection ? Math.max(0, deviceTime - time) : deviceTime - before;
  return {
    time: time + passedMs,
    deviceTime,
    doubtfulMs: doubtfulMs + (passedMs >= WRONG_IF_AHEAD_MS ? passedMs : 0),
  };
}

/** `notBefore` is an instant known to have passed, such as the store's last answer. */
export function advanceClock(
  clock: SteadyClock | undefined,
  deviceTime: number,
  notBefore: number,
): SteadyClock {
  const next = step(clock ?? { time: notBefore, deviceTime: notBefore }, deviceTime);
  return { ...next, time: Math.max(next.time, notBefore) };
}
