import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountSection } from '@/components/account/AccountSection';
import { SoundRow } from '@/components/alerts/SoundRow';
import { AlertHint } from '@/components/rest/AlertHint';
import { PlanSection } from '@/components/settings/PlanSection';
import { PremiumSection } from '@/components/settings/PremiumSection';
import { RestTimerRow } from '@/components/session/RestTimerRow';
import { RestRow } from '@/components/settings/RestRow';
import { UnitsRow } from '@/components/settings/UnitsRow';
import { TransferSection } from '@/components/transfer/TransferSection';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { useAlertPermission } from '@/hooks/alertPermission';
import { usePremium, useStoreCall } from '@/hooks/premium';
import { useChangePreferences, useTraining } from '@/hooks/training';

export default function SettingsTab(): ReactElement {
  const training = useTraining();
  const { preferences } = training;
  const change = useChangePreferences();
  const premium = usePremium();
  const alertPermission = useAlertPermission();
  const restore = useStoreCall();

  return (
    <Screen header={<TopBar title="Settings" />}>
      <PlanSection training={training} />
      <Section title="Training">
        <RowGroup>
          <UnitsRow units={preferences.units} onChange={(units) => change.mutate({ units })} />
          <RestTimerRow />
          <RestRow
            restSec={preferences.defaultRestSec}
            onChange={(defaultRestSec) => change.mutate({ defaultRestSec })}
          />
          <SoundRow />
        </RowGroup>
        <SaveFailure error={change.error} />
        <AlertHint permission={alertPermission} />
      </Section>
      <Loaded query={premium}>
        {(status) => (
          <PremiumSection
            status={status}
            restore={restore}
            onSubscribe={() => {
              restore.reset();
              router.navigate('/paywall');
            }}
            onRestore={() => restore.mutate(null)}
          />
        )}
      </Loaded>
      <TransferSection />
      <AccountSection />
    </Screen>
  );
}
