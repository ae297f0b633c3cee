import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeMarker } from '@/components/changes/ChangeMarker';
import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { StillButton } from '@/components/figure/StillButton';
import { KnownWeightForm } from '@/components/finding/KnownWeightForm';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { givingWeight } from '@/core/adapt/known';
import type { LiftName } from '@/core/adapt/recall';
import type { Edit } from '@/core/model/edits';
import type { TrainingState } from '@/core/model/state';
import type { PlannedSession } from '@/core/session/planned';
import { prescriptionText } from '@/utils/liftText';

interface PlannedLiftsProps {
  readonly training: TrainingState;
  readonly planned: PlannedSession;
  readonly edit: UseMutationResult<void, Error, (state: TrainingState, now: number) => readonly Edit[]>;
}

/** A lift's picture shows how it is done, and its row sets its weight and reps. */
export function PlannedLifts({ training, planned, edit }: PlannedLiftsProps): ReactElement {
  const { show, sheet } = useExerciseSheet();
  const [setting, setSetting] = useState<LiftName>();
  const close = (): void => setSetting(undefined);
  return (
    <Section title="Exercises">
      <RowGroup testID="planned-lifts">
        {planned.exercises.map((lift) => {
          const exercise = training.catalogue.get(lift.exerciseId);
          return (
            <View key={lift.exerciseId} style={styles.lift}>
              <StillButton exercise={exercise} onPress={show} />
              <View style={styles.row}>
                <Row
                  label={exercise.name}
                  helper={prescriptionText(
                    lift,
                    exercise,
                    training.preferences.units,
                    training.preferences.racks,
                  )}
                  onPress={() => setSetting(lift)}
                >
                  <View style={styles.marker}>
                    <ChangeMarker training={training} lift={lift} />
                  </View>
                </Row>
              </View>
            </View>
          );
        })}
      </RowGroup>
      {sheet}
      {setting && (
        <Sheet title={training.catalogue.get(setting.exerciseId).name} onClose={close}>
          <KnownWeightForm
            training={training}
            lift={setting}
            busy={edit.isPending}
            onSave={(known) =>
              edit.mutate((state, now) => givingWeight(state, setting, known, now), { onSuccess: close })
            }
          />
          <SaveFailure error={edit.error} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  lift: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  row: { flex: 1 },
  marker: { alignSelf: 'flex-start' },
});
