import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';

const FULL = 'database or disk is full';
const directory = mkdtempSync(path.join(tmpdir(), 'planner-phone-'));
const connections = new Set<NativeDatabase>();
const forever = new Promise<never>(() => {});

export const storage = {
  /** While true, every statement that writes fails as it does on a full disk. */
  full: false,
  directory,
  /** Drops the connections as a killed process would: open transactions are lost and no call returns. */
  kill() {
    for (const connection of connections) {
      connection.killed = true;
      connection.db.close();
    }
    connections.clear();
  },
  wipe() {
    storage.kill();
    storage.full = false;
    rmSync(directory, { recursive: true, force: true });
  },
};

class NativeStatement {
  statement: Database.Statement;
  rows: unknown[] = [];

  runAsync(connection: NativeDatabase, values: object, blobs: object, positional: boolean) {
    return connection.call(() => {
      if (storage.full && !this.statement.readonly) throw new Error(FULL);
      const entries = Object.entries({ ...values, ...blobs });
      const params = positional
        ? entries.map(([, value]) => value)
        : Object.fromEntries(entries.map(([name, value]) => [name.slice(1), value]));
      if (this.statement.reader) this.rows = [...this.statement.raw().all(params)];
      else this.statement.run(params);
      const outcome = connection.db.prepare('SELECT changes() changes, last_insert_rowid() lastInsertRowId');
      return { ...(outcome.get() as object), firstRowValues: this.rows.shift() ?? [] };
    });
  }
  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () =>
    this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  resetAsync = async () => {};
  finalizeAsync = async () => {};
}

class NativeDatabase {
  db: Database.Database;
  killed = false;

  constructor(file: string) {
    this.db = new Database(file);
    connections.add(this);
  }
  async call<T>(action: () => T) {
    return this.killed ? forever : action();
  }
  initAsync = async () => {};
  isInTransactionAsync = () => this.call(() => this.db.inTransaction);
  execAsync = (sql: string) =>
    this.call(() => {
      if (storage.full && /\b(INSERT|UPDATE|DELETE)\b/.test(sql)) throw new Error(FULL);
      this.db.exec(sql);
    });
  prepareAsync = (native: NativeStatement, sql: string) =>
    this.call(() => void (native.statement = this.db.prepare(sql)));
  closeAsync = () => this.call(() => void (connections.delete(this), this.db.close()));
}

/** Stands in for expo-sqlite's native half, so that its JavaScript and the app's SQL both really run. */
export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: directory,
  ensureDatabasePathExistsAsync: async () => void mkdirSync(directory, { recursive: true }),
  async deleteDatabaseAsync(file: string) {
    if ([...connections].some(({ db }) => db.name === file)) throw new Error('The database is still open.');
    rmSync(file);
  },
};
