import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { SaveFailure } from '@/components/ui/SaveFailure';

interface DeleteDialogProps {
  readonly busy: boolean;
  readonly error: Error | null;
  readonly onDelete: () => void;
  readonly onClose: () => void;
}

export function DeleteDialog({ busy, error, onDelete, onClose }: DeleteDialogProps): ReactElement {
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title="Delete this session?"
      text="It goes from all your phones. Your totals, milestones and next weights are worked out again. You can undo it."
      onClose={onClose}
    >
      <SaveFailure error={error} />
      <ButtonRow>
        <Button kind="quiet" label="Keep it" onPress={onClose} />
        <Button kind="danger" label="Delete" busy={busy} onPress={onDelete} />
      </ButtonRow>
    </Dialog>
  );
}
