import { once } from 'node:events';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type Socket } from 'node:net';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { buildIsKept } from './support/offline';
import { launchServer, WEB_DIR } from './support/server';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const expectWelcome = (page: Page) => expect(page.getByRole('textbox', { name: /e-?mail/i })).toBeVisible();

async function visit(page: Page, origin = '') {
  await page.goto(`${origin}/`);
  await expectWelcome(page);
  await buildIsKept(page);
}

test('after one visit, any address of the app opens with the server gone', async ({ page, server }) => {
  await visit(page);
  await server.stop();
  await page.goto('/settings');
  await expectWelcome(page);
});

test('a server that never answers does not hold up the launch', async ({ page, server }) => {
  await visit(page);
  await server.stop();
  const sockets: Socket[] = [];
  const silent = createServer((socket) => sockets.push(socket.on('error', () => {})));
  await once(silent.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
  try {
    await page.reload();
    await expectWelcome(page);
  } finally {
    silent.close();
    sockets.forEach((socket) => socket.destroy());
  }
});

test("the server's replies are never kept", async ({ page, server }) => {
  const health = () =>
    page.evaluate(() =>
      fetch('/health').then(
        (reply) => reply.status,
        () => 'failed',
      ),
    );
  await visit(page);
  expect(await health()).toBe(204);
  await server.stop();
  expect(await health()).toBe('failed');
});

test('a new build replaces the kept one', async ({ page }, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync(WEB_DIR, webDir, { recursive: true });
  const edit = (name: string, from: string, to: string) => {
    const file = path.join(webDir, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
    for (const copy of [`${file}.br`, `${file}.gz`]) rmSync(copy);
  };
  const server = await launchServer({ WEB_DIR: webDir });
  try {
    await visit(page, server.url);
    edit('index.html', '<body>', '<body data-build="next">');
    edit('service-worker.js', "BUILD = '", "BUILD = 'next-");
    await page.reload();
    await expectWelcome(page);
    await expect(async () => {
      await page.reload();
      await page.waitForTimeout(3000);
      expect(await page.locator('body').getAttribute('data-build')).toBe('next');
    }).toPass();
    await expectWelcome(page);
  } finally {
    await server.dispose();
  }
});
