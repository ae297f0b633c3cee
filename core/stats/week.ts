import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

export const TREND_WEEKS = 4;

/** It includes its first instant and leaves out its second. */
export type Period = readonly [from: number, until: number];

/** Monday 00:00 in the device's zone, this many weeks after the week that holds `instant`. */
export function weekStart(instant: number, weeksLater = 0): number {
  return startOfWeek(addWeeks(instant, weeksLater), { weekStartsOn: 1 }).getTime();
}

/** The midnight that ends this instant's day. Only a wrong clock dates a session later than the end of today. */
export function dayEnd(instant: number): number {
  return startOfDay(addDays(instant, 1)).getTime();
}

/** Monday to `lastDay` in each of the weeks before it, except where those days came before the first session. */
export function samePartBefore(lastDay: number, firstSessionAt: number): Period[] {
  return Array.from({ length: TREND_WEEKS }, (_, index): Period => {
    const day = addWeeks(lastDay, -1 - index).getTime();
    return [weekStart(day), dayEnd(day)];
  }).filter(([, until]) => until > firstSessionAt);
}

export interface Trend {
  readonly mean: number;
  /** A whole percentage, or null against a mean of zero. */
  readonly percent: number | null;
}

/** This week's figure against the mean of the earlier weeks' figures. */
export function trendOf(thisWeek: number, earlier: readonly number[]): Trend {
  const sum = earlier.reduce((total, each) => total + each, 0);
  if (sum === 0) return { mean: 0, percent: null };
  const mean = sum / earlier.length;
  const change = ((thisWeek - mean) / mean) * 100;
  return { mean, percent: Math.sign(change) * Math.round(Math.abs(change)) || 0 };
}
