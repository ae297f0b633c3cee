import { buildSync } from 'esbuild';

import { bundleDependencies, dependencies } from '@/package.json';

test('the installed server gets the libraries that it imports, and bundleDependencies names all the others', () => {
  const { metafile } = buildSync({
    entryPoints: ['bin/cli.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
    metafile: true,
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]))
    .filter((name) => !name.startsWith('node:'));
  const installed = Object.keys(dependencies).filter((name) => !bundleDependencies.includes(name));
  expect(new Set(installed)).toEqual(new Set(imported));
});
