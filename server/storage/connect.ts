import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, sql } from 'kysely';
import pg from 'pg';

import { migrate } from './migrations';
import type { Db, Tables } from './tables';

const MIGRATION_LOCK = 7_201_001;

/** Kysely prepares each query afresh. The server has a few hundred distinct ones, so all are kept. */
function reuseStatements(database: Sqlite.Database): void {
  const prepare = database.prepare.bind(database);
  const prepared = new Map<string, Sqlite.Statement>();
  database.prepare = ((source: string) => {
    if (!prepared.has(source)) prepared.set(source, prepare(source));
    return prepared.get(source);
  }) as typeof prepare;
}

export async function openSqlite(file: string): Promise<Db> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A push is acknowledged only once it is on the disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 10000');
  reuseStatements(database);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  await db.transaction().execute(migrate);
  return db;
}

export async function openPostgres(url: string): Promise<Db> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // Without listeners, a connection that PostgreSQL closes would end the process.
  pool.on('error', (error) => console.error(`Lost a PostgreSQL connection: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await migrate(tx);
  });
  return db;
}
