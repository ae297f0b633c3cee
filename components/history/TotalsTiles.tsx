import type { ReactElement } from 'react';

import { StatTiles } from '@/components/ui/StatTiles';
import type { Units } from '@/core/model/vocabulary';
import type { Totals } from '@/core/stats/totals';
import { volumeNumber } from '@/utils/format';
import { groupedNumber } from '@/utils/groupedNumber';

import { BodyweightRow } from './BodyweightRow';

interface TotalsTilesProps {
  readonly totals: Totals;
  readonly units: Units;
}

export function countTile(count: number, noun: string): { value: string; label: string } {
  return { value: groupedNumber(count), label: count === 1 ? noun : `${noun}s` };
}

export function TotalsTiles({ totals, units }: TotalsTilesProps): ReactElement {
  return (
    <>
      <StatTiles
        tiles={[
          countTile(totals.sessions, 'Session'),
          { value: volumeNumber(totals.volumeKg, units), label: `Volume (${units})` },
          countTile(totals.sets, 'Set'),
        ]}
      />
      <BodyweightRow work={totals} />
    </>
  );
}
