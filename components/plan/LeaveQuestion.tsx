import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';

interface LeaveQuestionProps {
  readonly onLeave: () => void;
  readonly onStay: () => void;
}

export function LeaveQuestion({ onLeave, onStay }: LeaveQuestionProps): ReactElement {
  return (
    <Dialog
      icon="edit-3"
      tone="notice"
      title="Leave without saving?"
      text="Your changes here are not saved yet."
      onClose={onStay}
    >
      <ButtonRow>
        <Button small kind="quiet" label="Leave" onPress={onLeave} />
        <Button small label="Keep editing" onPress={onStay} />
      </ButtonRow>
    </Dialog>
  );
}
