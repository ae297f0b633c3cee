import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

const SIZE = 92;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

interface RestRingProps {
  /** From 1 at the start to 0 at the end. */
  readonly share: number;
  readonly children: ReactNode;
}

export function RestRing({ share, children }: RestRingProps): ReactElement {
  return (
    <View style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.row} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[LENGTH * share, LENGTH]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
