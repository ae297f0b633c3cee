import type { Place } from '@/core/model/vocabulary';

import type { Period } from './week';

/** No chart draws more points than this, however long the history is. */
export const MAX_POINTS = 48;

export interface Point {
  readonly at: number;
  readonly value: number;
  /** More than 1 where the point stands for a period. */
  readonly sessions: number;
  /** Null for an average over more than one place. */
  readonly place: Place | null;
}

/** `MAX_POINTS` equal periods that cover both instants. */
export function periodsBetween(first: number, last: number): Period[] {
  const width = Math.ceil((last + 1 - first) / MAX_POINTS);
  return Array.from({ length: MAX_POINTS }, (_, index) => [
    first + index * width,
    first + (index + 1) * width,
  ]);
}

const ROUND_STEPS = [1, 2, 5];

/** Three evenly spaced round values, none below zero, that enclose all of these. */
export function gridValues(values: readonly number[]): [number, number, number] {
  const least = Math.min(...values);
  const most = Math.max(...values);
  // A flat line sits on the middle gridline where it can.
  const margin = least === most ? Math.max(1, most / 20) : 0;
  const from = Math.max(0, least - margin);
  const to = most + margin;
  const grain = 10 ** Math.max(0, Math.floor(Math.log10((to - from) / 4)));
  const unit = grain * ROUND_STEPS.findLast((step) => step === 1 || step * grain <= (to - from) / 4)!;
  const low = Math.floor(from / unit) * unit;
  const step = Math.ceil((to - low) / 2 / unit) * unit;
  return [low, low + step, low + 2 * step];
}
