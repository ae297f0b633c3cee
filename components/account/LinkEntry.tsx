import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePresence } from '@/contexts/AccountContext';
import type { LinkUse } from '@/core/account/protocol';
import { failedWith, type useLinkEntry } from '@/hooks/account';

import { CallProblem } from './CallProblem';
import { FirstLinkQuestion } from './FirstLinkQuestion';
import { Masthead } from './Masthead';

interface LinkEntryProps {
  readonly token: string;
  readonly entry: ReturnType<typeof useLinkEntry>;
  /** The button that leaves without using the link. */
  readonly back: ReactElement;
}

const isQuestion = (error: Error | null): boolean =>
  failedWith(error, 'no_account') || failedWith(error, 'first_link');

/** The link is used only on a press, because a mail scanner may open it and run its scripts. */
export function LinkEntry({ token, entry, back }: LinkEntryProps): ReactElement {
  const email = usePresence().account?.email;
  const [question, setQuestion] = useState<Error>();
  const { error, isPending: busy } = entry;

  function send(answer: Omit<LinkUse, 'token'> = {}): void {
    if (!busy)
      entry.mutate(
        { token, ...answer },
        { onError: (refusal) => isQuestion(refusal) && setQuestion(refusal) },
      );
  }

  if (question && failedWith(question, 'first_link')) {
    const atPassword = failedWith(error, 'wrong_password') || failedWith(error, 'invalid');
    return (
      <Screen backdrop="fade">
        <Banner icon="user" title="Is this your account?" text={question.message} />
        <FirstLinkQuestion
          busy={busy}
          passwordFault={atPassword ? error?.message : undefined}
          onAnswer={send}
        />
        <CallProblem error={atPassword || isQuestion(error) ? null : error} />
        {back}
      </Screen>
    );
  }
  // Mail apps open the https link in a browser, and many do not let the app's own link be tapped.
  const inPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);
  const footer = (
    <>
      <Button
        label={question ? 'Create account' : 'Sign in here'}
        busy={busy}
        onPress={() => send(question && { answer: 'create' })}
      />
      {inPhoneBrowser && (
        <Button
          small
          kind="tinted"
          label="Open in the app"
          onPress={() => void Linking.openURL(`shiftworkout://link#token=${token}`)}
        />
      )}
      {back}
    </>
  );
  return (
    <Screen backdrop="fade" footer={footer}>
      <Masthead
        title={question ? 'Make a new account?' : 'Your sign-in link'}
        text={question?.message ?? 'Use it on the device that you want to train with.'}
      />
      {email && !busy && (
        <Notice
          tone="notice"
          text={`${email} is signed in here. A link for another account takes its place.`}
        />
      )}
      <CallProblem error={isQuestion(error) ? null : error} />
    </Screen>
  );
}
