import { CompiledQuery, SqliteAdapter } from 'kysely';

import type { Db } from './tables';

export function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/**
 * Runs a statement with a `?` for each value, on either database. It is for the path of a push, where building
 * each query with Kysely takes longer than running it.
 */
export async function runSql<Row>(db: Db, statement: string, values: unknown[] = []): Promise<Row[]> {
  let count = 0;
  const text = isSqlite(db) ? statement : statement.replace(/\?/g, () => `$${++count}`);
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

export function repeated(text: string, count: number): string {
  return Array<string>(count).fill(text).join();
}
