import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { ExerciseStill } from '@/components/figure/ExerciseStill';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useReducedMotion } from '@/components/ui/reducedMotion';
import { Tap } from '@/components/ui/Tap';
import { colors, radius, space } from '@/constants/theme';
import { guideFor } from '@/core/catalogue/guideFor';
import type { Exercise } from '@/core/model/exercise';
import { useCramped } from '@/utils/cramped';

import { CueList } from './CueList';

/** The screen stays awake through a session, so the figure rests once it has shown the lift a few times. */
const LOOPS = 5;
/** Later cues take the full width, which keeps the first set in view on a small phone. */
const CUES_BESIDE = 2;

interface HowToProps {
  readonly exercise: Exercise;
  readonly unfolded: boolean;
  readonly onOpen: (exerciseId: string) => void;
}

/** The figure and cues until a lift's first set is done, and one line after that. A tap opens the exercise's sheet. */
export const HowTo = memo(function HowTo({ exercise, unfolded, onOpen }: HowToProps): ReactElement {
  const cramped = useCramped();
  const reduced = useReducedMotion();
  const cues = unfolded && !cramped ? guideFor(exercise).cues : [];
  const open = (): void => onOpen(exercise.id);
  if (cues.length === 0) {
    return (
      <Tap aria-label={`How to do ${exercise.name}`} onPress={open} style={[styles.card, styles.folded]}>
        <ExerciseStill exercise={exercise} size={40} />
        <AppText as="row" style={styles.words}>
          {exercise.own ? 'About this exercise' : 'How to do it'}
        </AppText>
        <Icon name="chevron-right" size={18} tone="muted" />
      </Tap>
    );
  }
  return (
    <Tap testID="how-to" accessibilityHint="Opens the exercise's sheet" onPress={open} style={styles.card}>
      <View style={styles.beside}>
        <View style={[styles.figure, reduced && styles.twoFigures]}>
          <View style={styles.inset}>
            <ExerciseFigure exercise={exercise} loops={LOOPS} />
          </View>
        </View>
        <View style={styles.words}>
          <CueList small cues={cues.slice(0, CUES_BESIDE)} />
        </View>
      </View>
      {cues.length > CUES_BESIDE && (
        <CueList small cues={cues.slice(CUES_BESIDE)} firstNumber={CUES_BESIDE + 1} />
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.md },
  card: { gap: space.xs, padding: space.sm, borderRadius: radius.md, backgroundColor: colors.card },
  folded: {
    flexDirection: 'row',
    gap: space.md,
    alignItems: 'center',
    padding: space.xs,
    paddingRight: space.md,
  },
  figure: { width: 104, minHeight: 116, borderRadius: radius.sm, backgroundColor: colors.inset },
  twoFigures: { width: 128 },
  inset: { position: 'absolute', inset: space.xs },
  words: { flex: 1, justifyContent: 'center' },
});
