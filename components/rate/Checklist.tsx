import type { ReactElement } from 'react';

import { OfferButtons } from '@/components/changes/OfferButtons';
import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Section } from '@/components/ui/Section';
import { describeChange } from '@/core/adapt/describe';
import { finishSession } from '@/core/adapt/finish';
import type { TickRow } from '@/core/adapt/suggest';
import type { Feedback } from '@/core/model/change';
import type { PerformedSession } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { performedText, placeSuffix, targetText } from '@/utils/liftText';

interface ChecklistProps {
  readonly training: TrainingState;
  readonly performed: PerformedSession;
  readonly rows: readonly TickRow[];
  readonly feedback: Feedback;
  readonly onChange: (feedback: Feedback) => void;
}

/** Each row previews its change with the very rules that Done applies. */
export function Checklist({ training, performed, rows, feedback, onChange }: ChecklistProps): ReactElement {
  const { catalogue, preferences } = training;
  const { changes } = finishSession(training, performed, feedback);

  function toggle(id: string): void {
    const { [id]: _dropped, ...routes } = feedback.routes;
    const ticked = feedback.ticked.includes(id)
      ? feedback.ticked.filter((other) => other !== id)
      : [...feedback.ticked, id];
    onChange({ ...feedback, ticked, routes });
  }

  return (
    <Section title={feedback.rating === 'easy' ? 'Make these harder' : 'Make these easier'}>
      {rows.map(({ id, reason }) => {
        const lift = performed.exercises.find((exercise) => exercise.id === id)!;
        const { name, load } = catalogue.get(lift.exerciseId);
        const change = changes.find(({ sessionExerciseId }) => sessionExerciseId === id);
        const text = change && describeChange(change, catalogue, preferences.units);
        const ticked = feedback.ticked.includes(id);
        return (
          <ChoiceCard
            key={id}
            role="checkbox"
            label={name + placeSuffix(lift.place, performed.exercises)}
            helper={performedText(lift, load, preferences.units, reason)}
            checked={ticked}
            onPress={() => toggle(id)}
          >
            <AppText as={text ? 'row' : 'caption'} tone={text ? 'plain' : 'muted'}>
              {text?.headline ?? 'Stays as it is'}
            </AppText>
            {change?.route === 'variation' && (
              <AppText as="caption" tone="muted">
                {`Starts at ${targetText(change.to, catalogue.get(change.to.exerciseId).load, preferences.units)}`}
              </AppText>
            )}
            {text && !ticked && (
              <AppText as="caption" tone="muted">
                {text.reason}
              </AppText>
            )}
            {change && (
              <OfferButtons
                training={training}
                change={change}
                onTake={(route) => onChange({ ...feedback, routes: { ...feedback.routes, [id]: route } })}
              />
            )}
          </ChoiceCard>
        );
      })}
    </Section>
  );
}
