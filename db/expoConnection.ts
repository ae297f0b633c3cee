import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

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

  async function execute<Row>(
    text: string,
    params: readonly Param[] = [],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = prepared.get(text) ?? (await database.prepareAsync(text));
    prepared.set(text, statement);
    return statement.executeAsync<Row>([...params]);
  }

  return {
    all: async <Row>(text: string, params?: readonly Param[]) =>
      (await execute<Row>(text, params)).getAllAsync(),
    run: async (text, params) => void (await execute(text, params)),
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
