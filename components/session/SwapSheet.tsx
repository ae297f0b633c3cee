import { useState, type ReactElement } from 'react';

import { AlternativeList } from '@/components/plan/AlternativeList';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Sheet } from '@/components/ui/Sheet';
import type { Exercise } from '@/core/model/exercise';
import { templatesChanged } from '@/core/plan/replace';
import { isPlanned, keeping } from '@/core/session/keep';
import { swapIds, swapPreview } from '@/core/session/swap';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useTraining } from '@/hooks/training';
import { prescriptionText } from '@/utils/liftText';

import type { OverlayProps } from './SessionOverlays';

export function SwapSheet({ open, slot, onChange }: OverlayProps): ReactElement {
  const training = useTraining();
  const { catalogue, preferences } = training;
  const { swap } = useSessionFlow();
  const [keepInPlan, setKeepInPlan] = useState(false);
  const close = (): void => onChange(undefined);
  const ids = swapIds(training, open, slot);
  const canKeep = (id: string): boolean => keeping(training, open, slot, id) !== undefined;

  function helperFor(exercise: Exercise): string {
    const target = prescriptionText(
      swapPreview(training, open, slot, exercise.id),
      exercise,
      preferences.units,
      preferences.racks,
    );
    if (!keepInPlan) return target;
    const change = keeping(training, open, slot, exercise.id);
    const names = change ? templatesChanged(training.plan, change).map(({ name }) => name) : [];
    return `${target}\n${names.length > 0 ? `Changes ${names.join(', ')}` : 'Already in the plan'}`;
  }

  return (
    <Sheet title={`Instead of ${catalogue.get(slot.exercise.exerciseId).name}`} onClose={close}>
      {ids.some(canKeep) && (
        <ChoiceCard
          role="checkbox"
          label="Keep in plan"
          helper="Otherwise the swap is for this session only."
          checked={keepInPlan}
          onPress={() => setKeepInPlan(!keepInPlan)}
        />
      )}
      <AlternativeList
        alternatives={ids
          .filter((id) => !keepInPlan || isPlanned(training, open, slot, id) || canKeep(id))
          .map(catalogue.get)}
        helperFor={helperFor}
        onPick={({ id }) =>
          void swap({ sessionExerciseId: slot.exercise.id, exerciseId: id, keepInPlan }).then(close)
        }
      />
    </Sheet>
  );
}
