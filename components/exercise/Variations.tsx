import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseStill } from '@/components/figure/ExerciseStill';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Tap } from '@/components/ui/Tap';
import { space } from '@/constants/theme';
import type { Catalogue, Exercise } from '@/core/model/exercise';
import { useCramped } from '@/utils/cramped';

interface VariationsProps {
  readonly catalogue: Catalogue;
  readonly exercise: Exercise;
  readonly onPick: (exerciseId: string) => void;
}

/** The exercise's neighbours in its chain. */
export function Variations({ catalogue, exercise, onPick }: VariationsProps): ReactElement | null {
  const cramped = useCramped();
  const neighbours = Object.entries({ Easier: exercise.easierId, Harder: exercise.harderId }).flatMap(
    ([label, id]) => (id ? [{ label, other: catalogue.get(id) }] : []),
  );
  if (neighbours.length === 0) return null;
  return (
    <Section title="Variations">
      <RowGroup>
        {neighbours.map(({ label, other }) => (
          <Tap
            key={label}
            aria-label={`${label}: ${other.name}`}
            onPress={() => onPick(other.id)}
            style={styles.row}
          >
            {!cramped && <ExerciseStill exercise={other} />}
            <View style={styles.words}>
              <AppText as="caption" tone="muted">
                {label}
              </AppText>
              <AppText as="row">{other.name}</AppText>
            </View>
            <Icon name="chevron-right" size={18} tone="muted" />
          </Tap>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
