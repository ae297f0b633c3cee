import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { addRow, MAX_ROWS, setSkipped } from '@/core/session/logging';
import { useSessionActions } from '@/hooks/session';

import type { OverlayName } from './SessionOverlays';

interface LiftActionsProps {
  readonly liftId: string;
  readonly finished: boolean;
  readonly rows: number;
  readonly onOverlay: (name: OverlayName) => void;
}

export function LiftActions({ liftId, finished, rows, onOverlay }: LiftActionsProps): ReactElement {
  const { edit } = useSessionActions();
  const skip = (): void => void edit((open) => setSkipped(open, liftId, true));
  const add = (): void => void edit((open) => addRow(open, liftId));
  return (
    <>
      <ButtonRow>
        <Button
          small
          kind="quiet"
          icon="repeat"
          label="Swap"
          disabled={finished}
          onPress={() => onOverlay('swap')}
        />
        <Button
          small
          kind="quiet"
          icon="skip-forward"
          label="Skip exercise"
          disabled={finished}
          onPress={skip}
        />
      </ButtonRow>
      <ButtonRow>
        <Button kind="link" icon="plus" label="Add a set" disabled={rows >= MAX_ROWS} onPress={add} />
        <Button kind="link" icon="more-horizontal" label="More" onPress={() => onOverlay('more')} />
      </ButtonRow>
    </>
  );
}
