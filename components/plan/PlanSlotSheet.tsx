import { useState, type ReactElement } from 'react';

import { AvoidButtons } from '@/components/library/AvoidButtons';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import type { PlanSlot } from '@/core/model/plan';
import type { TrainingState } from '@/core/model/state';
import { takingOut } from '@/core/plan/arrange';
import { templateSlots } from '@/core/plan/templates';
import { hurts, isAvoided } from '@/core/plan/usable';
import { rangeText } from '@/core/weights/text';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { clockText } from '@/utils/format';

import { DoseSheet } from './DoseSheet';
import { ReplaceSheet } from './ReplaceSheet';

function standInText(state: TrainingState, exerciseId: string): string {
  const exercise = state.catalogue.get(exerciseId);
  if (!isAvoided(state, exercise))
    return `In place of ${exercise.name}, since your lightest dumbbell is heavy for that.`;
  return `In place of ${exercise.name}, which ${hurts(state, exercise) ? 'loads a sore area' : 'you left out'}.`;
}

interface PlanSlotSheetProps {
  readonly slot: PlanSlot;
  readonly onClose: () => void;
}

/** All that can be done to one lift of the plan. */
export function PlanSlotSheet({ slot, onClose }: PlanSlotSheetProps): ReactElement {
  const state = useTraining();
  const edit = useTrainingEdit();
  const [step, setStep] = useState<'dose' | 'replace'>();
  const { plan, catalogue, preferences } = state;
  const exercise = catalogue.get(slot.exerciseId);
  const restSec = slot.own.restSec ?? preferences.defaultRestSec ?? slot.restSec;
  const inner = { slot, onSaved: onClose, onClose: () => setStep(undefined) };

  if (step) return step === 'dose' ? <DoseSheet {...inner} /> : <ReplaceSheet {...inner} />;
  return (
    <Sheet title={exercise.name} onClose={onClose}>
      {slot.standsInForId && (
        <AppText as="caption" tone="muted">
          {standInText(state, slot.standsInForId)}
        </AppText>
      )}
      <RowGroup>
        <Row
          icon="sliders"
          label="Sets, range and rest"
          helper={`${slot.sets} × ${rangeText(slot, exercise)} · rest ${clockText(restSec)}`}
          onPress={() => setStep('dose')}
        />
        <Row
          icon="repeat"
          label="Replace"
          helper="With a similar exercise, or any other"
          onPress={() => setStep('replace')}
        />
        {templateSlots(plan, slot.place, slot.templateIndex).length > 1 && (
          <Row
            icon="trash-2"
            tone="danger"
            label="Remove"
            helper={`From ${plan.templates[slot.templateIndex]?.name} only`}
            onPress={() => edit.mutate((held) => takingOut(held, slot), { onSuccess: onClose })}
          />
        )}
      </RowGroup>
      <SaveFailure error={edit.error} />
      <AvoidButtons exerciseId={slot.exerciseId} onAvoided={onClose} />
    </Sheet>
  );
}
