import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OtherOptions } from '@/components/changes/OtherOptions';
import { StillButton } from '@/components/figure/StillButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { space, TOUCH } from '@/constants/theme';
import { changeFrom } from '@/core/adapt/changes';
import { describeChange, REASONS } from '@/core/adapt/wording';
import type { Option, Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import type { TickRow } from '@/core/session/suggest';
import { useCramped } from '@/utils/cramped';
import { counted } from '@/utils/format';
import { placeSuffix, setsText } from '@/utils/liftText';

interface LiftTickProps {
  /** The training as Done would leave it. */
  readonly after: TrainingState;
  readonly outings: readonly Outing[];
  readonly row: TickRow;
  readonly checked: boolean;
  readonly onToggle: () => void;
  readonly onTake: (option: Option) => void;
  readonly onShow: (exerciseId: string) => void;
}

function doneText({ outing, skipped }: TickRow, { catalogue, preferences }: TrainingState): string {
  const done =
    outing.sets.length > 0 &&
    `You did ${setsText(outing.sets, catalogue.get(outing.exerciseId), preferences.units)}`;
  return [done, skipped > 0 && `${counted(skipped, 'set')} left out`].filter(Boolean).join(' · ');
}

/** One lift to tick: its name, what next time will ask, and in small print what was done. */
export function LiftTick({
  after,
  outings,
  row,
  checked,
  onToggle,
  onTake,
  onShow,
}: LiftTickProps): ReactElement {
  const cramped = useCramped();
  const { exerciseId, place } = row.outing;
  const change = changeFrom(after, row.outing);
  const text = change && describeChange(change, after);
  // A lift that changes without a tick says why, or the empty box would look broken.
  const note = text?.note ?? (!checked && change?.cause ? REASONS[change.cause] : undefined);
  const still = (
    <View style={styles.still}>
      <StillButton exercise={after.catalogue.get(change?.next.exerciseId ?? exerciseId)} onPress={onShow} />
    </View>
  );
  return (
    <ChoiceCard
      role="checkbox"
      label={after.catalogue.get(exerciseId).name + placeSuffix(place, outings)}
      checked={checked}
      onPress={onToggle}
      lead={!cramped && still}
      detail={
        <>
          <AppText as={change?.cause ? 'row' : 'caption'}>{text?.line ?? 'Stays as it is'}</AppText>
          {note !== undefined && <AppText as="caption">{note}</AppText>}
          <AppText as="caption" tone="muted">
            {doneText(row, after)}
          </AppText>
        </>
      }
    >
      {change && (
        <OtherOptions
          training={after}
          change={change}
          session={outings}
          onTake={onTake}
          style={[styles.options, !cramped && styles.underWords]}
        />
      )}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  still: { alignSelf: 'flex-start', paddingLeft: space.md, paddingTop: space.lg },
  options: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  underWords: { paddingLeft: TOUCH + 2 * space.md },
});
