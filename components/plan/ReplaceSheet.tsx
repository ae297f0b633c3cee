import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import { prescribe } from '@/core/adapt/prescribe';
import type { Exercise } from '@/core/model/exercise';
import type { PlanSlot } from '@/core/model/plan';
import type { TrainingState } from '@/core/model/state';
import { alternativesFor } from '@/core/plan/alternatives';
import type { Replacement } from '@/core/plan/replace';
import { templateSlots } from '@/core/plan/templates';
import { prescriptionText } from '@/utils/liftText';

import { AlternativeList } from './AlternativeList';

export interface Replacing {
  readonly slot: PlanSlot;
  /** The slot's exercise, or its stand-in when that is retired. */
  readonly shownId: string;
}

interface ReplaceSheetProps extends Replacing {
  readonly state: TrainingState;
  readonly error: Error | null;
  readonly onReplace: (replacement: Replacement) => void;
  readonly onClose: () => void;
}

export function ReplaceSheet({
  state,
  slot,
  shownId,
  error,
  onReplace,
  onClose,
}: ReplaceSheetProps): ReactElement {
  const [isNarrowed, setNarrowed] = useState(false);
  const { place, exerciseId: fromId, templateIndex } = slot;
  const holders = state.plan.slots.filter(
    (other) => other.place === place && other.exerciseId === fromId,
  ).length;
  const scope = { place, fromId, seenIn: templateIndex, ...(isNarrowed && { templateIndex }) };
  const exclude = templateSlots(state.plan, place, templateIndex).map((other) => other.exerciseId);

  function targetText(exercise: Exercise): string {
    const lift = prescribe(state, { ...slot, exerciseId: exercise.id });
    return prescriptionText(lift, exercise, state.preferences.units);
  }

  return (
    <Sheet title={`Replace ${state.catalogue.get(shownId).name}`} onClose={onClose}>
      <SaveFailure error={error} />
      <AppText as="caption" tone="muted">
        The one you pick stays in your plan. If you change back, your weights are remembered.
      </AppText>
      {holders > 1 && (
        <ChoiceCard
          role="checkbox"
          label={`Only in ${state.plan.templates[templateIndex]?.name}`}
          helper={`Otherwise in all ${holders} sessions that have it`}
          checked={isNarrowed}
          onPress={() => setNarrowed(!isNarrowed)}
        />
      )}
      <AlternativeList
        alternatives={alternativesFor(state, { exerciseId: shownId, place, exclude })}
        helperFor={targetText}
        onPick={({ id }) => onReplace({ ...scope, toId: id })}
      />
    </Sheet>
  );
}
