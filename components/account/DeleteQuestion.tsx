import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useAccountDeletion } from '@/hooks/account';

import { CallProblem } from './CallProblem';

export function DeleteQuestion({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { deletion, stillThere } = useAccountDeletion();
  const unconfirmed = deletion.data === 'unconfirmed' && !stillThere;
  // A deletion that is under way cannot be called back.
  const close = deletion.isPending ? () => undefined : onClose;
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title="Delete your account?"
      text="Your plan and every session are removed from the server and from your phones. This cannot be undone."
      onClose={close}
    >
      <CallProblem error={deletion.error} />
      {unconfirmed && (
        <Notice
          tone="danger"
          title="Could not confirm the deletion"
          text="The server did not answer. The app will find out as soon as it can reach it."
        />
      )}
      {stillThere && (
        <Notice
          tone="danger"
          title="Your account was not deleted"
          text="The server is answering now. Try again."
        />
      )}
      <ButtonRow>
        <Button
          small
          kind="quiet"
          label={unconfirmed ? 'Close' : 'Keep it'}
          disabled={deletion.isPending}
          onPress={onClose}
        />
        <Button
          small
          kind="danger"
          label="Delete"
          busy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </ButtonRow>
    </Dialog>
  );
}
