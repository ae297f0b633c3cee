const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync, transformSync } = require('esbuild');
const APP_FOLDERS = require('./app-folders.json');

/** @type {(folder: string) => string[]} */
const zodNamesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .filter((source) => source.includes('zod/mini'))
    .flatMap((source) => transformSync(source, { loader: 'tsx' }).code.match(/(?<=\bz\.)[\w$]+/g) ?? []);

/**
 * Metro cannot shake `import * as z`, which costs 500 kB. Writes a zod/mini with only the names that the app
 * uses, and returns its path.
 * @type {(root: string) => string}
 */
exports.writeSlimZod = (root) => {
  const names = new Set(APP_FOLDERS.flatMap((folder) => zodNamesIn(path.join(root, folder))));
  const outfile = path.join(root, 'dist', 'slim-zod.js');
  const stdin = { contents: `export { ${[...names]} } from 'zod/mini';`, resolveDir: root };
  buildSync({ stdin, outfile, bundle: true, format: 'esm' });
  return outfile;
};
