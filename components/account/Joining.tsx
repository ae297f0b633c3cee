import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { inputsText } from '@/components/settings/PlanSection';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { useJoin, useSignOut } from '@/hooks/account';

import { CallProblem } from './CallProblem';
import { Masthead } from './Masthead';

/** Moves this phone's training into the account, asking which plan to use if each has one. */
export function Joining(): ReactElement {
  const { mutate, data: plans, error, variables: chosen } = useJoin();
  const signOut = useSignOut();
  useEffect(() => mutate(undefined), [mutate]);

  return (
    <Screen backdrop="fade">
      {plans ? (
        <>
          <Masthead title="Which plan do you want?" text="Your sessions from both are kept either way." />
          <RowGroup>
            <Row
              icon="cloud"
              label="My account’s plan"
              helper={inputsText(plans.account)}
              onPress={() => mutate('account')}
            />
            <Row
              icon="smartphone"
              label="This phone’s plan"
              helper={inputsText(plans.phone)}
              onPress={() => mutate('phone')}
            />
          </RowGroup>
        </>
      ) : (
        <Masthead title="Bringing your training along" text="This happens once." />
      )}
      <CallProblem error={error ?? signOut.error} />
      {error && <Button label="Try again" onPress={() => mutate(chosen)} />}
      {!error && !plans && <ActivityIndicator aria-label="Working" color={colors.accent} />}
      <Button kind="link" label="Carry on without the account" onPress={() => signOut.mutate()} />
    </Screen>
  );
}
