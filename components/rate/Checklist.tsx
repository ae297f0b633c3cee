import type { ReactElement } from 'react';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { Section } from '@/components/ui/Section';
import { finishSession } from '@/core/adapt/finish';
import type { Feedback, Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import { tickRows } from '@/core/session/suggest';

import { LiftTick } from './LiftTick';

interface ChecklistProps {
  readonly training: TrainingState;
  readonly outings: readonly Outing[];
  readonly feedback: Feedback;
  readonly onChange: (feedback: Feedback) => void;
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
        const { id } = row.outing;
        return (
          <LiftTick
            key={id}
            after={after.state}
            outings={outings}
            row={row}
            checked={feedback.ticked.includes(id)}
            onToggle={() => toggle(id)}
            onTake={(option) => onChange({ ...feedback, options: { ...feedback.options, [id]: option } })}
            onShow={show}
          />
        );
      })}
      {sheet}
    </Section>
  );
}
