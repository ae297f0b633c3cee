import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '@/scripts/expo';

export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR ?? 'dist/web');

let bundle: string | undefined;

/** As one file the server starts in half the time. Other workers may be starting it, so it is replaced whole. */
function bundleServer() {
  const file = path.join(ROOT, 'dist', 'test-server.js');
  const draft = `${file}.${process.pid}`;
  const options = ['--bundle', '--platform=node', '--log-level=error', `--outfile=${draft}`];
  const native = ['--external:better-sqlite3', '--external:@node-rs/argon2'];
  execFileSync(require.resolve('esbuild/bin/esbuild'), ['server/main.ts', ...options, ...native], {
    cwd: ROOT,
  });
  renameSync(draft, file);
  return file;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The real server as its own process, on a free loopback port and an empty data folder. */
export async function launchServer(settings: Record<string, string> = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = mkdtempSync(path.join(tmpdir(), 'planner-e2e-'));
  // Only PATH is inherited, so a developer's DATABASE_URL or SMTP_URL never reaches a test.
  const env = {
    PATH: process.env.PATH,
    NODE_ENV: 'production' as const,
    HOST: '127.0.0.1',
    PORT: `${port}`,
    DATA_DIR: dataDir,
    WEB_DIR,
    ...settings,
  };
  let child: ChildProcess;
  let output = '';

  const running = () => child.exitCode === null && child.signalCode === null;
  const healthy = () =>
    new Promise((resolve) => {
      get(`${url}/health`, { agent: false }, (reply) => resolve(reply.resume().statusCode === 204)).on(
        'error',
        () => resolve(false),
      );
    });

  async function start() {
    child = spawn(process.execPath, [(bundle ??= bundleServer())], { cwd: ROOT, env });
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
    while (!(await healthy())) {
      if (!running()) throw new Error(`The server did not start:\n${output}`);
      await sleep(50);
    }
  }

  async function stop() {
    if (running() && child.kill('SIGKILL')) await once(child, 'exit');
  }

  async function dispose() {
    await stop();
    rmSync(dataDir, { recursive: true, force: true });
  }

  await start();
  return { url, dataDir, output: () => output, start, stop, dispose };
}

export type TestServer = Awaited<ReturnType<typeof launchServer>>;
