import { addDays } from 'date-fns/addDays';

import type { Totals } from '@/core/stats/totals';
import { dayEnd, samePartBefore, weekStart } from '@/core/stats/week';
import type { DeviceDb } from '@/db/database';
import { readMilestones, type MilestoneStanding } from '@/db/historyMilestones';
import { readAllTimeTotals, readFirstSessionAt, readPeriodTotals } from '@/db/historyTotals';
import { historyToFetch } from '@/db/syncState';

export interface Overview {
  readonly week: Totals;
  /** Each of the earlier weeks that count, from its Monday to the weekday of `comparedThrough`. */
  readonly earlierWeeks: readonly Totals[];
  readonly comparedThrough: number;
  readonly allTime: Totals;
  /** Null while a new phone is still fetching older sessions. */
  readonly milestones: readonly MilestoneStanding[] | null;
}

/** `today` is the start of the local day. */
export function loadOverview(db: DeviceDb, today: number): Promise<Overview> {
  return db.read(async (sql) => {
    const [week, day] = (await readPeriodTotals(sql, [
      [weekStart(today), dayEnd(today)],
      [today, dayEnd(today)],
    ])) as [Totals, Totals];
    // Today's session may be still to come, so today is compared only once it has one.
    const comparedThrough = week.sessions > 0 && day.sessions === 0 ? addDays(today, -1).getTime() : today;
    const earlier = samePartBefore(comparedThrough, (await readFirstSessionAt(sql)) ?? Infinity);
    return {
      week,
      earlierWeeks: await readPeriodTotals(sql, earlier),
      comparedThrough,
      allTime: await readAllTimeTotals(sql),
      milestones: (await historyToFetch.read(sql)) ? null : await readMilestones(sql),
    };
  });
}
