import type { QueueCounts } from '@/core/sync/status';
import type { DeviceDb } from '@/db/database';
import { readQueueCounts } from '@/db/syncQueue';
import { firstFetchDone, historyToFetch, lastRejection } from '@/db/syncState';

export function loadQueueCounts(db: DeviceDb): Promise<QueueCounts> {
  return db.read(async (sql) => {
    const counts = await readQueueCounts(sql);
    return counts.held > 0 ? { ...counts, rejection: await lastRejection.read(sql) } : counts;
  });
}

/** As a percentage, or null once all of it is here. */
export async function loadHistoryFetched(db: DeviceDb): Promise<number | null> {
  const due = await db.read(historyToFetch.read);
  return due ? Math.floor(100 - (100 * due.remaining) / due.total) : null;
}

export async function loadFirstFetchDone(db: DeviceDb): Promise<boolean> {
  return (await db.read(firstFetchDone.read)) ?? false;
}
