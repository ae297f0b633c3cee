import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, sql, type SqliteDatabase } from 'kysely';
import pg from 'pg';

import { migrate } from './migrations';
import type { Db, Tables } from './tables';

const MIGRATION_LOCK = 7_201_001;
const KEPT_STATEMENTS = 400;
const LONGEST_KEPT = 3000;
/** For a query or a whole transaction. With the wait for a connection, it is inside a phone's 20 s. */
const POSTGRES_DEADLINE_MS = 8000;

/** Kysely prepares each query afresh, so it is given this view of the database, which keeps them. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(source) {
      const known = kept.get(source);
      if (known) return known;
      const statement = database.prepare(source);
      if (kept.size === KEPT_STATEMENTS) kept.clear();
      if (source.length <= LONGEST_KEPT) kept.set(source, statement);
      return statement;
    },
  };
}

export function openSqliteFile(file: string): Sqlite.Database {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A push is acknowledged only once it is on the disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 10000');
  return database;
}

export async function openSqlite(file: string): Promise<Db> {
  const database = keepingStatements(openSqliteFile(file));
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  await db.transaction().execute(migrate);
  return db;
}

/** A frozen server enforces no timeout of its own, so a connection that is held too long is cut from this end. */
function cutAfter(pool: pg.Pool, deadlineMs: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), deadlineMs),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export async function openPostgres(url: string, deadlineMs = POSTGRES_DEADLINE_MS): Promise<Db> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: deadlineMs });
  // Without listeners, a connection that PostgreSQL closes would end the process.
  pool.on('error', (error) => console.error(`Lost a PostgreSQL connection: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await migrate(tx);
  });
  // An upgrade takes as long as there are records, so the deadline starts after it.
  cutAfter(pool, deadlineMs);
  return db;
}
