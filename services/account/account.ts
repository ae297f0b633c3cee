import type { DeviceDb } from '@/db/database';

import { serverAddress } from '../api/address';
import { createApi, type Api } from '../api/client';
import { startSync, type SyncEngine } from '../sync/engine';
import { wakeOnDeviceEvents } from '../sync/triggers';
import { LOCAL, openDb } from './files';
import type { Saved } from './saved';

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
  const baseURL = serverAddress();
  const calls = new AbortController();
  const sync = startSync(db, createApi({ baseURL, signal: calls.signal }, token), onSignedOut);
  const stopWaking = token ? wakeOnDeviceEvents(sync) : undefined;
  if (!token) sync.setOnline(false);
  return {
    email: token && email,
    db,
    sync,
    api: createApi({ baseURL }, token),
    async close() {
      stopWaking?.();
      calls.abort();
      await sync.stop();
      await db.close();
    },
  };
}
