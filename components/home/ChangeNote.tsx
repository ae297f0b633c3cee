import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAUSE_LOOK } from '@/components/changes/ChangeMarker';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radius, space } from '@/constants/theme';
import { describeChange } from '@/core/adapt/describe';
import { nextTemplateWith } from '@/core/adapt/upcoming';
import type { Change } from '@/core/model/change';
import { progressId } from '@/core/model/progress';
import { sessionName } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import type { PlannedSession } from '@/core/plan/today';
import { sameWeight } from '@/core/weights/units';
import { changeLine } from '@/utils/liftText';

interface ChangeNoteProps {
  readonly training: TrainingState;
  readonly planned: PlannedSession;
  readonly changes: readonly Change[];
}

/** Where a changed lift comes up, unless that is the session on the card. */
function whereText({ training, planned }: ChangeNoteProps, change: Change): string {
  const index = nextTemplateWith(training.plan, change);
  if (index === undefined) return ' (when you next swap it in)';
  if (change.place !== planned.place)
    return ` (${sessionName(index)} ${change.place === 'gym' ? 'at the gym' : 'at home'})`;
  return index === planned.templateIndex ? '' : ` (in ${sessionName(index)})`;
}

/** A session that was deleted since, or one on another phone, may have moved the lift again. */
function stillStands({ progress }: TrainingState, { place, to }: Change): boolean {
  return sameWeight(progress[progressId(place, to.exerciseId)]?.targetWeightKg ?? to.weightKg, to.weightKg);
}

/** Every change from the last session, under its reason. */
export function ChangeNote(props: ChangeNoteProps): ReactElement | null {
  const { catalogue, preferences } = props.training;
  const made = props.changes
    .filter((change) => change.route && stillStands(props.training, change))
    .map((change) => ({ change, text: describeChange(change, catalogue, preferences.units) }));
  if (made.length === 0) return null;
  return (
    <View style={styles.note}>
      <AppText as="label" tone="muted">
        Changed since last time
      </AppText>
      {[...new Set(made.map(({ change }) => change.cause))].map((cause) => {
        const group = made.filter(({ change }) => change.cause === cause);
        const { icon, tone } = CAUSE_LOOK[cause];
        return (
          <View key={cause} style={styles.group}>
            <View style={styles.reason}>
              <Icon name={icon} size={16} tone={tone} />
              <AppText as="tag" tone={tone}>
                {group[0]!.text.reason}
              </AppText>
            </View>
            {group.map(({ change, text }) => (
              <AppText key={change.sessionExerciseId} as="caption">
                {changeLine(change, text)}
                <AppText as="caption" tone="muted">
                  {whereText(props, change)}
                </AppText>
              </AppText>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.lg, gap: space.sm, borderRadius: radius.md, backgroundColor: colors.inset },
  group: { gap: 6 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
