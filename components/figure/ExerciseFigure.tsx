import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useReducedMotion } from '@/components/ui/reducedMotion';
import { space } from '@/constants/theme';
import type { Exercise } from '@/core/model/exercise';

import { Drawing } from './Drawing';
import { useFilm } from './pictures';
import { Playing } from './Playing';

interface ExerciseFigureProps {
  readonly exercise: Exercise;
  readonly loops?: number;
  readonly paused?: boolean;
}

/** The moving figure, or under reduced motion its start and end side by side. It fills its parent. */
export const ExerciseFigure = memo(function ExerciseFigure({
  exercise,
  loops = Infinity,
  paused = false,
}: ExerciseFigureProps): ReactElement | null {
  const film = useFilm(exercise);
  const reduced = useReducedMotion();
  if (film === undefined) return null;
  if (film === null) {
    return (
      <View style={[styles.half, styles.centred]}>
        <Icon name="activity" size={32} tone="accent" />
      </View>
    );
  }
  if (!reduced) return <Playing key={exercise.id} film={film} loops={loops} paused={paused} />;
  return (
    <View testID="start-and-end" style={styles.pair}>
      <View style={styles.half}>
        <Drawing picture={film.start} />
      </View>
      <View style={styles.centred}>
        <Icon name="chevron-right" size={14} tone="muted" />
      </View>
      <View style={styles.half}>
        <Drawing picture={film.end} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pair: { flex: 1, flexDirection: 'row', gap: space.xs / 2 },
  half: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
