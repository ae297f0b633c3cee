import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PUBLISHED_CATALOGUE } from '@/core/catalogue/published';

import { buildServer } from './buildServer';
import { openPostgres, openSqlite } from './storage/connect';
import { sweepExpired } from './storage/sweep';
import type { Db } from './storage/tables';
import { smtpSender, terminalSender, type LinkSender } from './mail';
import { readSettings, type Settings } from './settings';

const SWEEP_INTERVAL_MS = 5 * 60_000;
const SHUTDOWN_GRACE_MS = 5000;

async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Db> {
  try {
    if (databaseUrl) return await openPostgres(databaseUrl);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return await openSqlite(join(dataDir, 'server.db'));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Could not open the database in ${databaseUrl ? 'DATABASE_URL' : dataDir}: ${message || code}`,
    );
  }
}

function chooseLinkSender({ smtp, isLocal }: Settings): LinkSender | undefined {
  if (smtp) return smtpSender(smtp.url, smtp.from);
  return isLocal ? terminalSender : undefined;
}

async function main(): Promise<void> {
  // The database holds personal data, so its files are for this user alone.
  process.umask(0o077);
  const settings = readSettings(process.env);
  const hasWebBuild = existsSync(join(settings.webDir, 'index.html'));
  if (!hasWebBuild) console.log(`No web build in ${settings.webDir}, so only the API is served.`);

  const db = await openDatabase(settings);
  const app = await buildServer({
    db,
    catalogue: PUBLISHED_CATALOGUE,
    linkSender: chooseLinkSender(settings),
    publicUrl: settings.publicUrl,
    accountLimitBytes: settings.accountLimitBytes,
    signUpClosed: settings.signUpClosed,
    trustProxy: settings.trustProxy,
    webDir: hasWebBuild ? settings.webDir : undefined,
  });
  const sweeper = setInterval(() => sweepExpired(db).catch(console.error), SWEEP_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await db.destroy();
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      void sleep(SHUTDOWN_GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
      void app.close();
    });
  }
  console.log(`Listening on ${await app.listen({ port: settings.port, host: settings.host })}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to a free port.` : error.message);
  process.exit(1);
});
