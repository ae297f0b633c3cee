import type { Sql } from './connection';
import type { Topic } from './transaction';

export type ReadCache = Map<object, { readonly topics: readonly Topic[]; readonly value: unknown }>;

/** Gives a read that goes to the database only once, until a write touches one of these topics. */
export function cachedRead<T>(
  topics: readonly Topic[],
  read: (sql: Sql) => Promise<T>,
): (sql: Sql) => Promise<T> {
  return async (sql) => {
    const kept = sql.cache?.get(read);
    if (kept) return kept.value as T;
    const value = await read(sql);
    sql.cache?.set(read, { topics, value });
    return value;
  };
}

export function dropCached({ cache }: Sql, topic: Topic): void {
  cache?.forEach(({ topics }, read) => topics.includes(topic) && cache.delete(read));
}
