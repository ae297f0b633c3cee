import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { announceTap } from '@/components/figure/taps';
import { TOUCH } from '@/constants/theme';

import { shieldSpot } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** Added while it is held down. */
  readonly pressedStyle?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper. Without this, a double tap counts as one. */
  readonly repeats?: boolean;
}

/** The base of everything that can be tapped: thumb-sized, a button by default, and it shows the press. */
export function Tap({ style, pressedStyle, repeats, onPress, onPressIn, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPressIn={(press) => {
        announceTap();
        onPressIn?.(press);
      }}
      onPress={(press) => {
        announceTap();
        if (!repeats) shieldSpot(press);
        onPress?.(press);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [styles.pressed, pressedStyle],
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
