import type { Sql } from './connection';

/** A value that belongs to this device and never syncs. */
export interface DeviceValue<T> {
  read(sql: Sql): Promise<T | undefined>;
  write(sql: Sql, value: T): Promise<void>;
  clear(sql: Sql): Promise<void>;
}

export function deviceValue<T>(key: string): DeviceValue<T> {
  return {
    async read(sql) {
      const [row] = await sql.all<{ value: string }>('SELECT value FROM device_values WHERE key = ?', [key]);
      return row && JSON.parse(row.value);
    },
    write: (sql, value) =>
      sql.run('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [key, JSON.stringify(value)]),
    clear: (sql) => sql.run('DELETE FROM device_values WHERE key = ?', [key]),
  };
}
