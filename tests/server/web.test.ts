import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { startStandIn } from '@/tests/support/standIn';

const BUNDLE = '/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js';
const WASM = '/assets/node_modules/wa-sqlite.0123456789abcdef0123456789abcdef.wasm';
const FILES = {
  '/index.html': 'page',
  '/sw.js': 'worker',
  '/.build': 'hidden',
  [WASM]: 'wasm',
  [BUNDLE]: 'code',
  [`${BUNDLE}.br`]: brotliCompressSync('code'),
  [`${BUNDLE}.gz`]: gzipSync('code'),
};
const newer = { ...BUNDLED_CATALOGUE, version: BUNDLED_CATALOGUE.version + 1 };

let server, webDir;
beforeAll(async () => {
  webDir = mkdtempSync(join(tmpdir(), 'web-'));
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(webDir, path)), { recursive: true });
    writeFileSync(join(webDir, path), content);
  }
  server = await startStandIn({ webDir, catalogue: newer });
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

const get = (path, encoding = 'br, gzip') =>
  fetch(server.url + path, { headers: { 'accept-encoding': encoding } });

test.each(['/', '/link', '/history/3f2a?from=a.b', '/index.html'])(
  '%s is the page, checked on every load',
  async (path) => {
    const response = await get(path);
    expect([response.status, await response.text(), response.headers.get('cache-control')]).toEqual([
      200,
      'page',
      'no-cache',
    ]);
  },
);

test.each([
  '/sync/nothing',
  '/auth/login',
  '/_expo/static/js/web/old.js',
  '/assets/gone',
  '/favicon.ico',
  '/.build',
])('%s is a 404, not the page', async (path) => {
  const response = await get(path);
  expect([response.status, (await response.json()).error]).toEqual([404, 'not_found']);
});

test.each(['br', 'gzip', 'identity'])('a hashed file comes as %s and is kept for good', async (encoding) => {
  const response = await get(BUNDLE, encoding);
  expect(await response.text()).toBe('code');
  expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
});

test('the service worker is checked on every load', async () => {
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test('the page may run the SQLite wasm, and is not upgraded to https', async () => {
  const policy = (await get('/link')).headers.get('content-security-policy');
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect((await get(WASM)).headers.get('content-type')).toBe('application/wasm');
});

test('the catalogue is sent only to a device with an older one', async () => {
  expect(await (await get(`/catalogue?version=${BUNDLED_CATALOGUE.version}`)).json()).toEqual(newer);
  expect((await get(`/catalogue?version=${newer.version}`)).status).toBe(204);
  expect((await get(`/catalogue?version=${newer.version + 1}`)).status).toBe(204);
  expect((await get('/catalogue?version=new')).status).toBe(400);
});

test('API answers are never cached, and a web build on another origin can read them', async () => {
  const health = await get('/health');
  expect([health.status, health.headers.get('cache-control')]).toEqual([204, 'no-store']);
  const refused = await get('/sync/pull');
  expect([refused.status, refused.headers.get('access-control-allow-origin')]).toEqual([401, '*']);
});
