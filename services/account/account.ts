import type { DeviceDb } from '@/db/database';
import { checkpointWhenIdle } from '@/db/idleCheckpoint';
import { readAhead } from '@/db/readAhead';

import { serverAddress } from '../api/address';
import { createApi, type Api } from '../api/client';
import { startSync, type SyncEngine } from '../sync/engine';
import { openDb } from './files';
import { LOCAL, type Saved } from './saved';

/** Whose training is open: its database, and its sync. */
export interface Account {
  /** Undefined without an account. Then the sync stays idle and nothing leaves the phone. */
  readonly email?: string;
  readonly db: DeviceDb;
  readonly api: Api;
  readonly sync: SyncEngine;
  close(): Promise<void>;
}

export function signedOutApi(): Api {
  return createApi({ baseURL: serverAddress() });
}

export async function openAccount(
  { email, userId, token }: Saved,
  onSignedOut: () => void,
): Promise<Account> {
  const db = await openDb(token ? userId! : LOCAL);
  await db.read(readAhead);
  const stopCheckpoints = checkpointWhenIdle(db);
  const baseURL = serverAddress();
  const calls = new AbortController();
  const sync = startSync(db, createApi({ baseURL, signal: calls.signal }, token), onSignedOut);
  if (!token) sync.setOnline(false);
  return {
    email: token && email,
    db,
    sync,
    api: createApi({ baseURL }, token),
    async close() {
      stopCheckpoints();
      calls.abort();
      await sync.stop();
      await db.close();
    },
  };
}
