import { useState, type ReactElement } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from './reducedMotion';
import { Tap, type TapProps } from './Tap';

/** A `Tap` that gives a little under the thumb. */
export function SpringTap(props: TapProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const reduced = useReducedMotion();

  function springTo(toValue: number): void {
    if (!reduced) Animated.spring(scale, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Tap {...props} onPressIn={() => springTo(0.97)} onPressOut={() => springTo(1)} />
    </Animated.View>
  );
}
