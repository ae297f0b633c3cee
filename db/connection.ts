import type { ReadCache } from './cachedRead';

export type Param = string | number | null;

/** Statements are kept once prepared, so pass each value for a `?`, and a list as one JSON value. */
export interface Sql {
  all<Row>(statement: string, params?: readonly Param[]): Promise<Row[]>;
  run(statement: string, params?: readonly Param[]): Promise<void>;
  /** What `cachedRead` keeps between reads. */
  readonly cache?: ReadCache;
}

/** One open SQLite file. Transactions must not overlap: `openDeviceDb` queues them. */
export interface Connection extends Sql {
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}
