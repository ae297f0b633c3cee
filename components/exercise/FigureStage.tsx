import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { useReducedMotion } from '@/components/ui/reducedMotion';
import { RoundButton } from '@/components/ui/RoundButton';
import { colors, radius, space } from '@/constants/theme';
import type { Exercise } from '@/core/model/exercise';

/** The large figure at the top of an exercise's sheet, with a button to stop it at any point of the rep. */
export function FigureStage({ exercise }: { readonly exercise: Exercise }): ReactElement {
  const [paused, setPaused] = useState(false);
  const still = useReducedMotion();
  const name = `A figure doing ${exercise.name}`;
  return (
    <View style={styles.stage}>
      <View accessible role="img" aria-label={name} style={styles.figure}>
        <ExerciseFigure exercise={exercise} paused={paused} />
      </View>
      {!still && (
        <View style={styles.corner}>
          <RoundButton
            icon={paused ? 'play' : 'pause'}
            name={paused ? 'Play the figure' : 'Pause the figure'}
            onPress={() => setPaused(!paused)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: 232, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.inset },
  figure: { flex: 1 },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
