import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { steady } from '@/components/ui/steady';
import { colors, radius, space } from '@/constants/theme';
import type { CeilingProgress } from '@/core/adapt/ceiling';

interface CeilingMeterProps extends CeilingProgress {
  readonly repMax: number;
}

/** How near the lift is to the top of its rep range. */
export const CeilingMeter = steady(function CeilingMeter({
  atTop,
  needed,
  reached,
  repMax,
}: CeilingMeterProps): ReactElement {
  if (reached) {
    return (
      <Notice
        tone="notice"
        icon="trending-up"
        title="Top of the range"
        text={`Every set reached ${repMax} reps. This lift steps up next time.`}
      />
    );
  }
  return (
    <View style={styles.meter}>
      <View style={styles.pips}>
        {Array.from({ length: needed }, (_, index) => (
          <View key={index} style={[styles.pip, index < atTop && styles.earned]} />
        ))}
      </View>
      <AppText as="caption" tone="muted">
        {`${repMax} reps on every set steps it up: ${atTop} of ${needed}`}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  pips: { flexDirection: 'row', gap: 3 },
  pip: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
  earned: { borderColor: colors.notice, backgroundColor: colors.notice },
});
