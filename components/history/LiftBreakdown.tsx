import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/constants/theme';
import { loadText } from '@/core/weights/text';
import type { Exercise } from '@/core/model/exercise';
import { volumeKg, type SetLog } from '@/core/model/session';
import type { Units } from '@/core/model/vocabulary';
import { counted, volumeText } from '@/utils/format';

interface LiftBreakdownProps {
  readonly exercise: Exercise;
  readonly sets: readonly SetLog[];
  readonly units: Units;
  readonly everySet: boolean;
}

function setText({ weightKg, reps }: SetLog, exercise: Exercise, units: Units): string {
  return weightKg === 0
    ? counted(reps, 'rep')
    : `${counted(reps, 'rep')} × ${loadText(weightKg, exercise, units)}`;
}

export function LiftBreakdown({ exercise, sets, units, everySet }: LiftBreakdownProps): ReactElement {
  const reps = sets.reduce((sum, set) => sum + set.reps, 0);
  const volume = volumeKg(sets);
  return (
    <RowGroup>
      <Row
        label={exercise.name}
        helper={`${counted(sets.length, 'set')} · ${counted(reps, 'rep')}`}
        value={volume > 0 ? volumeText(volume, units) : undefined}
      />
      {everySet && (
        <View style={styles.sets}>
          {sets.map((set, index) => (
            <Wrap key={set.id} accessible style={styles.set}>
              <AppText as="caption" tone="muted">{`Set ${index + 1}`}</AppText>
              <AppText>{setText(set, exercise, units)}</AppText>
            </Wrap>
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  sets: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  set: { justifyContent: 'space-between', rowGap: 0 },
});
