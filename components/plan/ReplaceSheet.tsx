import { useState, type ReactElement } from 'react';

import { LibrarySheet } from '@/components/library/LibrarySheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import { prescribe } from '@/core/adapt/prescribe';
import type { Exercise } from '@/core/model/exercise';
import type { PlanSlot } from '@/core/model/plan';
import { alternativesFor } from '@/core/plan/alternatives';
import { defaultRange } from '@/core/plan/dose';
import { replacing, templatesChanged } from '@/core/plan/replace';
import { slotsHolding, templateSlots } from '@/core/plan/templates';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { prescriptionText } from '@/utils/liftText';

import { AlternativeList } from './AlternativeList';
import { OnlyHere } from './OnlyHere';

interface ReplaceSheetProps {
  readonly slot: PlanSlot;
  readonly onSaved: () => void;
  readonly onClose: () => void;
}

export function ReplaceSheet({ slot, onSaved, onClose }: ReplaceSheetProps): ReactElement {
  const state = useTraining();
  const edit = useTrainingEdit();
  const [isNarrowed, setNarrowed] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const { place, exerciseId: fromId, templateIndex } = slot;
  const from = state.catalogue.get(fromId);
  const scope = { place, fromId, seenIn: templateIndex, ...(isNarrowed && { templateIndex }) };
  const holders = slotsHolding(state.plan, slot);
  const exclude = templateSlots(state.plan, place, templateIndex).map((other) => other.exerciseId);

  function targetText(exercise: Exercise): string {
    const range = exercise.countedIn === from.countedIn ? slot : defaultRange(state.profile, exercise);
    const lift = prescribe(state, { ...slot, exerciseId: exercise.id, range });
    const target = prescriptionText(lift, exercise, state.preferences.units, state.preferences.racks);
    // It stays out of a session that has it already, and going back reaches only the sessions that had it.
    const changed = templatesChanged(state.plan, { ...scope, toId: exercise.id }).map(({ name }) => name);
    return changed.length < holders.length && !isNarrowed
      ? `${target}\nOnly in ${changed.join(', ')}`
      : target;
  }

  function pick({ id: toId }: Exercise): void {
    edit.mutate((held) => replacing(held, { ...scope, toId }), { onSuccess: onSaved });
  }

  return (
    <Sheet title={`Replace ${from.name}`} onClose={onClose}>
      <SaveFailure error={edit.error} />
      <AppText as="caption" tone="muted">
        The one you pick stays in your plan. If you change back, your weights are remembered.
      </AppText>
      <OnlyHere plan={state.plan} slot={slot} checked={isNarrowed} onChange={setNarrowed} />
      <AlternativeList
        alternatives={alternativesFor(state, { exerciseId: fromId, place, exclude })}
        helperFor={targetText}
        onPick={pick}
      />
      <Button
        small
        kind="quiet"
        icon="search"
        label="Search the library"
        onPress={() => setSearching(true)}
      />
      {isSearching && (
        <LibrarySheet
          title={`Replace ${from.name}`}
          place={place}
          exclude={exclude}
          error={edit.error}
          onPick={pick}
          onClose={() => setSearching(false)}
        />
      )}
    </Sheet>
  );
}
