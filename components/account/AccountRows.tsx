import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSignOut } from '@/hooks/account';
import { useQueueCounts } from '@/hooks/sync';
import { counted } from '@/utils/format';

import { CallProblem } from './CallProblem';
import { DeleteQuestion } from './DeleteQuestion';

export function AccountRows({ email }: { readonly email: string }): ReactElement {
  const pending = useQueueCounts()?.pending ?? 0;
  const signOut = useSignOut();
  const [question, setQuestion] = useState<'signOut' | 'delete'>();
  const close = (): void => setQuestion(undefined);
  const unsent = `This phone keeps ${counted(pending, 'unsent change')}, to send when you next sign in here.`;

  return (
    <>
      <RowGroup>
        <Row icon="mail" label="Signed in as" helper={email} />
        <Row icon="lock" label="Change password" onPress={() => router.push('/set-password')} />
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
    </>
  );
}
