import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAUSE_LOOK } from '@/components/changes/ChangeMarker';
import { OfferButtons } from '@/components/changes/OfferButtons';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { describeChange } from '@/core/adapt/describe';
import type { Change, Route } from '@/core/model/change';
import type { TrainingState } from '@/core/model/state';
import { changeLine, placeSuffix } from '@/utils/liftText';

interface NextTimeProps {
  readonly training: TrainingState;
  readonly changes: readonly Change[];
  /** Left out once the changes can no longer be taken back. */
  readonly onTake?: (change: Change, route: Route) => void;
}

export function NextTime({ training, changes, onTake }: NextTimeProps): ReactElement {
  return (
    <Section title="Next time">
      <RowGroup>
        {changes.length === 0 && (
          <Row
            icon="repeat"
            label="The same lifts and weights"
            helper="A lift steps up once every set reaches the top of its range."
          />
        )}
        {changes.map((change) => {
          const text = describeChange(change, training.catalogue, training.preferences.units);
          const { icon, tone } = CAUSE_LOOK[change.cause];
          return (
            <Row
              key={change.sessionExerciseId}
              icon={icon}
              tone={tone}
              label={changeLine(change, text) + placeSuffix(change.place, changes)}
              helper={text.reason}
            >
              {!change.addWeight && text.notice !== undefined && (
                <AppText as="caption">{text.notice}</AppText>
              )}
              {onTake && change.offers.length > 0 && (
                <View style={styles.offers}>
                  <OfferButtons
                    training={training}
                    change={change}
                    onTake={(route) => onTake(change, route)}
                  />
                </View>
              )}
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  offers: { gap: space.sm, marginTop: space.sm },
});
