import { randomUUID } from 'expo-crypto';

import { openDeviceDb, type DeviceDb } from '@/db/database';
import { deleteDeviceFile, openDeviceFile } from '@/db/expoConnection';

export async function openDb(name: string): Promise<DeviceDb> {
  const connection = await openDeviceFile(`${name}.db`);
  try {
    return await openDeviceDb(connection, { now: () => Date.now(), newId: randomUUID });
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function withDb<T>(name: string, task: (db: DeviceDb) => Promise<T>): Promise<T> {
  const db = await openDb(name);
  return task(db).finally(db.close);
}

/** The database must be closed. It need not exist. */
export async function eraseDb(name: string): Promise<void> {
  // A kill leaves a log beside the file. Deleting would leave it there, but opening and closing removes it.
  await (await openDeviceFile(`${name}.db`)).close();
  await deleteDeviceFile(`${name}.db`);
}
