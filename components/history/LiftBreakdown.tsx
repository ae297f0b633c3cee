import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseStill } from '@/components/figure/ExerciseStill';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/constants/theme';
import type { Exercise } from '@/core/model/exercise';
import type { SetLog } from '@/core/model/session';
import type { Units } from '@/core/model/vocabulary';
import { setNames } from '@/core/stats/lifts';
import { workOf } from '@/core/stats/totals';
import { loadText } from '@/core/weights/text';
import { counted, volumeText } from '@/utils/format';
import { heldText, repsAndTime } from '@/utils/workText';

interface LiftBreakdownProps {
  readonly exercise: Exercise;
  readonly sets: readonly SetLog[];
  readonly units: Units;
  readonly everySet: boolean;
  readonly onShow: (exerciseId: string) => void;
}

function setText({ weightKg, reps, seconds, assistKg }: SetLog, exercise: Exercise, units: Units): string {
  const count = seconds === undefined ? counted(reps, 'rep') : heldText(seconds);
  if (assistKg !== undefined) return `${count} with ${loadText(assistKg, exercise, units)}`;
  return weightKg === 0 ? count : `${count} × ${loadText(weightKg, exercise, units)}`;
}

export function LiftBreakdown({ exercise, sets, units, everySet, onShow }: LiftBreakdownProps): ReactElement {
  const reps = sets.reduce((sum, set) => sum + set.reps, 0);
  const { volumeKg, heldSec } = workOf(sets);
  const names = setNames(sets);
  return (
    <RowGroup>
      <Row
        lead={<ExerciseStill exercise={exercise} />}
        label={exercise.name}
        helper={[counted(sets.length, 'set'), ...repsAndTime(reps, heldSec)].join(' · ')}
        value={volumeKg > 0 ? volumeText(volumeKg, units) : undefined}
        onPress={() => onShow(exercise.id)}
      />
      {everySet && (
        <View style={styles.sets}>
          {sets.map((set, index) => (
            <Wrap key={set.id} accessible style={styles.set}>
              <AppText as="caption" tone="muted">
                {names[index]}
              </AppText>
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
