import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeMarker } from '@/components/changes/ChangeMarker';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { PLACE_LABELS } from '@/constants/planWording';
import { space } from '@/constants/theme';
import { lastOuting } from '@/core/adapt/recall';
import type { TrainingState } from '@/core/model/state';
import type { Exercise } from '@/core/model/exercise';
import type { SessionExercise } from '@/core/model/session';
import { needsWeight } from '@/core/model/vocabulary';
import { useCramped } from '@/utils/cramped';
import { prescriptionText, setsText } from '@/utils/liftText';

interface LiftHeadingProps {
  readonly position: string;
  readonly exercise: Exercise;
  readonly lift: SessionExercise;
  readonly training: TrainingState;
}

function historyLine({ exercise, lift, training }: LiftHeadingProps): string {
  const lastTime = lastOuting(training, lift);
  if (!lastTime)
    return lift.isGuess && needsWeight(exercise.load)
      ? 'First time: the weight is a starting guess'
      : 'First time';
  const where = lastTime.place === lift.place ? '' : ` (${PLACE_LABELS[lastTime.place]})`;
  return `Last time${where}: ${setsText(lastTime.sets, exercise, training.preferences.units)}`;
}

export function LiftHeading(props: LiftHeadingProps): ReactElement {
  const { position, exercise, lift, training } = props;
  const cramped = useCramped();
  return (
    <View style={styles.heading}>
      <View>
        <AppText as="label" tone="muted">
          {position}
        </AppText>
        <AppText as={cramped ? 'section' : 'title'} heading={1}>
          {exercise.name}
        </AppText>
      </View>
      <Wrap>
        <Chip
          icon="target"
          tone="plain"
          label={prescriptionText(lift, exercise, training.preferences.units, training.preferences.racks)}
        />
        <ChangeMarker training={training} lift={lift} />
      </Wrap>
      <AppText as="caption" tone="accent">
        {historyLine(props)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
});
