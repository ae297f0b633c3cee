import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useReducedMotion } from './reducedMotion';
import { Tap, type TapProps } from './Tap';

/** The browser runs the spring, which keeps it off the thread that saves a set. */
export function SpringTap({ style, ...rest }: TapProps): ReactElement {
  const reduced = useReducedMotion();
  return <Tap {...rest} style={[style, styles.spring]} pressedStyle={!reduced && styles.pressed} />;
}

const styles = StyleSheet.create({
  spring: { transition: 'transform 180ms cubic-bezier(0.3, 1.6, 0.6, 1)' } as ViewStyle,
  pressed: { transform: 'scale(0.97)' },
});
