import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

interface BreakdownProps {
  readonly retry: () => unknown;
  /** The cause, where it is known, and any other way on. */
  readonly children?: ReactNode;
}

/** Stands in for the whole app when it cannot go on. It touches no stored data. */
export function Breakdown({ retry, children }: BreakdownProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" icon="refresh-cw" onPress={() => retry()} />}>
      <Banner
        icon="tool"
        tone="notice"
        title="Something went wrong"
        text="Your plan and every set you ticked are still on this phone."
      />
      {children}
    </Screen>
  );
}
