import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Track } from '@/components/ui/Track';
import { space } from '@/constants/theme';
import type { Units } from '@/core/model/vocabulary';
import { dayEnd } from '@/core/stats/week';
import type { Overview } from '@/services/history/overview';
import { dateText } from '@/utils/dateText';
import { milestoneName, milestoneText, soFarText } from '@/utils/milestoneText';

interface MilestoneListProps {
  readonly overview: Overview;
  readonly units: Units;
  readonly today: number;
}

export function MilestoneList({
  overview: { milestones, allTime },
  units,
  today,
}: MilestoneListProps): ReactElement {
  if (!milestones) return <Notice icon="flag" text="Milestones show once your older sessions are here." />;
  const lifetimeKg = allTime.volumeKg;
  const next = milestones.find(({ reachedAt }) => reachedAt === null);
  return (
    <RowGroup>
      {milestones.map(({ thresholdKg, reachedAt }) => {
        if (reachedAt !== null) {
          const label = milestoneText(thresholdKg, units);
          return (
            <Row
              key={thresholdKg}
              icon="award"
              tone="notice"
              label={label}
              helper={reachedAt < dayEnd(today) ? `Reached ${dateText(reachedAt)}` : 'Reached'}
            />
          );
        }
        const label = milestoneName(thresholdKg, units);
        if (thresholdKg !== next?.thresholdKg)
          return <Row key={thresholdKg} icon="flag" tone="muted" label={label} />;
        return (
          <Row key={thresholdKg} icon="flag" label={label} helper={soFarText(lifetimeKg, thresholdKg, units)}>
            <View style={styles.track}>
              <Track name={`Towards ${label}`} value={Math.floor(lifetimeKg)} max={thresholdKg} />
            </View>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: space.xs },
});
