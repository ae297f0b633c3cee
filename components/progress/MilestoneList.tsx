import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Track } from '@/components/ui/Track';
import { space } from '@/constants/theme';
import type { Units } from '@/core/model/vocabulary';
import type { MilestoneStanding } from '@/db/historyMilestones';
import { dateText } from '@/utils/dateText';
import { volumeText } from '@/utils/format';
import { milestoneText } from '@/utils/milestoneText';

interface MilestoneListProps {
  readonly milestones: readonly MilestoneStanding[];
  readonly lifetimeKg: number;
  readonly units: Units;
}

export function MilestoneList({ milestones, lifetimeKg, units }: MilestoneListProps): ReactElement {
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
              helper={`Reached ${dateText(reachedAt)}`}
            />
          );
        }
        const label = volumeText(thresholdKg, units);
        if (thresholdKg !== next?.thresholdKg)
          return <Row key={thresholdKg} icon="flag" tone="muted" label={label} />;
        return (
          <Row key={thresholdKg} icon="flag" label={label} helper={`${volumeText(lifetimeKg, units)} so far`}>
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
