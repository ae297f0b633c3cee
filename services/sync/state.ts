import type { Store } from '@/db/store';
import { countQueue, type QueueCounts } from '@/db/syncQueue';
import { restored } from '@/db/syncState';

export function loadQueueCounts(store: Store): Promise<QueueCounts> {
  return store.read(countQueue);
}

export async function loadRestored(store: Store): Promise<boolean> {
  return (await store.read(restored.read)) ?? false;
}
