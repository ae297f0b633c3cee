// Serves the app with a demo account. It reads no settings, so it cannot reach a real database or send mail.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { ROOT } from '@/scripts/expo';
import { buildServer } from '@/server/buildServer';
import { terminalSender } from '@/server/mail';
import { openSqlite } from '@/server/storage/connect';
import { counted } from '@/utils/format';

import { seedDemo } from './demo/seed';

const USUAL_SESSIONS = 120;
const MAX_SESSIONS = 10_000;

function readCount([typed = String(USUAL_SESSIONS), ...more]: string[]): number {
  const digits = typed.trim().replace(/[,_](?=\d{3}$)/, '');
  if (more.length > 0 || !/^\d+$/.test(digits) || Number(digits) > MAX_SESSIONS) {
    throw new Error(`Give one number of sessions, from 0 to ${MAX_SESSIONS}: npm run demo -- 1000`);
  }
  return Number(digits);
}

async function main(): Promise<void> {
  const sessions = readCount(process.argv.slice(2));
  const folder = mkdtempSync(join(tmpdir(), 'planner-demo-'));
  const db = await openSqlite(join(folder, 'server.db'));
  const app = await buildServer({
    db,
    catalogue: BUNDLED_CATALOGUE,
    linkSender: terminalSender,
    webDir: join(ROOT, 'dist', 'web'),
  });
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void db.destroy().finally(() => process.exit()));
  }
  // A port of its own gives the demo its own storage in the browser too.
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  console.log(`Making ${counted(sessions, 'session')}…`);
  const { email, password } = await seedDemo(url, sessions);
  console.log(`
Open ${url}, choose "I already have an account" and sign in:

  E-mail    ${email}
  Password  ${password}

Ctrl+C stops the demo and removes its data.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
