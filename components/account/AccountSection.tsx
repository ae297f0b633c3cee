import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/contexts/AccountContext';
import { useAccountDeletion, useSignOut } from '@/hooks/account';
import { useQueueCounts } from '@/hooks/sync';
import { counted } from '@/utils/format';

import { CallProblem } from './CallProblem';

interface QuestionProps {
  readonly onClose: () => void;
}

function DeleteQuestion({ onClose }: QuestionProps): ReactElement {
  const deletion = useAccountDeletion();
  // A deletion that is under way cannot be called back.
  const close = deletion.isPending ? () => undefined : onClose;
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title="Delete your account?"
      text="Your plan and every session are removed from the server and from this phone. This cannot be undone."
      onClose={close}
    >
      {deletion.error && (
        <Notice tone="danger" title="Your account was not deleted" text={deletion.error.message} />
      )}
      <ButtonRow>
        <Button small kind="quiet" label="Keep it" disabled={deletion.isPending} onPress={onClose} />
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

export function AccountSection(): ReactElement {
  const { email } = useAccount();
  const pending = useQueueCounts()?.pending ?? 0;
  const signOut = useSignOut();
  const [question, setQuestion] = useState<'signOut' | 'delete'>();
  const close = (): void => setQuestion(undefined);
  const unsent = `This phone keeps ${counted(pending, 'unsent change')}, to send when you next sign in here.`;

  return (
    <Section title="Account">
      <RowGroup>
        <Row icon="mail" label="Signed in as" helper={email} />
        <Row
          icon="lock"
          label="Set a password"
          helper="After signing in with a link"
          onPress={() => router.push('/set-password')}
        />
        <Row icon="trash-2" tone="danger" label="Delete account" onPress={() => setQuestion('delete')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="log-out"
          tone="muted"
          label="Sign out"
          helper={pending > 0 ? unsent : undefined}
          onPress={() => setQuestion('signOut')}
        />
      </RowGroup>
      {question === 'delete' && <DeleteQuestion onClose={close} />}
      {question === 'signOut' && (
        <Dialog
          icon="log-out"
          title="Sign out?"
          text={pending > 0 ? unsent : 'Everything is synced. You will need a connection to sign in again.'}
          onClose={close}
        >
          <CallProblem error={signOut.error} />
          <ButtonRow>
            <Button small kind="quiet" label="Stay" onPress={close} />
            <Button
              small
              kind="tinted"
              label="Sign out"
              busy={signOut.isPending}
              onPress={() => signOut.mutate()}
            />
          </ButtonRow>
        </Dialog>
      )}
    </Section>
  );
}
