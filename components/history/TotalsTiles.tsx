import type { ReactElement } from 'react';

import { StatTiles } from '@/components/ui/StatTiles';
import type { Units } from '@/core/model/vocabulary';
import type { Totals } from '@/core/stats/week';
import { volumeNumber } from '@/utils/format';
import { groupedNumber } from '@/utils/groupedNumber';

interface TotalsTilesProps {
  readonly totals: Totals;
  readonly units: Units;
}

export function TotalsTiles({ totals, units }: TotalsTilesProps): ReactElement {
  return (
    <StatTiles
      tiles={[
        { value: groupedNumber(totals.sessions), label: 'Sessions' },
        { value: volumeNumber(totals.volumeKg, units), label: `Volume (${units})` },
        { value: groupedNumber(totals.sets), label: 'Sets' },
      ]}
    />
  );
}
