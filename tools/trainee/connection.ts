import Database, { type Statement } from 'better-sqlite3';

import type { Connection, Param } from '@/db/connection';

/** The device's connection interface over SQLite in Node. */
export function nodeConnection(file = ':memory:'): Connection {
  const database = new Database(file);
  const prepared = new Map<string, Statement<Param[]>>();
  const statement = (text: string): Statement<Param[]> =>
    prepared.get(text) ?? prepared.set(text, database.prepare(text)).get(text)!;
  return {
    all: async <Row>(text: string, params: readonly Param[] = []) => statement(text).all(...params) as Row[],
    run: async (text, params = []) => void statement(text).run(...params),
    exec: async (script) => void database.exec(script),
    close: async () => void database.close(),
  };
}
