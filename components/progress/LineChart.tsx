import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Wrap } from '@/components/ui/Wrap';
import { PLACE_LABELS } from '@/constants/planWording';
import { space } from '@/constants/theme';
import { gridValues, type Point } from '@/core/stats/series';
import { dateText, fullDayText } from '@/utils/dateText';
import { groupedNumber } from '@/utils/groupedNumber';
import { useTextScale } from '@/utils/textScale';

import type { Quantity } from './quantities';
import { Plot } from './Plot';

interface LineChartProps {
  readonly quantity: Quantity;
  /** At least one, oldest first. */
  readonly points: readonly Point[];
}

const HALF_LABEL_HEIGHT = 9;

function whenText({ at, sessions, place }: Point, { summary }: Quantity): string {
  const where = place === null ? '' : `, ${PLACE_LABELS[place]}`;
  if (sessions === 1) return fullDayText(at) + where;
  const many = `${groupedNumber(sessions)} sessions`;
  return summary === 'mean'
    ? `Average of ${many} to ${dateText(at)}${where}`
    : `${dateText(at)}${where}, best of ${many}`;
}

function textAlternative(points: readonly Point[], quantity: Quantity): string {
  const tell = (point: Point): string => `${quantity.text(point.value)}, ${whenText(point, quantity)}.`;
  if (points.length === 1) return `${quantity.title} chart. ${tell(points[0]!)}`;
  const [word, sign] = quantity.summary === 'least' ? ['Lowest', -1] : ['Highest', 1];
  const best = points.reduce((a, b) => (sign * (b.value - a.value) > 0 ? b : a));
  return `${quantity.title} chart. First: ${tell(points[0]!)} ${word}: ${tell(best)} Latest: ${tell(points.at(-1)!)}`;
}

/** The figure above the plot is the latest point's, or the one that was touched. */
export function LineChart({ quantity, points }: LineChartProps): ReactElement {
  const [touched, setTouched] = useState<Point>();
  const inset = HALF_LABEL_HEIGHT * Math.min(2, useTextScale());
  const point = touched && points.includes(touched) ? touched : points.at(-1)!;
  const plotted = points.map((each) => ({ ...each, value: quantity.plot(each.value) }));
  const grid = gridValues(plotted.map(({ value }) => value));
  const from = dateText(points[0]!.at);
  const to = dateText(points.at(-1)!.at);

  return (
    <View style={styles.chart}>
      <View accessible>
        <AppText as="tag" tone="muted">
          {quantity.title}
        </AppText>
        <AppText as="section">{quantity.text(point.value)}</AppText>
        <AppText as="caption" tone="muted">
          {whenText(point, quantity)}
        </AppText>
      </View>
      <View accessible role="img" aria-label={textAlternative(points, quantity)}>
        <View style={styles.frame}>
          <View style={styles.scale}>
            {grid.map((value) => (
              <AppText key={value} as="tag" tone="muted">
                {groupedNumber(value)}
              </AppText>
            ))}
          </View>
          <Plot
            points={plotted}
            grid={grid}
            inset={inset}
            picked={points.indexOf(point)}
            onPick={(index) => setTouched(points[index])}
          />
        </View>
        {from !== to && (
          <Wrap style={styles.ends}>
            <AppText as="tag" tone="muted">
              {from}
            </AppText>
            <AppText as="tag" tone="muted">
              {to}
            </AppText>
          </Wrap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm, marginTop: space.sm },
  frame: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  scale: { flexDirection: 'column-reverse', justifyContent: 'space-between', alignItems: 'flex-end' },
  ends: { justifyContent: 'space-between', rowGap: 0 },
});
