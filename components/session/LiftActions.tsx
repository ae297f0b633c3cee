import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { canDropRow, MAX_ROWS } from '@/core/session/logging';
import type { Station } from '@/core/session/stations';

interface LiftActionsProps {
  readonly station: Station;
  readonly onSwap: () => void;
  readonly onSkip: () => void;
  readonly onAddRow: () => void;
  readonly onDropRow: () => void;
}

export function LiftActions({
  station,
  onSwap,
  onSkip,
  onAddRow,
  onDropRow,
}: LiftActionsProps): ReactElement {
  const finished = station.left === 0;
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
        <Button
          kind="link"
          icon="plus"
          label="Add a set"
          disabled={station.rows.length >= MAX_ROWS}
          onPress={onAddRow}
        />
        <Button
          kind="link"
          icon="minus"
          label="Remove a set"
          disabled={!canDropRow(station)}
          onPress={onDropRow}
        />
      </ButtonRow>
    </>
  );
}
