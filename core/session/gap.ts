import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export const WELCOME_BACK_DAYS = 21;
export const FIND_AGAIN_DAYS = 56;

/** In the device's time zone. A clock set back never gives a negative count. */
export function daysSince(startedAt: number, now: number): number {
  return Math.max(0, differenceInCalendarDays(now, startedAt));
}
