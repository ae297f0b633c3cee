import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { colors, radius, space } from '@/constants/theme';
import { aimOf } from '@/core/adapt/aim';
import type { Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';

interface CeilingMeterProps {
  readonly training: TrainingState;
  readonly outing: Outing;
}

/** What to aim for, and how near the lift is to the top of its range. */
export function CeilingMeter({ training, outing }: CeilingMeterProps): ReactElement | null {
  const aim = aimOf(training, outing);
  if (!aim) return null;
  if (aim.reached)
    return <Notice tone="notice" icon="trending-up" title="Top of the range" text={aim.text} />;
  return (
    <View style={styles.meter}>
      <View
        accessible
        role="img"
        aria-label={`${aim.atTop} of ${aim.needed} sets at the top`}
        style={styles.pips}
      >
        {Array.from({ length: aim.needed }, (_, index) => (
          <View key={index} style={[styles.pip, index < aim.atTop && styles.earned]} />
        ))}
      </View>
      <AppText as="caption" tone="muted" style={styles.words}>
        {aim.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  pips: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 52, gap: 3 },
  pip: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
  earned: { borderColor: colors.notice, backgroundColor: colors.notice },
  words: { flex: 1 },
});
