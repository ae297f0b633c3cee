import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StillButton } from '@/components/figure/StillButton';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import type { Exercise } from '@/core/model/exercise';
import { useCramped } from '@/utils/cramped';

interface ExerciseRowProps {
  readonly exercise: Exercise;
  readonly helper: string;
  readonly onPress: () => void;
  /** Opens the exercise's sheet, from its picture. */
  readonly onShow: (exerciseId: string) => void;
  readonly badge?: ReactNode;
  readonly children?: ReactNode;
}

/** With large text the picture makes way for the name. */
export function ExerciseRow({
  exercise,
  helper,
  onPress,
  onShow,
  badge,
  children,
}: ExerciseRowProps): ReactElement {
  const row = (
    <Row label={exercise.name} helper={helper} badge={badge} onPress={onPress}>
      {children}
    </Row>
  );
  if (useCramped()) return row;
  return (
    <View style={styles.across}>
      <StillButton exercise={exercise} onPress={onShow} />
      <View style={styles.row}>{row}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  row: { flex: 1 },
});
