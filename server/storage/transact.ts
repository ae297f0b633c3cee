import { isSqlite, runSql } from './plainSql';
import type { Db } from './tables';

/** Runs a task atomically. Resolves once its writes are on the disk. */
export type Transact = <T>(task: (tx: Db) => Promise<T>) => Promise<T>;

interface Waiting {
  readonly task: (tx: Db) => Promise<unknown>;
  readonly resolve: (result: never) => void;
  readonly reject: (error: unknown) => void;
}

/** A task that fails is rolled back alone. Gives what to tell its caller after the commit. */
async function inSavepoint(tx: Db, { task, resolve, reject }: Waiting): Promise<() => void> {
  await runSql(tx, 'savepoint task');
  try {
    const result = await task(tx);
    return () => resolve(result as never);
  } catch (error) {
    await runSql(tx, 'rollback to task');
    return () => reject(error);
  } finally {
    await runSql(tx, 'release task');
  }
}

/** SQLite waits for the disk on every commit, so tasks that arrive together share one. PostgreSQL does so itself. */
export function transactionsOn(db: Db): Transact {
  if (!isSqlite(db)) return (task) => db.transaction().execute(task);
  const waiting: Waiting[] = [];

  async function commitWaiting(): Promise<void> {
    const group = waiting.splice(0);
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const one of group) answers.push(await inSavepoint(tx, one));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (task) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ task, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
