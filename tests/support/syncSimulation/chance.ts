import { createHash } from 'node:crypto';

/** Every choice of a run comes from here, so a seed repeats its run exactly. */
export function seededChance(seed: number) {
  let draws = 0;
  const bytes = () => createHash('md5').update(`${seed} ${draws++}`).digest();
  const below = (limit: number) => bytes().readUInt32BE() % limit;
  return {
    below,
    percent: (share: number) => below(100) < share,
    pick: <T>(options: readonly T[]): T => options[below(options.length || 1)],
    id: () => bytes().toString('hex'),
  };
}

export type Chance = ReturnType<typeof seededChance>;
