import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { filesUnder, fingerprint } from './files';

const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf)$/;

function addServiceWorker(folder: string): void {
  const page = path.join(folder, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</body>', '<script src="/offline.js" defer></script></body>'),
  );

  const files = filesUnder(folder);
  const urls = files.map((file) =>
    file === page ? '/' : `/${path.relative(folder, file).replaceAll(path.sep, '/')}`,
  );
  const header = `const BUILD = '${fingerprint(folder, files)}';\nconst FILES = ${JSON.stringify(urls)};\n`;
  const body = readFileSync(path.join(__dirname, 'service-worker.js'), 'utf8');
  writeFileSync(path.join(folder, 'service-worker.js'), header + body);
}

function precompress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

/** Turns Expo's export into what the server hands out: able to open offline, and compressed ahead of time. */
export function finishWeb(folder: string): void {
  rmSync(path.join(folder, 'metadata.json'));
  addServiceWorker(folder);
  filesUnder(folder)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(precompress);
}
