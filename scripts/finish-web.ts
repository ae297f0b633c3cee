import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { filesUnder, fingerprint } from './files';

const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf)$/;

/** The first screen waits for the fonts and for its own script, so they load beside the first script and not after it. */
function extendPage(page: string, urls: readonly string[]): void {
  const html = readFileSync(page, 'utf8');
  const fonts = urls.filter((url) => url.endsWith('.ttf'));
  const preloads = fonts.map((url) => `<link rel="preload" as="font" href="${url}" crossorigin>`);
  const screens = urls.filter((url) => /\/entry-\w+\.js$/.test(url) && !html.includes(url));
  const scripts = [...screens, '/offline.js'].map((url) => `<script src="${url}" defer></script>`);
  writeFileSync(
    page,
    html
      .replace('</head>', `${preloads.join('\n')}</head>`)
      .replace('</body>', `${scripts.join('\n')}</body>`),
  );
}

function serviceWorker(build: string, urls: readonly string[]): string {
  const body = readFileSync(path.join(__dirname, 'service-worker.js'), 'utf8');
  return `const BUILD = '${build}';\nconst FILES = ${JSON.stringify(urls)};\n${body}`;
}

function precompress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

/** Turns Expo's export into what the server hands out: able to open offline, and compressed ahead of time. */
export function finishWeb(folder: string): void {
  rmSync(path.join(folder, 'metadata.json'));
  const page = path.join(folder, 'index.html');
  const files = filesUnder(folder);
  const urls = files.map((file) =>
    file === page ? '/' : `/${path.relative(folder, file).replaceAll(path.sep, '/')}`,
  );
  extendPage(page, urls);
  writeFileSync(path.join(folder, 'service-worker.js'), serviceWorker(fingerprint(folder, files), urls));
  filesUnder(folder)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(precompress);
}
