import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeMarker } from '@/components/changes/ChangeMarker';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { steady } from '@/components/ui/steady';
import { PLACE_LABELS } from '@/constants/planWording';
import { space } from '@/constants/theme';
import type { Change } from '@/core/model/change';
import type { Exercise } from '@/core/model/exercise';
import type { SessionExercise } from '@/core/model/session';
import { needsWeight, type Units } from '@/core/model/vocabulary';
import type { LiftMemory } from '@/services/session/liftMemory';
import { useCramped } from '@/utils/cramped';
import { prescriptionText, setsText } from '@/utils/liftText';

interface LiftHeadingProps {
  readonly position: string;
  readonly exercise: Exercise;
  readonly lift: SessionExercise;
  readonly units: Units;
  readonly memory: LiftMemory | undefined;
  /** How the last rating changed this lift. */
  readonly untried: Change | undefined;
}

function historyLine({ exercise, lift, units, memory }: LiftHeadingProps): string {
  // The line keeps its height while it loads, so that the rows never move under a thumb.
  if (!memory) return '\u00A0';
  const { lastTime } = memory;
  if (!lastTime)
    return lift.isGuess && needsWeight(exercise.load)
      ? 'First time: the weight is a starting guess'
      : 'First time';
  const where = lastTime.place === lift.place ? '' : ` (${PLACE_LABELS[lastTime.place]})`;
  return `Last time${where}: ${setsText(lastTime.sets, exercise.load, units)}`;
}

export const LiftHeading = steady(function LiftHeading(props: LiftHeadingProps): ReactElement {
  const { position, exercise, lift, units, untried } = props;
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
        <Chip icon="target" tone="plain" label={prescriptionText(lift, exercise.load, units)} />
        {untried && <ChangeMarker change={untried} />}
      </Wrap>
      <AppText as="caption" tone="accent">
        {historyLine(props)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { gap: space.sm },
});
