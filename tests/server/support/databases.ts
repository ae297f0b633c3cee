import { randomUUID } from 'node:crypto';
import pg from 'pg';

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty schema of its own in a PostgreSQL database, and the address that leads to it. */
export async function scratchSchema(databaseUrl: string) {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await runSql(databaseUrl, `create schema ${name}`);
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${name}`);
  url.searchParams.set('application_name', name);
  return { name, url: url.href, drop: () => runSql(databaseUrl, `drop schema ${name} cascade`) };
}
