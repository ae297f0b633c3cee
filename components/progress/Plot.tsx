import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Point } from '@/core/stats/series';

interface PlotProps {
  readonly points: readonly Point[];
  /** The values of the gridlines, lowest first. */
  readonly grid: readonly [number, number, number];
  /** Room above and below the gridlines, so that they meet the middle of their labels. */
  readonly inset: number;
  readonly picked: number;
  readonly onPick: (index: number) => void;
}

const HEIGHT = 132;
const SIDE = 8;
/** More dots than this would hide the line. */
const MAX_DOTS = 20;

export function Plot({ points, grid, inset, picked, onPick }: PlotProps): ReactElement {
  const id = useId();
  const [width, setWidth] = useState(0);
  const first = points[0]!.at;
  const span = points.at(-1)!.at - first;
  const floor = inset + HEIGHT;
  const yOf = (value: number): number => floor - (HEIGHT * (value - grid[0])) / (grid[2] - grid[0]);
  const spots = points.map(({ at, value }) => ({
    x: SIDE + (width - 2 * SIDE) * (span > 0 ? (at - first) / span : 0.5),
    y: yOf(value),
  }));
  const line = `M${spots.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const mark = spots[picked]!;

  function pickNearest({ nativeEvent }: GestureResponderEvent): void {
    const distances = spots.map(({ x }) => Math.abs(x - nativeEvent.locationX));
    onPick(distances.indexOf(Math.min(...distances)));
  }

  return (
    <View
      style={[styles.plot, { height: floor + inset }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pickNearest}
      onResponderMove={pickNearest}
    >
      {width > 0 && (
        <Svg width={width} height={floor + inset} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={`${id}line`} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={width} y2={0}>
              <Stop offset={0} stopColor={colors.accent} />
              <Stop offset={1} stopColor={colors.notice} />
            </LinearGradient>
            <LinearGradient
              id={`${id}fill`}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={inset}
              x2={0}
              y2={floor}
            >
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={grid.map((value) => `M0 ${yOf(value)}H${width}`).join('')} stroke={colors.hairline} />
          <Path d={`${line}V${floor}H${spots[0]!.x}Z`} fill={`url(#${id}fill)`} />
          <Path d={`M${mark.x} ${inset}V${floor}`} stroke={colors.outline} strokeDasharray="2 4" />
          <Path
            d={line}
            fill="none"
            stroke={`url(#${id}line)`}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {spots.length <= MAX_DOTS &&
            spots.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={3.5} fill={`url(#${id}line)`} />
            ))}
          <Circle cx={mark.x} cy={mark.y} r={6} fill={colors.white} stroke={colors.raised} strokeWidth={2} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing takes no touches, so each one is measured from this view's edge.
  plot: { flex: 1, pointerEvents: 'box-only' },
});
