import type { DeviceDb } from '@/db/database';
import { countQueue, type QueueCounts } from '@/db/syncQueue';
import { firstFetchDone } from '@/db/syncState';

export function loadQueueCounts(db: DeviceDb): Promise<QueueCounts> {
  return db.read(countQueue);
}

export async function loadFirstFetchDone(db: DeviceDb): Promise<boolean> {
  return (await db.read(firstFetchDone.read)) ?? false;
}
