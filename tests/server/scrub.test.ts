import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { deleteAccount } from '@/server/auth/accounts';
import { openSqlite } from '@/server/storage/connect';
import { sweepExpired } from '@/server/storage/sweep';
import { startStandIn } from '@/tests/support/standIn';

import { onEachDatabase, signUp } from './support/api';
import { note, setLogs } from './support/records';

test("nothing of a deleted account can be read in SQLite's files while the server runs", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'scrub-'));
  const server = await startStandIn({ db: await openSqlite(join(folder, 'server.db')) });
  const files = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  try {
    const users = { ada: await signUp(server.app), bo: await signUp(server.app, 'bo@example.com') };
    // Edits of changing length move rows between pages, which is what leaves copies behind.
    for (let round = 1; round <= 150; round++) {
      for (const [name, user] of Object.entries(users)) {
        const text = (n) => `${name} pin`.padEnd(((round * 31 + n * 17) % 40) * 5, '.');
        await user.push(
          Array.from({ length: 20 }, (_, n) => note(`n${(round * 37 + n * 53) % 900}`, text(n), round)),
        );
      }
    }
    const { password_hash } = await server.db
      .selectFrom('accounts')
      .selectAll()
      .where('email', '=', 'ada@example.com')
      .executeTakeFirst();
    const secrets = ['ada@example.com', password_hash, 'ada pin'];
    const found = () => secrets.filter((secret) => files().includes(secret));
    expect(found()).toEqual(secrets);

    await users.ada.deleteAccount();
    expect(found()).toEqual([]);
    expect((await users.bo.pullAll()).changes).toHaveLength(900);
  } finally {
    await server.close();
    rmSync(folder, { recursive: true });
  }
}, 60_000);

onEachDatabase((server) => {
  test('the sweep finishes a deletion that a crash cut short', async () => {
    const ada = await signUp(server.app);
    for (let n = 0; n < 12; n++) await ada.push(setLogs(100));
    const { id } = await server.db.selectFrom('accounts').select('id').executeTakeFirst();
    await deleteAccount(server.db, id);
    await sweepExpired(server.db);
    expect(await server.db.selectFrom('records').selectAll().execute()).toEqual([]);
  });
});
