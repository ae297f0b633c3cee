import { useState, type ReactElement } from 'react';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { ExerciseRow } from '@/components/library/ExerciseRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { TrainingState } from '@/core/model/state';
import { templateSlots } from '@/core/plan/templates';
import type { PlannedSession } from '@/core/session/planned';
import { prescriptionText } from '@/utils/liftText';

import { PlanSlotSheet } from './PlanSlotSheet';

interface SlotListProps {
  readonly state: TrainingState;
  readonly planned: PlannedSession;
}

/** One session's lifts. A row opens what can be done to its lift. */
export function SlotList({ state, planned }: SlotListProps): ReactElement {
  const { show, sheet } = useExerciseSheet();
  const [openedKey, setOpenedKey] = useState<string>();
  const slots = templateSlots(state.plan, planned.place, planned.templateIndex);
  const opened = slots.find(({ key }) => key === openedKey);
  return (
    <>
      <RowGroup testID="plan-slots">
        {planned.exercises.map((lift, order) => {
          const exercise = state.catalogue.get(lift.exerciseId);
          return (
            <ExerciseRow
              key={lift.exerciseId}
              exercise={exercise}
              helper={prescriptionText(lift, exercise, state.preferences.units, state.preferences.racks)}
              onPress={() => setOpenedKey(slots[order]?.key)}
              onShow={show}
            />
          );
        })}
      </RowGroup>
      {sheet}
      {opened && <PlanSlotSheet slot={opened} onClose={() => setOpenedKey(undefined)} />}
    </>
  );
}
