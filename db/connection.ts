import type { ReadCache } from './cachedRead';

export type Param = string | number | null;

/** Statements are prepared once and kept, so pass values as parameters and lists as one JSON parameter. */
export interface Sql {
  all<Row>(statement: string, params?: readonly Param[]): Promise<Row[]>;
  run(statement: string, params?: readonly Param[]): Promise<void>;
  /** What `cachedRead` keeps between reads. */
  readonly cache?: ReadCache;
}

/** One open SQLite file. Transactions must not overlap, nor two runs of one statement: `openDeviceDb` queues them. */
export interface Connection extends Sql {
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export async function inTransaction<T>(connection: Connection, task: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. The refusal that follows must not hide that error.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
