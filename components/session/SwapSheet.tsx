import { useState, type ReactElement } from 'react';

import { AlternativeList } from '@/components/plan/AlternativeList';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Sheet } from '@/components/ui/Sheet';
import type { TrainingState } from '@/core/model/state';
import { swapOptions, type SwapChoice } from '@/core/session/swap';
import type { OpenSession } from '@/core/session/openSession';
import type { Slot } from '@/core/session/slots';
import { prescriptionText } from '@/utils/liftText';

interface SwapSheetProps {
  readonly training: TrainingState;
  readonly open: OpenSession;
  readonly slot: Slot;
  readonly onSwap: (choice: SwapChoice) => void;
  readonly onClose: () => void;
}

export function SwapSheet({ training, open, slot, onSwap, onClose }: SwapSheetProps): ReactElement {
  const { catalogue, preferences } = training;
  const [options] = useState(() => swapOptions(training, open, slot));
  const [keepInPlan, setKeepInPlan] = useState(false);
  const listed = new Map(
    options
      .filter(({ keepable }) => keepable || !keepInPlan)
      .map(({ prescription }) => [prescription.exerciseId, prescription]),
  );
  return (
    <Sheet title={`Instead of ${catalogue.get(slot.exercise.exerciseId).name}`} onClose={onClose}>
      {options.some(({ keepable }) => keepable) && (
        <ChoiceCard
          role="checkbox"
          label="Keep in plan"
          helper="Otherwise the swap is for this session only."
          checked={keepInPlan}
          onPress={() => setKeepInPlan(!keepInPlan)}
        />
      )}
      <AlternativeList
        alternatives={[...listed.keys()].map(catalogue.get)}
        helperFor={(exercise) => prescriptionText(listed.get(exercise.id)!, exercise, preferences.units)}
        onPick={({ id }) => onSwap({ sessionExerciseId: slot.exercise.id, exerciseId: id, keepInPlan })}
      />
    </Sheet>
  );
}
