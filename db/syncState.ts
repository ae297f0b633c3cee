import { ENTITY_SCHEMAS, type Entity } from '@/core/model/entities';
import type { PullQuery } from '@/core/sync/protocol';

import { deviceValue } from './deviceValues';
import type { Transaction } from './transaction';

/** Where this device stands in the server's history. */
export const syncPosition = deviceValue<PullQuery>('syncPosition');

/** Set once the device has had all that the account held. Until then, an empty database means nothing. */
export const firstFetchDone = deviceValue<true>('restored');

export async function markFirstFetchDone(tx: Transaction): Promise<void> {
  await firstFetchDone.write(tx, true);
  tx.announce('device');
}

export async function emptyDatabase(tx: Transaction): Promise<void> {
  const tables = await tx.all<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
  const entities = Object.keys(ENTITY_SCHEMAS) as Entity[];
  for (const topic of [...entities, 'history', 'queue', 'catalogue', 'device', 'received'] as const)
    tx.announce(topic);
}
