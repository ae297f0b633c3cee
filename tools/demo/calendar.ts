import { DAY_MS } from '@/core/premium/status';

const YEAR_DAYS = 365;
/** The closest that sessions come on average. More of them than fit in a year reach further back. */
const DENSEST_GAP_DAYS = 1.3;
/** Relative gaps between sessions: runs of shifts, days off and one long break. */
const GAPS = [2, 1, 3, 2, 5, 1, 2, 2, 4, 1, 1, 6, 2, 3, 1, 2, 8, 2, 1, 3, 2, 4, 1, 2, 2, 5, 1, 3, 2, 1, 24];
const SLOT_MS = 5 * 60_000;

/** Irregular start times, oldest first, at all hours. The last is most of a day before `now`. */
export function sessionStarts(count: number, now: number): number[] {
  let elapsed = 0;
  const ages = Array.from({ length: count }, (_, index) =>
    index === 0 ? 0 : (elapsed += GAPS[(index - 1) % GAPS.length]!),
  );
  const spanMs = Math.max(YEAR_DAYS, count * DENSEST_GAP_DAYS) * DAY_MS;
  return ages
    .map((age) => now - 0.8 * DAY_MS - (age && (age / elapsed) * spanMs))
    .map((start) => Math.round(start / SLOT_MS) * SLOT_MS)
    .reverse();
}
