import type { ReactElement } from 'react';
import { StyleSheet, View, type NativeTouchEvent } from 'react-native';
import { create } from 'zustand';

/** The default in the double-click settings of desktop systems, which leaves room for a tired thumb. */
const DOUBLE_TAP_MS = 500;
const SIZE = 56;

const useSpot = create<{ left: number; top: number } | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Covers the spot just tapped for a moment, so that a double tap cannot hit whatever appears there next. */
export function shieldSpot(touch: NativeTouchEvent | undefined): void {
  // A press from a keyboard or a screen reader has no spot.
  if (!touch?.pageY) return;
  useSpot.setState({ left: touch.pageX - SIZE / 2, top: touch.pageY - SIZE / 2 }, true);
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState(null, true), DOUBLE_TAP_MS);
}

/** Drawn last in each window: once over the screens and the tab bar, and once in each sheet or dialog. */
export function TapShield(): ReactElement | null {
  const spot = useSpot();
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, spot]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SIZE, height: SIZE },
});
