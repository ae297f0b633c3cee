import { randomUUID } from 'expo-crypto';

import { SINGLE_ID } from '@/core/model/profile';
import type { SignInReply } from '@/core/account/protocol';
import { deleteDeviceFile, openDeviceFile } from '@/db/expoConnection';
import { readRecord } from '@/db/records';
import { openDeviceDb, type DeviceDb } from '@/db/database';
import { markFirstFetchDone, firstFetchDone } from '@/db/syncState';

import { serverAddress } from '../api/address';
import { createApi, type Api } from '../api/client';
import { startSync, type SyncEngine } from '../sync/engine';
import { wakeOnDeviceEvents } from '../sync/triggers';

export type SignIn = Pick<SignInReply, 'email' | 'userId' | 'token'>;
export type Arrival = 'launch' | 'signedIn' | 'created';

/** A signed-in account with its database open and its sync running. */
export interface Account {
  readonly email: string;
  readonly userId: string;
  readonly db: DeviceDb;
  readonly api: Api;
  readonly sync: SyncEngine;
  close(): Promise<void>;
}

function fileOf(userId: string): string {
  return `${userId}.db`;
}

/** A new account has nothing to restore. Any other may have been set up on another phone meanwhile. */
function noteArrival(db: DeviceDb, arrival: Arrival): Promise<void> {
  return db.write(async (tx) => {
    if (arrival === 'created') await markFirstFetchDone(tx);
    else if (!(await readRecord(tx, 'profile', SINGLE_ID))) await firstFetchDone.clear(tx);
  });
}

export async function openAccount(
  { email, userId, token }: SignIn,
  arrival: Arrival,
  onSignedOut: () => void,
): Promise<Account> {
  const connection = await openDeviceFile(fileOf(userId));
  let db: DeviceDb;
  try {
    db = await openDeviceDb(connection, { now: () => Date.now(), newId: randomUUID });
    if (arrival !== 'launch') await noteArrival(db, arrival);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const baseURL = serverAddress();
  const calls = new AbortController();
  const sync = startSync(db, createApi({ baseURL, signal: calls.signal }, token), onSignedOut);
  const stopWaking = wakeOnDeviceEvents(sync);
  return {
    email,
    userId,
    db,
    sync,
    api: createApi({ baseURL }, token),
    async close() {
      stopWaking();
      calls.abort();
      await sync.stop();
      await db.close();
    },
  };
}

/** The account must be closed. */
export function deleteAccountFile(account: Account): Promise<void> {
  return deleteDeviceFile(fileOf(account.userId));
}
