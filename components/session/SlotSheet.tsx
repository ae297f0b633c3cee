import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { TrainingState } from '@/core/model/state';
import type { Slot } from '@/core/session/slots';
import { prescriptionText } from '@/utils/liftText';

interface SlotSheetProps {
  readonly training: TrainingState;
  readonly slots: readonly Slot[];
  readonly order: number;
  /** The Gym/Home switch, for someone who has one. */
  readonly children: ReactNode;
  readonly onPick: (order: number) => void;
  readonly onStop: () => void;
  readonly onClose: () => void;
}

/** What is left of the session. Any exercise can be done next, as when a machine is taken. */
export function SlotSheet({
  training,
  slots,
  order,
  children,
  onPick,
  onStop,
  onClose,
}: SlotSheetProps): ReactElement {
  return (
    <Sheet title="Exercises" onClose={onClose}>
      {children}
      <RowGroup>
        {slots.map(({ exercise: lift, left }) => {
          const exercise = training.catalogue.get(lift.exerciseId);
          const { name } = exercise;
          const here = lift.order === order;
          return (
            <Row
              key={lift.id}
              icon={lift.skipped ? 'skip-forward' : left === 0 ? 'check' : here ? 'play' : 'circle'}
              tone={here ? 'inverse' : left === 0 && !lift.skipped ? 'accent' : 'muted'}
              label={name}
              helper={prescriptionText(lift, exercise, training.preferences.units)}
              value={lift.skipped ? 'Skipped' : left === 0 ? 'Done' : `${left} left`}
              onPress={() => onPick(lift.order)}
            />
          );
        })}
      </RowGroup>
      <Button small kind="quiet" icon="square" label="Stop session" onPress={onStop} />
    </Sheet>
  );
}
