import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useReducedMotion } from './reducedMotion';
import { Tap, type TapProps } from './Tap';

/** It goes down at once, and the browser runs the spring back. So no frame is due while its tap is being saved. */
export function SpringTap({ style, ...rest }: TapProps): ReactElement {
  const reduced = useReducedMotion();
  return <Tap {...rest} style={[style, styles.spring]} pressedStyle={!reduced && styles.pressed} />;
}

const styles = StyleSheet.create({
  spring: { transition: 'transform 180ms cubic-bezier(0.3, 1.6, 0.6, 1)' } as ViewStyle,
  pressed: { transform: 'scale(0.97)', transitionDuration: '0s' } as ViewStyle,
});
