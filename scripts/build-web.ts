// Builds the web app into the given folder (dist/web by default), unless it already holds these sources.
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import APP_FOLDERS from './app-folders.json';
import { ROOT, runExpo } from './expo';
import { filesUnder, fingerprint } from './files';
import { finishWeb } from './finish-web';

const SOURCES = [
  ...APP_FOLDERS,
  ...['assets', 'public', 'scripts', 'app.json', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
  ...['entry.ts', 'entry.web.ts', 'entry.screens.ts'],
];
const STAMP = '.sources';

function buildWeb(outDir: string): void {
  const sources = fingerprint(
    ROOT,
    SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source))),
  );
  const stamp = path.join(outDir, STAMP);
  if (existsSync(stamp)) {
    if (readFileSync(stamp, 'utf8') === sources) return;
  } else if (existsSync(outDir) && readdirSync(outDir).length > 0) {
    throw new Error(`${outDir} holds something other than a web build. Choose an empty folder.`);
  }

  // A failed export leaves the last build in place.
  const staging = mkdtempSync(path.join(tmpdir(), 'planner-web-'));
  try {
    runExpo('export', '--platform', 'web', '--output-dir', staging);
    finishWeb(staging);
    writeFileSync(path.join(staging, STAMP), sources);
    rmSync(outDir, { recursive: true, force: true });
    cpSync(staging, outDir, { recursive: true });
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}

buildWeb(path.resolve(process.argv[2] ?? path.join(ROOT, 'dist', 'web')));
