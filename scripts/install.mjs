// Installs the dependencies unless they already match the lockfile. Plain JavaScript: it runs before they exist.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';

/** @type {(lockfile: string) => Record<string, { version: string, optional?: boolean }>} */
const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** @returns {boolean} */
function isCurrent() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([folder, { version, optional }]) => folder === '' || optional || installed[folder]?.version === version,
  );
}

/** @type {(command: string) => void} */
function install(command) {
  console.log('Installing the dependencies. The first time takes a few minutes.');
  execSync(`npm ${command} --global=false --include=dev --loglevel=warn`, { stdio: 'inherit' });
}

if (!existsSync(INSTALLED)) install('ci');
else if (!isCurrent()) install('install --no-save');
