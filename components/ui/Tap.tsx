import { useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { announceTap } from '@/components/figure/taps';
import { TOUCH } from '@/constants/theme';

import { shieldSpot } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress?: () => unknown;
  readonly style?: StyleProp<ViewStyle>;
  /** Added while it is held down. */
  readonly pressedStyle?: StyleProp<ViewStyle>;
  /** Every tap counts, as on a stepper. Without this, a double tap counts as one. */
  readonly repeats?: boolean;
  /**
   * `onPress` gives the promise of a write. The control stays down and takes no other tap until that ends, so the
   * next frame is the one with the result.
   */
  readonly saves?: boolean;
}

/** The base of everything that can be tapped: thumb-sized, a button by default, and it shows the press. */
export function Tap({
  style,
  pressedStyle,
  repeats,
  saves,
  onPress,
  onPressIn,
  onPressOut,
  ...rest
}: TapProps): ReactElement {
  const [keptDown, setKeptDown] = useState(false);
  const saving = useRef(false);

  function press(event: GestureResponderEvent): void {
    if (saving.current) return;
    announceTap();
    const spot = repeats ? undefined : event?.nativeEvent;
    if (!saves) {
      shieldSpot(spot);
      onPress?.();
      return;
    }
    const write = onPress?.();
    saving.current = true;
    void Promise.resolve(write).finally(() => {
      saving.current = false;
      shieldSpot(spot);
      setKeptDown(false);
    });
  }

  return (
    <Pressable
      role="button"
      onPressIn={(event) => {
        announceTap();
        if (saves) setKeptDown(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        // The finger lifts just before the press, and also when there is to be none.
        if (saves) setTimeout(() => saving.current || setKeptDown(false));
        onPressOut?.(event);
      }}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || keptDown) && [styles.pressed, pressedStyle],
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
