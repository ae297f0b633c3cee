import type { Sql } from '@/db/connection';
import { readMilestones } from '@/db/historyMilestones';
import { readAll } from '@/db/records';
import { sideBySide } from '@/db/sideBySide';
import { historyToFetch } from '@/db/syncState';
import type { Transaction } from '@/db/transaction';

/** The thresholds, in kg, that this session carried the lifetime volume across. None while older sessions are missing. */
export async function milestonesReachedBy(sql: Sql, sessionId: string): Promise<number[]> {
  if (await historyToFetch.read(sql)) return [];
  const milestones = await readMilestones(sql);
  return milestones.filter((each) => each.sessionId === sessionId).map((each) => each.thresholdKg);
}

/**
 * Brings the synced copies up to date. Call it after the user ends, reopens, mends or deletes a session, and
 * never after a pull: two phones that hold different sessions would keep correcting each other.
 */
export async function saveMilestones(tx: Transaction): Promise<void> {
  if (await historyToFetch.read(tx)) return;
  const [held, milestones] = await sideBySide([readAll(tx, 'milestone'), readMilestones(tx)]);
  const copies = new Map(held.map((copy) => [copy.thresholdKg, copy.reachedAt]));
  const changed = milestones
    .filter(({ thresholdKg, reachedAt }) => reachedAt !== (copies.get(thresholdKg) ?? null))
    .map(({ thresholdKg, reachedAt }) => ({ id: `volume-${thresholdKg}`, thresholdKg, reachedAt }));
  await tx.save('milestone', changed);
}
