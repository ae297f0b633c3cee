import { serialQueue } from '@/core/serialQueue';

import { inTransaction } from './batch';
import type { Connection, Sql } from './connection';
import { migrate } from './migrations';
import { transactionOver, type Commit, type Sources, type Transaction } from './transaction';

/** One account's records on this device. Never call `read` or `write` from inside another: it would wait for ever. */
export interface DeviceDb extends Sources {
  read<T>(task: (sql: Sql) => Promise<T>): Promise<T>;
  /** Resolves once all that the task wrote is on disk. If the task fails, nothing is written. */
  write<T>(task: (tx: Transaction) => Promise<T>): Promise<T>;
  onCommit(listener: (commit: Readonly<Commit>) => void): () => void;
  close(): Promise<void>;
}

export async function openDeviceDb(connection: Connection, sources: Sources): Promise<DeviceDb> {
  await migrate(connection);
  const listeners = new Set<(commit: Commit) => void>();
  const sql: Sql = { all: connection.all, run: connection.run, cache: new Map() };
  // One connection has one transaction at a time.
  const inOrder = serialQueue();

  return {
    ...sources,
    read: (task) => inOrder(() => task(sql)),
    async write(task) {
      const commit: Commit = { topics: new Set() };
      const result = await inOrder(() =>
        inTransaction(connection, (batch) =>
          task(transactionOver({ ...sql, ...batch }, sources, commit)),
        ).catch((error: unknown) => {
          // What was read during the transaction may hold writes that are now taken back.
          sql.cache?.clear();
          throw error;
        }),
      );
      for (const listener of listeners) listener(commit);
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => inOrder(() => connection.close()),
  };
}
