import { TREND_WEEKS, weekStart, type Totals } from '@/core/stats/week';
import { readMilestones, type MilestoneStanding } from '@/db/historyMilestones';
import { readAllTimeTotals, readPeriodTotals } from '@/db/historyTotals';
import type { DeviceDb } from '@/db/database';

export interface Overview {
  readonly week: Totals;
  /** The sum of the `TREND_WEEKS` weeks before it. */
  readonly weeksBefore: Totals;
  readonly allTime: Totals;
  readonly milestones: readonly MilestoneStanding[];
}

export function loadOverview(db: DeviceDb, today: number): Promise<Overview> {
  return db.read(async (sql) => {
    const [week, weeksBefore] = await readPeriodTotals(sql, [
      [weekStart(today), weekStart(today, 1)],
      [weekStart(today, -TREND_WEEKS), weekStart(today)],
    ]);
    return {
      week: week!,
      weeksBefore: weeksBefore!,
      allTime: await readAllTimeTotals(sql),
      milestones: await readMilestones(sql),
    };
  });
}
