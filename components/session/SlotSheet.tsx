import type { ReactElement } from 'react';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { ExerciseRow } from '@/components/library/ExerciseRow';
import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { goToSlot } from '@/core/session/logging';
import { canChangePlace, placeNow } from '@/core/session/place';
import { slotsOf } from '@/core/session/slots';
import { useSessionActions } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useTraining } from '@/hooks/training';
import { prescriptionText } from '@/utils/liftText';

import type { OverlayProps } from './SessionOverlays';

/** What is left of the session. Any exercise can be done next, as when a machine is taken. */
export function SlotSheet({ open, slot, onChange }: OverlayProps): ReactElement {
  const training = useTraining();
  const { edit } = useSessionActions();
  const { move } = useSessionFlow();
  const { show, sheet } = useExerciseSheet();
  const close = (): void => onChange(undefined);
  return (
    <Sheet title="Exercises" onClose={close}>
      {canChangePlace(training, open) && (
        <PlaceSwitch
          location="both"
          place={placeNow(open) === 'home' ? 'home' : 'gym'}
          onChange={(place) => void move(place)}
        />
      )}
      <RowGroup>
        {slotsOf(open).map(({ exercise: lift, left, skipped }) => {
          const exercise = training.catalogue.get(lift.exerciseId);
          const status = skipped ? 'Skipped' : left === 0 ? 'Done' : `${left} left`;
          const here = lift.order === slot.exercise.order;
          return (
            <ExerciseRow
              key={lift.id}
              exercise={exercise}
              helper={prescriptionText(
                lift,
                exercise,
                training.preferences.units,
                training.preferences.racks,
              )}
              onShow={show}
              onPress={() => void edit((held) => goToSlot(held, lift.order)).then(close)}
              badge={<Chip label={status} tone={here ? 'inverse' : status === 'Done' ? 'accent' : 'muted'} />}
            />
          );
        })}
      </RowGroup>
      <Button small kind="quiet" icon="plus" label="Add an exercise" onPress={() => onChange('add')} />
      <Button small kind="quiet" icon="square" label="Stop session" onPress={() => onChange('stop')} />
      {sheet}
    </Sheet>
  );
}
