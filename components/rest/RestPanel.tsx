import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Disc } from '@/components/ui/Disc';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, space } from '@/constants/theme';
import type { Rest } from '@/core/session/openSession';
import { clockText } from '@/utils/format';
import { useNow } from '@/utils/now';
import { useTextScale } from '@/utils/textScale';

import { RestRing } from './RestRing';

const STEP_SEC = 15;
/** "Rest is over" is no longer news after this long. */
const OVER_SHOWN_SEC = 600;

interface RestPanelProps {
  readonly rest: Rest;
  readonly upNext: string;
  readonly onAdjust: (bySec: number) => void;
  readonly onSkip: () => void;
}

/** Shows the stored deadline minus now, so it is right after any pause. */
export function RestPanel({ rest, upNext, onAdjust, onSkip }: RestPanelProps): ReactElement | null {
  const leftSec = Math.ceil((rest.endsAt - useNow(rest.endsAt)) / 1000);
  // Large digits do not fit in the ring, and the rows need the height.
  const large = useTextScale() > 1.3;
  if (leftSec < -OVER_SHOWN_SEC) return null;
  if (leftSec <= 0) {
    return (
      <View style={styles.panel}>
        <Disc icon="bell" tone="inverse" size={44} />
        <View style={styles.over}>
          <AppText as="button" tone="accent" role="alert">
            Rest is over
          </AppText>
          {!large && (
            <AppText as="caption" tone="muted">
              {upNext}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  const digits = (
    <AppText
      as={large || leftSec >= 600 ? 'section' : 'title'}
      role="timer"
      aria-label={`Rest, ${clockText(leftSec)} left`}
      center
    >
      {clockText(leftSec)}
    </AppText>
  );
  const controls = [
    {
      label: `−${STEP_SEC} s`,
      name: `${STEP_SEC} seconds less`,
      onPress: () => onAdjust(-STEP_SEC),
      repeats: true,
    },
    { label: 'Skip', name: 'Skip rest', onPress: onSkip },
    {
      label: `+${STEP_SEC} s`,
      name: `${STEP_SEC} seconds more`,
      onPress: () => onAdjust(STEP_SEC),
      repeats: true,
    },
  ];
  return (
    <View style={styles.panel}>
      {!large && <RestRing share={Math.min(1, leftSec / rest.totalSec)}>{digits}</RestRing>}
      <View style={styles.side}>
        {large ? (
          digits
        ) : (
          <AppText as="caption" tone="muted" numberOfLines={2}>
            {upNext}
          </AppText>
        )}
        <View style={styles.controls}>
          {controls.map(({ label, name, ...press }) => (
            <Tap key={label} aria-label={name} {...press} style={styles.control}>
              <AppText as={large ? 'tag' : 'row'}>{label}</AppText>
            </Tap>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  over: { flex: 1 },
  side: { flex: 1, gap: space.sm },
  controls: { flexDirection: 'row', gap: space.sm },
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.row,
  },
});
