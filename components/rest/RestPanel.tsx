import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Disc } from '@/components/ui/Disc';
import { space } from '@/constants/theme';
import type { Rest } from '@/core/session/openSession';
import { clockText } from '@/utils/format';
import { useNow } from '@/utils/now';
import { useTextScale } from '@/utils/textScale';

import { RestControls } from './RestControls';
import { RestRing } from './RestRing';

/** "Rest is over" is no longer news after this long. */
const OVER_SHOWN_SEC = 600;
/** On a screen shorter than this, the rows need the height that the ring would take. */
const RING_NEEDS_HEIGHT = 800;

interface RestPanelProps {
  readonly rest: Rest;
  readonly upNext: string;
  /** With undefined the countdown ends. */
  readonly onAdjust: (bySec: number | undefined) => void;
}

/** The rest, or a hold's countdown. It shows the stored deadline minus now, so it is right after any pause. */
export function RestPanel({ rest, upNext, onAdjust }: RestPanelProps): ReactElement | null {
  const { endsAt, totalSec, holdSec } = rest;
  const leftSec = Math.min(totalSec, Math.ceil((endsAt - useNow(endsAt)) / 1000));
  const large = useTextScale() > 1.3;
  const ringed = useWindowDimensions().height >= RING_NEEDS_HEIGHT && !large;
  const isHold = holdSec !== undefined;
  if (leftSec < -OVER_SHOWN_SEC) return null;
  if (leftSec <= 0) {
    return (
      <View style={styles.panel}>
        <Disc icon="bell" tone="inverse" size={44} />
        <View style={styles.over}>
          <AppText as="button" tone="accent" role="alert">
            {isHold ? 'Hold is over' : 'Rest is over'}
          </AppText>
          {!large && (
            <AppText as="caption" tone="muted">
              {isHold ? 'Tick the set to log it.' : upNext}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  const gettingSet = isHold && leftSec > holdSec;
  const name = gettingSet ? 'Get set' : isHold ? 'Hold' : 'Rest';
  const time = gettingSet ? String(leftSec - holdSec) : clockText(leftSec);
  const digits = (
    <AppText
      as={large || leftSec >= 600 ? 'section' : 'title'}
      role="timer"
      aria-label={`${name}, ${time} left`}
      center
    >
      {large && gettingSet ? `${name} ${time}` : time}
    </AppText>
  );
  const words = (isHold || ringed) && !large && (
    <AppText as="caption" tone="muted" numberOfLines={2}>
      {gettingSet ? name : isHold ? 'Hold. Tick when you stop.' : upNext}
    </AppText>
  );
  return (
    <View style={!large && styles.panel}>
      {ringed ? <RestRing share={leftSec / totalSec}>{digits}</RestRing> : digits}
      {!ringed && words && <View style={styles.over}>{words}</View>}
      <View style={!large && styles.side}>
        {ringed && words}
        <RestControls isHold={isHold} large={large} onAdjust={onAdjust} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  over: { flex: 1 },
  side: { flex: 1, gap: space.sm },
});
