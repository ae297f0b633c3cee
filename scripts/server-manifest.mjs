// The installed server holds the app ready built, so it needs none of the app's libraries. package.json names
// them in `bundleDependencies`, which stops npm from fetching them. "write" takes them out of package.json while
// the project is packed, so that npm does not copy them into the package either, and "undo" puts them back.
import { copyFileSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

const KEPT = 'dist/package.whole.json';

const { bundleDependencies, ...manifest } = JSON.parse(readFileSync('package.json', 'utf8'));

if (process.argv[2] === 'undo') renameSync(KEPT, 'package.json');
// An install from git gets here more than once, and a second write would replace the copy.
else if (bundleDependencies) {
  for (const name of bundleDependencies) delete manifest.dependencies[name];
  copyFileSync('package.json', KEPT);
  writeFileSync('package.json', `${JSON.stringify(manifest, null, 2)}\n`);
}
