import { cachedRead } from './cachedRead';
import type { Sql } from './connection';

/** A value that belongs to this device and never syncs. */
export interface DeviceValue<T> {
  read(sql: Sql): Promise<T | undefined>;
  write(sql: Sql, value: T): Promise<void>;
  clear(sql: Sql): Promise<void>;
}

/** They are few, so all are read at once and kept as JSON. A change made with plain SQL must announce `device`. */
const readAll = cachedRead(['device'], async (sql) => {
  const rows = await sql.all<{ key: string; value: string }>('SELECT key, value FROM device_values');
  return new Map(rows.map(({ key, value }) => [key, value]));
});

export function deviceValue<T>(key: string): DeviceValue<T> {
  return {
    async read(sql) {
      const text = (await readAll(sql)).get(key);
      return text && JSON.parse(text);
    },
    async write(sql, value) {
      const [held, text] = [await readAll(sql), JSON.stringify(value)];
      if (held.get(key) === text) return;
      await sql.run('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [key, text]);
      held.set(key, text);
    },
    async clear(sql) {
      const held = await readAll(sql);
      if (!held.has(key)) return;
      await sql.run('DELETE FROM device_values WHERE key = ?', [key]);
      held.delete(key);
    },
  };
}
