import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radius, TOUCH } from '@/constants/theme';
import type { Exercise } from '@/core/model/exercise';

import { Drawing } from './Drawing';
import { useStill } from './pictures';

interface ExerciseStillProps {
  readonly exercise: Exercise;
  readonly size?: number;
}

/** A small tile for lists. The tile holds its place, and the picture follows once the screen has painted. */
export const ExerciseStill = memo(function ExerciseStill({
  exercise,
  size = TOUCH,
}: ExerciseStillProps): ReactElement {
  const picture = useStill(exercise);
  return (
    <View testID="exercise-still" style={[styles.tile, { width: size, height: size }]}>
      {picture && <Drawing picture={picture} />}
      {picture === null && <Icon name="activity" size={Math.round(size * 0.46)} tone="accent" />}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
});
