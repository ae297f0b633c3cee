import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { space } from '@/constants/theme';
import type { LinkUse } from '@/core/account/protocol';

import { PasswordField } from './PasswordField';

const ANSWERS = {
  keep: {
    label: 'Keep it as it is',
    helper: 'It is mine, and I know its password.',
    action: 'Keep my account',
  },
  reset: {
    label: 'Reset the password',
    helper: 'It is mine, but I forgot. The training stays, and other phones are signed out.',
    action: 'Reset and sign in',
  },
  clean: {
    label: 'Start clean',
    helper: 'I never made it. Its training is deleted for good.',
    action: 'Delete it and start clean',
  },
} as const;
type Answer = keyof typeof ANSWERS;

interface FirstLinkQuestionProps {
  readonly busy: boolean;
  /** Why the last password was refused. */
  readonly passwordFault?: string;
  readonly onAnswer: (answer: Omit<LinkUse, 'token'>) => void;
}

export function FirstLinkQuestion({ busy, passwordFault, onAnswer }: FirstLinkQuestionProps): ReactElement {
  const [answer, setAnswer] = useState<Answer>('keep');
  const [password, setPassword] = useState('');
  const send = (): void => onAnswer(answer === 'keep' ? { answer, password } : { answer });
  return (
    <>
      <View role="radiogroup" aria-label="What to do with the account" style={styles.answers}>
        {(Object.keys(ANSWERS) as Answer[]).map((one) => (
          <ChoiceCard
            key={one}
            role="radio"
            label={ANSWERS[one].label}
            helper={ANSWERS[one].helper}
            checked={one === answer}
            onPress={() => setAnswer(one)}
          />
        ))}
      </View>
      {answer === 'keep' && (
        <PasswordField
          label="Password"
          choosing={false}
          value={password}
          error={passwordFault}
          onChangeText={setPassword}
          onSubmitEditing={send}
        />
      )}
      <Button
        kind={answer === 'clean' ? 'danger' : 'main'}
        label={ANSWERS[answer].action}
        busy={busy}
        onPress={send}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answers: { gap: space.sm },
});
