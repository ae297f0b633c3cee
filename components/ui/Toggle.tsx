import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

interface ToggleProps {
  readonly on: boolean;
}

/** The picture of a switch. The row that holds it is the control, so that the whole row can be tapped. */
export function Toggle({ on }: ToggleProps): ReactElement {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
});
