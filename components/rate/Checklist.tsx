import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OtherOptions } from '@/components/changes/OtherOptions';
import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { StillButton } from '@/components/figure/StillButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { changeFrom } from '@/core/adapt/changes';
import { finishSession } from '@/core/adapt/finish';
import { tickRows, type TickRow } from '@/core/session/suggest';
import { describeChange } from '@/core/adapt/wording';
import type { Feedback, Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import { counted } from '@/utils/format';
import { placeSuffix, setsText } from '@/utils/liftText';

interface ChecklistProps {
  readonly training: TrainingState;
  readonly outings: readonly Outing[];
  readonly feedback: Feedback;
  readonly onChange: (feedback: Feedback) => void;
}

function doneText({ outing, skipped }: TickRow, { catalogue, preferences }: TrainingState): string {
  const done =
    outing.sets.length > 0 && setsText(outing.sets, catalogue.get(outing.exerciseId), preferences.units);
  return [done, skipped > 0 && `${counted(skipped, 'set')} skipped`].filter(Boolean).join(' · ');
}

/** Each row previews its change with the very rules that Done applies. */
export function Checklist({ training, outings, feedback, onChange }: ChecklistProps): ReactElement {
  const { show, sheet } = useExerciseSheet();
  const after = finishSession(training, outings, feedback);

  function toggle(id: string): void {
    const { [id]: _dropped, ...options } = feedback.options;
    const others = feedback.ticked.filter((other) => other !== id);
    onChange({
      ...feedback,
      options,
      ticked: others.length < feedback.ticked.length ? others : [...others, id],
    });
  }

  return (
    <Section title={feedback.rating === 'easy' ? 'Make these harder' : 'Make these easier'}>
      {tickRows(outings, feedback.rating).map((row) => {
        const { id, exerciseId, place } = row.outing;
        const change = changeFrom(after.state, row.outing);
        const text = change && describeChange(change, after.state);
        return (
          <ChoiceCard
            key={id}
            role="checkbox"
            label={training.catalogue.get(exerciseId).name + placeSuffix(place, outings)}
            helper={doneText(row, training)}
            checked={feedback.ticked.includes(id)}
            onPress={() => toggle(id)}
          >
            <View style={styles.next}>
              <StillButton
                exercise={training.catalogue.get(change?.next.exerciseId ?? exerciseId)}
                onPress={show}
              />
              <View style={styles.words}>
                <AppText as={change?.cause ? 'row' : 'caption'} tone={change?.cause ? 'plain' : 'muted'}>
                  {text?.line ?? 'Stays as it is'}
                </AppText>
                {text?.note !== undefined && (
                  <AppText as="caption" tone="muted">
                    {text.note}
                  </AppText>
                )}
              </View>
            </View>
            {change && (
              <OtherOptions
                training={after.state}
                change={change}
                session={outings}
                onTake={(option) => onChange({ ...feedback, options: { ...feedback.options, [id]: option } })}
              />
            )}
          </ChoiceCard>
        );
      })}
      {sheet}
    </Section>
  );
}

const styles = StyleSheet.create({
  next: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
