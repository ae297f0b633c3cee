import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

interface BreakdownProps {
  readonly error: Error;
  readonly retry: () => unknown;
}

/** Stands in for the whole app when it cannot go on. It touches no stored data. */
export function Breakdown({ error, retry }: BreakdownProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" icon="refresh-cw" onPress={() => retry()} />}>
      <Banner
        icon="tool"
        tone="notice"
        title="Something went wrong"
        text="Your plan and every set you ticked are still on this phone."
      />
      <Notice tone="muted" text={error.message} />
    </Screen>
  );
}
