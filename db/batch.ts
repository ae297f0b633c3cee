import type { Connection, Param, Sql } from './connection';

/** A longer value is quicker to bind than to parse. */
const LONGEST_LITERAL = 20_000;

/** A script ends at a NUL, so such a value must be bound. */
function fitsInScript(value: Param): boolean {
  if (typeof value === 'string') return value.length <= LONGEST_LITERAL && !value.includes('\0');
  return value === null || Number.isSafeInteger(value);
}

/** SQLite gives no character of a string a meaning but the quote. The brackets keep a minus from making a comment. */
function literal(value: Param): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : `(${value})`;
}

function withLiterals(statement: string, params: readonly Param[]): string {
  let used = 0;
  return statement.replaceAll('?', () => literal(params[used++] ?? null));
}

/**
 * Runs the task in one transaction. Each call to SQLite crosses threads, so writes are held back and sent as one
 * script, ahead of the next read or with the commit. A write that fails therefore rejects that later call.
 */
export async function inTransaction<T>(connection: Connection, task: (sql: Sql) => Promise<T>): Promise<T> {
  const held: string[] = [];
  let sent = Promise.resolve();
  let begun = false;

  function begin(): void {
    if (!begun) held.push('BEGIN IMMEDIATE');
    begun = true;
  }

  function send(): Promise<void> {
    const script = held.splice(0).join('\n;');
    if (script) sent = sent.then(() => connection.exec(script));
    return sent;
  }

  const sql: Sql = {
    async all(statement, params) {
      // Nothing else uses the file meanwhile, so a read needs no transaction until something has been written.
      if (!statement.startsWith('SELECT')) begin();
      await send();
      return connection.all(statement, params);
    },
    async run(statement, params = []) {
      begin();
      if (params.every(fitsInScript)) held.push(withLiterals(statement, params));
      else await (sent = send().then(() => connection.run(statement, params)));
    },
  };

  try {
    const result = await task(sql);
    if (begun) held.push('COMMIT');
    await send();
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. The refusal that follows must not hide that error.
    await sent.finally(() => connection.exec('ROLLBACK')).catch(() => undefined);
    throw error;
  }
}
