import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { serialQueue } from '@/core/serialQueue';

import type { Connection, Param } from './connection';

// Exclusive locking lets the write-ahead log work without shared memory, which the web build lacks.
// FULL puts each commit on disk before it returns. Ids are random, so a first fetch or an import touches the
// indexes all over: large pages mean fewer writes, and the cache, which fills only as needed, holds them all.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -48000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;`;

async function open(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  try {
    await database.execAsync(PRAGMAS);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  const prepared = new Map<string, SQLiteStatement>();
  const queues = new Map<string, ReturnType<typeof serialQueue>>();

  /** Two runs of one statement would share its cursor, so they take turns. */
  function all<Row>(text: string, params: readonly Param[] = []): Promise<Row[]> {
    if (!queues.has(text)) queues.set(text, serialQueue());
    return queues.get(text)!(async () => {
      if (!prepared.has(text)) prepared.set(text, await database.prepareAsync(text));
      return (await prepared.get(text)!.executeAsync<Row>([...params])).getAllAsync();
    });
  }

  return {
    all,
    run: async (text, params) => void (await all(text, params)),
    exec: (script) => database.execAsync(script),
    async close() {
      // Finalizing repeats a statement's last error, which its caller has already seen.
      for (const statement of prepared.values()) await statement.finalizeAsync().catch(() => undefined);
      await database.closeAsync();
    },
  };
}

const ahead = new Map<string, Promise<Connection>>();

/** Starts opening a file for the next `openDeviceFile` of that name, which also reports a failure. */
export function openAhead(name: string): void {
  const opening = open(name);
  opening.catch(() => undefined);
  ahead.set(name, opening);
}

export function openDeviceFile(name: string): Promise<Connection> {
  const opening = ahead.get(name) ?? open(name);
  ahead.delete(name);
  return opening;
}

/** The file must be closed. */
export function deleteDeviceFile(name: string): Promise<void> {
  return deleteDatabaseAsync(name);
}
