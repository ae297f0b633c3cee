import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import { openDeviceDb } from '@/db/database';

/** The device's connection interface over real SQLite. */
export function nodeConnection(file = ':memory:') {
  const database = new Database(file);
  return {
    all: async (text, params = []) => database.prepare(text).all(...params),
    run: async (text, params = []) => void database.prepare(text).run(...params),
    exec: async (script) => void database.exec(script),
    close: async () => void database.close(),
  };
}

export function nodeDatabase({ file = ':memory:', now = Date.now, newId = randomUUID } = {}) {
  return openDeviceDb(nodeConnection(file), { now, newId });
}
