import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

interface LiftActionsProps {
  readonly finished: boolean;
  readonly canAdd: boolean;
  readonly canDrop: boolean;
  readonly onSwap: () => void;
  readonly onSkip: () => void;
  readonly onAddRow: () => void;
  readonly onDropRow: () => void;
}

export function LiftActions({
  finished,
  canAdd,
  canDrop,
  onSwap,
  onSkip,
  onAddRow,
  onDropRow,
}: LiftActionsProps): ReactElement {
  return (
    <>
      <ButtonRow>
        <Button small kind="quiet" icon="repeat" label="Swap" disabled={finished} onPress={onSwap} />
        <Button
          small
          kind="quiet"
          icon="skip-forward"
          label="Skip exercise"
          disabled={finished}
          onPress={onSkip}
        />
      </ButtonRow>
      <ButtonRow>
        <Button kind="link" icon="plus" label="Add a set" disabled={!canAdd} onPress={onAddRow} />
        <Button kind="link" icon="minus" label="Remove a set" disabled={!canDrop} onPress={onDropRow} />
      </ButtonRow>
    </>
  );
}
