import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAUSE_LOOK } from '@/components/changes/ChangeMarker';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radius, space } from '@/constants/theme';
import { latestChanges, type Change } from '@/core/adapt/changes';
import { changeSentence, describeChange, REASONS } from '@/core/adapt/wording';
import type { TrainingState } from '@/core/model/state';
import { nextSlotOf } from '@/core/plan/templates';
import { isAvoided } from '@/core/plan/usable';
import type { PlannedSession } from '@/core/session/planned';

interface ChangeNoteProps {
  readonly training: TrainingState;
  readonly planned: PlannedSession;
}

/** Where a changed lift comes up, unless that is the session on the card. */
function whereText(
  { training: { plan }, planned }: ChangeNoteProps,
  { outing: { place }, next }: Change,
): string {
  const slot = nextSlotOf(plan, { place, exerciseId: next.exerciseId });
  if (!slot) return ' (when you next do it)';
  const name = plan.templates[slot.templateIndex]?.name;
  if (place !== planned.place) return ` (${name} ${place === 'gym' ? 'at the gym' : 'at home'})`;
  if (slot.templateIndex !== planned.templateIndex) return ` (in ${name})`;
  return planned.lighter ? ' (lighter today)' : '';
}

/** Every change from the last session, under its reason, unless the user now avoids that exercise. */
export function ChangeNote(props: ChangeNoteProps): ReactElement | null {
  const { training } = props;
  const changes = latestChanges(training).filter(
    ({ next }) => !isAvoided(training, training.catalogue.get(next.exerciseId)),
  );
  if (changes.length === 0) return null;
  return (
    <View style={styles.note}>
      <AppText as="label" tone="muted">
        Changed since last time
      </AppText>
      {[...new Set(changes.flatMap(({ cause }) => cause ?? []))].map((cause) => (
        <View key={cause} style={styles.group}>
          <View style={styles.reason}>
            <Icon name={CAUSE_LOOK[cause].icon} size={16} tone={CAUSE_LOOK[cause].tone} />
            <AppText as="tag" tone={CAUSE_LOOK[cause].tone} style={styles.words}>
              {REASONS[cause]}
            </AppText>
          </View>
          {changes
            .filter((change) => change.cause === cause)
            .map((change) => (
              <AppText key={change.outing.id} as="caption">
                {changeSentence(describeChange(change, training))}
                <AppText as="caption" tone="muted">
                  {whereText(props, change)}
                </AppText>
              </AppText>
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.lg, gap: space.sm, borderRadius: radius.md, backgroundColor: colors.inset },
  group: { gap: 6 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
});
