import type { RowAddress } from '@/core/session/openSession';

/** "Set 2", "Warm-up 1". */
export function rowName({ number, warmUp }: RowAddress): string {
  return `${warmUp ? 'Warm-up' : 'Set'} ${number}`;
}
