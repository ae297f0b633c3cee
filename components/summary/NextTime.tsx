import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAUSE_LOOK } from '@/components/changes/ChangeMarker';
import { OtherOptions } from '@/components/changes/OtherOptions';
import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { StillButton } from '@/components/figure/StillButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { changeFrom } from '@/core/adapt/changes';
import { ceilingText, describeChange, REASONS } from '@/core/adapt/wording';
import type { Option, Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import { useCramped } from '@/utils/cramped';
import { placeSuffix } from '@/utils/liftText';

interface NextTimeProps {
  readonly training: TrainingState;
  readonly outings: readonly Outing[];
  /** Left out once the changes can no longer be taken back. */
  readonly onTake?: (outing: Outing, option: Option) => void;
}

/** Each change once, as the next session would ask it now. */
export function NextTime({ training, outings, onTake }: NextTimeProps): ReactElement {
  const { show, sheet } = useExerciseSheet();
  const cramped = useCramped();
  const changes = outings
    .flatMap((outing) => changeFrom(training, outing) ?? [])
    .filter(({ cause, doubtedKg, stalled }) => cause || stalled || doubtedKg !== undefined);
  const isLighter = outings.some(({ lighter }) => lighter);
  return (
    <Section title="Next time">
      <RowGroup testID="next-time">
        {changes.map((change) => {
          const { outing, cause, addWeight, next } = change;
          const { name, line, note } = describeChange(change, training);
          return (
            <View key={outing.id} style={styles.change}>
              {!cramped && <StillButton exercise={training.catalogue.get(next.exerciseId)} onPress={show} />}
              <View style={styles.words}>
                <AppText as="row">{name + placeSuffix(outing.place, outings)}</AppText>
                <AppText>{line}</AppText>
                {cause && (
                  <AppText as="caption" tone={addWeight ? 'notice' : CAUSE_LOOK[cause].tone}>
                    {addWeight ? ceilingText(change, training) : REASONS[cause]}
                  </AppText>
                )}
                {note !== undefined && (
                  <AppText as="caption" tone="muted">
                    {note}
                  </AppText>
                )}
                {onTake && (
                  <OtherOptions
                    training={training}
                    change={change}
                    session={outings}
                    onTake={(option) => onTake(outing, option)}
                    style={styles.options}
                  />
                )}
              </View>
            </View>
          );
        })}
        {isLighter && (
          <Row icon="moon" label="Your usual weights return" helper="Lighter was for this session alone." />
        )}
        {changes.length === 0 && !isLighter && (
          <Row
            icon="repeat"
            label="The same lifts and weights"
            helper="Aim for a rep more. A lift steps up once every set reaches the top of its range."
          />
        )}
      </RowGroup>
      {sheet}
    </Section>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  options: { marginTop: space.xs },
});
