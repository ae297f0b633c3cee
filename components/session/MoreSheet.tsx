import type { ReactElement } from 'react';

import { AvoidButtons } from '@/components/library/AvoidButtons';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { addRow, canAddRow, canDropRow, dropRow } from '@/core/session/logging';
import { useSessionActions } from '@/hooks/session';
import { useTraining } from '@/hooks/training';

import { RestTimerRow } from './RestTimerRow';
import type { OverlayProps } from './SessionOverlays';

/** What is seldom wanted in a session. */
export function MoreSheet({ slot, onChange }: OverlayProps): ReactElement {
  const { catalogue } = useTraining();
  const { edit } = useSessionActions();
  const { id, exerciseId } = slot.exercise;
  const close = (): void => onChange(undefined);
  const rows = (change: typeof addRow, warmUp: boolean) => (): void =>
    void edit((open) => change(open, id, warmUp)).then(close);
  return (
    <Sheet title={catalogue.get(exerciseId).name} onClose={close}>
      <RowGroup>
        {canAddRow(slot, true) && (
          <Row
            icon="sunrise"
            label="Add a warm-up set"
            helper="Warm-ups never change your targets."
            onPress={rows(addRow, true)}
          />
        )}
        {canDropRow(slot, true) && (
          <Row icon="minus" label="Remove a warm-up set" onPress={rows(dropRow, true)} />
        )}
        {canDropRow(slot) && <Row icon="minus" label="Remove a set" onPress={rows(dropRow, false)} />}
      </RowGroup>
      <RowGroup>
        <Row icon="plus" label="Add an exercise" helper="For today only" onPress={() => onChange('add')} />
        <RestTimerRow />
      </RowGroup>
      <AvoidButtons exerciseId={exerciseId} onAvoided={() => onChange(slot.left > 0 ? 'swap' : undefined)} />
    </Sheet>
  );
}
