import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import type { Point } from '@/core/stats/series';
import { dayEnd, type Period } from '@/core/stats/week';

import { LineChart } from './LineChart';
import type { Quantity } from './quantities';

/** A number of weeks up to today, or null for all time. */
export type Range = 4 | 12 | null;

const RANGES: readonly { value: Range; label: string }[] = [
  { value: 4, label: '4 weeks' },
  { value: 12, label: '12 weeks' },
  { value: null, label: 'All time' },
];

/** Every range ends with today, so a session that a wrong clock dated years ahead cannot squeeze the chart. */
export function periodOf(range: Range, today: number): Period {
  return [range === null ? 0 : addDays(today, 1 - 7 * range).getTime(), dayEnd(today)];
}

interface ChartCardProps {
  /** Names the range switch for screen readers. */
  readonly name: string;
  readonly charts: readonly { readonly quantity: Quantity; readonly points: readonly Point[] }[];
  readonly range: Range;
  readonly onRange: (range: Range) => void;
}

export function ChartCard({ name, charts, range, onRange }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Segments name={name} options={RANGES} value={range} onChange={onRange} />
      {charts.map((chart) => (
        <LineChart key={chart.quantity.title} {...chart} />
      ))}
      {charts.length === 0 && (
        <AppText tone="muted" center>
          {range === null
            ? 'The chart starts with the first set you log.'
            : 'Nothing to chart in these weeks. Try a longer range.'}
        </AppText>
      )}
    </Card>
  );
}
