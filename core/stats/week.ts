import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';

export const TREND_WEEKS = 4;

export interface Totals {
  readonly sessions: number;
  readonly sets: number;
  readonly volumeKg: number;
}

export const NO_TOTALS: Totals = { sessions: 0, sets: 0, volumeKg: 0 };

/** Monday 00:00 in the device's zone, this many weeks after the week that holds `instant`. */
export function weekStart(instant: number, weeksLater = 0): number {
  return startOfWeek(addWeeks(instant, weeksLater), { weekStartsOn: 1 }).getTime();
}

export interface Trend {
  readonly mean: number;
  /** A whole percentage, or null against a mean of zero. */
  readonly percent: number | null;
}

/** This week's figure against the mean of the weeks before it, given their sum. */
export function trendOf(thisWeek: number, previousSum: number): Trend {
  const mean = previousSum / TREND_WEEKS;
  if (mean === 0) return { mean, percent: null };
  const change = ((thisWeek - mean) / mean) * 100;
  return { mean, percent: Math.sign(change) * Math.round(Math.abs(change)) || 0 };
}
