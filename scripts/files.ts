import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Every file at or under a path, in a stable order. A missing path has none. */
export function filesUnder(target: string): string[] {
  const stats = statSync(target, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [target];
  return readdirSync(target)
    .sort()
    .flatMap((name) => filesUnder(path.join(target, name)));
}

/** A short hash that changes when any of the files is edited, renamed, added or removed. */
export function fingerprint(base: string, files: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(path.relative(base, file)).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}
