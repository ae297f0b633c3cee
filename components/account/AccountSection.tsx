import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/contexts/AccountContext';

import { AccountRows } from './AccountRows';
import { PrivacyLink } from './PrivacyLink';

export function AccountSection(): ReactElement {
  const { email } = useAccount();
  return (
    <Section title="Account">
      {email ? (
        <AccountRows email={email} />
      ) : (
        <RowGroup>
          <Row
            icon="smartphone"
            tone="muted"
            label="Your training is on this phone alone"
            helper="If you lose the phone or remove the app, it goes too."
          />
          <Row
            icon="upload-cloud"
            label="Make an account"
            helper="Keeps a copy of everything, and syncs your phones"
            onPress={() => router.push('/sign-in?to=create')}
          />
          <Row icon="log-in" label="Sign in" onPress={() => router.push('/sign-in')} />
        </RowGroup>
      )}
      <PrivacyLink />
    </Section>
  );
}
