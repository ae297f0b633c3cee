import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Units } from '@/core/model/vocabulary';
import { TREND_WEEKS, trendOf, type Totals } from '@/core/stats/week';
import { volumeText } from '@/utils/format';

interface WeekTrendsProps {
  readonly week: Totals;
  readonly weeksBefore: Totals;
  readonly units: Units;
}

const FIGURES = [
  { figure: 'sessions', label: 'Sessions' },
  { figure: 'volumeKg', label: 'Volume' },
  { figure: 'sets', label: 'Sets' },
] as const;

function changeText(percent: number): string {
  if (percent === 0) return 'Same';
  return `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`;
}

/** A quieter week gets the same colour as a busier one, and one that has not begun gets no percentage. */
export function WeekTrends({ week, weeksBefore, units }: WeekTrendsProps): ReactElement {
  if (weeksBefore.sessions === 0) {
    return (
      <Notice
        icon="bar-chart-2"
        text={`Weekly trends show when there is a session in the previous ${TREND_WEEKS} weeks to compare with.`}
      />
    );
  }
  return (
    <RowGroup>
      {FIGURES.map(({ figure, label }) => {
        const { mean, percent } = trendOf(week[figure], weeksBefore[figure]);
        return (
          <Row
            key={figure}
            label={`${label} so far`}
            helper={`Previous ${TREND_WEEKS} weeks: ${figure === 'volumeKg' ? volumeText(mean, units) : mean} a week`}
            value={percent === null || week.sessions === 0 ? undefined : changeText(percent)}
          />
        );
      })}
    </RowGroup>
  );
}
