import { Agent } from 'node:http';

import type { Credentials } from '@/core/account/credentials';
import type { DeviceDb } from '@/db/database';
import { createApi } from '@/services/api/client';
import { exchange } from '@/services/sync/exchange';

import { sessionStarts } from './calendar';
import { repeatAt } from './repeats';
import { trainAt } from './training';

/** Playing a session through the use cases takes a while, so any before these are copies. */
const PLAYED_SESSIONS = 300;

/** The database of a phone with this many sessions. */
export async function demoDb(sessions: number): Promise<DeviceDb> {
  const starts = sessionStarts(sessions, Date.now());
  const db = await trainAt(starts.slice(-PLAYED_SESSIONS));
  if (sessions > PLAYED_SESSIONS) await repeatAt(db, starts.slice(0, -PLAYED_SESSIONS));
  return db;
}

/** Registers a new account and sends it all that this phone holds. */
export async function uploadAccount(baseURL: string, credentials: Credentials, db: DeviceDb): Promise<void> {
  // A kept connection would time out unnoticed while the next account's training is worked out.
  const direct = { baseURL, proxy: false, httpAgent: new Agent({ keepAlive: false }) } as const;
  const api = createApi(direct, (await createApi(direct).register(credentials)).token);
  await exchange(db, api, () => undefined);
  await db.close();
}

/** Each count has its own address, so that one server can hold several. */
export async function seedDemo(serverUrl: string, sessions: number): Promise<Credentials> {
  const credentials = { email: `demo${sessions}@example.com`, password: 'night shift demo' };
  await uploadAccount(serverUrl, credentials, await demoDb(sessions));
  return credentials;
}
