import type { ReactElement } from 'react';

import { PrivacyLink } from '@/components/account/PrivacyLink';
import { Offer } from '@/components/premium/Offer';
import { STORE_RETRY, StoreAnswer } from '@/components/premium/StoreAnswer';
import { FEATURES, statusWords } from '@/components/premium/wording';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { canSubscribe } from '@/core/premium/status';
import { usePremium, useProducts, useStoreCall } from '@/hooks/premium';
import { goBack } from '@/utils/goBack';

export default function Paywall(): ReactElement {
  const premium = usePremium();
  const products = useProducts();
  const call = useStoreCall();
  const restoring = call.isPending && call.variables === null;

  function buy(productId: string): void {
    call.mutate(productId, { onSuccess: ({ unlocked }) => unlocked && goBack() });
  }

  return (
    <Screen backdrop="fade" header={<TopBar title="Premium" onBack={goBack} />}>
      <RowGroup>
        {Object.values(FEATURES).map(({ icon, title, text }) => (
          <Row key={title} icon={icon} label={title} helper={text} />
        ))}
      </RowGroup>
      <Loaded query={premium}>
        {(status) => (
          <>
            {status.phase !== 'new' && (
              <Notice icon={status.unlocked ? 'unlock' : 'lock'} {...statusWords(status)} />
            )}
            {canSubscribe(status) &&
              (products.isError ? (
                <Notice tone="notice" text={STORE_RETRY}>
                  <Button small kind="quiet" label="Try again" onPress={() => void products.refetch()} />
                </Notice>
              ) : (
                <Loaded query={products}>
                  {(list) => (
                    <Offer
                      products={list}
                      withTrial={status.phase === 'new'}
                      busy={call.isPending && !restoring}
                      onBuy={buy}
                    />
                  )}
                </Loaded>
              ))}
          </>
        )}
      </Loaded>
      <StoreAnswer call={call} />
      <Button
        kind="link"
        label="Restore purchases"
        busy={restoring}
        disabled={call.isPending && !restoring}
        onPress={() => call.mutate(null)}
      />
      <PrivacyLink />
    </Screen>
  );
}
