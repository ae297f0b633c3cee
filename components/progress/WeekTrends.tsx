import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Units } from '@/core/model/vocabulary';
import type { Totals } from '@/core/stats/totals';
import { trendOf } from '@/core/stats/week';
import type { Overview } from '@/services/history/overview';
import { weekdayText } from '@/utils/dateText';
import { volumeText } from '@/utils/format';
import { groupedNumber } from '@/utils/groupedNumber';
import { heldText } from '@/utils/workText';

interface WeekTrendsProps {
  readonly overview: Overview;
  readonly units: Units;
}

const count = (mean: number): string => String(Math.round(mean * 100) / 100);

const FIGURES: readonly {
  figure: keyof Totals;
  label: string;
  text: (mean: number, units: Units) => string;
}[] = [
  { figure: 'sessions', label: 'Sessions', text: count },
  { figure: 'volumeKg', label: 'Volume', text: volumeText },
  { figure: 'sets', label: 'Sets', text: count },
  { figure: 'bodyweightReps', label: 'Bodyweight reps', text: groupedNumber },
  { figure: 'heldSec', label: 'Time held', text: heldText },
];

function changeText(percent: number): string {
  if (percent === 0) return 'Same';
  return `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`;
}

/** A quieter week gets the same colour as a busier one, and one that has not begun gets no percentage. */
export function WeekTrends({ overview, units }: WeekTrendsProps): ReactElement {
  const { week, earlierWeeks, comparedThrough } = overview;
  if (earlierWeeks.every(({ sessions }) => sessions === 0)) {
    return (
      <Notice
        icon="bar-chart-2"
        text="Weekly trends show when an earlier week has a session on the same days to compare with."
      />
    );
  }
  const lastDay = weekdayText(comparedThrough);
  const weeks = earlierWeeks.length === 1 ? 'last week' : `the previous ${earlierWeeks.length} weeks`;
  return (
    <>
      <AppText as="caption" tone="muted">
        {`Against ${lastDay === 'Mon' ? 'Monday' : `Mon to ${lastDay}`} of ${weeks}`}
      </AppText>
      <RowGroup>
        {FIGURES.map(({ figure, label, text }) => {
          const { mean, percent } = trendOf(
            week[figure],
            earlierWeeks.map((each) => each[figure]),
          );
          return (
            percent !== null && (
              <Row
                key={figure}
                label={`${label} so far`}
                helper={`Average on those days: ${text(mean, units)}`}
                value={week.sessions === 0 ? undefined : changeText(percent)}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}
