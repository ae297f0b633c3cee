import Database from 'better-sqlite3';
import pg from 'pg';

/** Copies a SQLite server database into PostgreSQL. Release 1.0 made its tables with the same statements in both. */
export async function loadIntoPostgres(file: string, url: string) {
  const sqlite = new Database(file);
  const client = new pg.Client(url);
  await client.connect();
  try {
    const schema = sqlite
      .prepare(
        `SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY type DESC, name != 'accounts'`,
      )
      .all();
    for (const { type, name, sql } of schema) {
      await client.query(sql);
      if (type !== 'table') continue;
      const rows = JSON.stringify(sqlite.prepare(`SELECT * FROM ${name}`).all());
      await client.query(`insert into ${name} select * from json_populate_recordset(null::${name}, $1)`, [
        rows,
      ]);
    }
  } finally {
    sqlite.close();
    await client.end();
  }
}
