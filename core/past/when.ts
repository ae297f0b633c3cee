import { add } from 'date-fns/add';
import { set } from 'date-fns/set';

export type DatePart = 'days' | 'months' | 'years' | 'hours' | 'minutes';

const MINUTE_STEP = 5;
const STEP_MS = MINUTE_STEP * 60_000;

function notAfter(now: number, instant: number): number {
  return Math.max(0, Math.min(instant, now - (now % STEP_MS)));
}

/** One step of one part of a date. It never passes the present, so one step also brings back a future date. */
export function stepped(instant: number, part: DatePart, step: 1 | -1, now: number): number {
  if (part !== 'minutes') return notAfter(now, add(instant, { [part]: step }).getTime());
  const round = step > 0 ? Math.floor : Math.ceil;
  return notAfter(now, (round(Math.floor(instant / 60_000) / MINUTE_STEP) + step) * STEP_MS);
}

/** The same time of day, this many days ago. */
export function movedToDay(instant: number, daysAgo: number, now: number): number {
  const time = new Date(instant);
  const clock = { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 };
  return notAfter(now, set(add(now, { days: -daysAgo }), clock).getTime());
}
