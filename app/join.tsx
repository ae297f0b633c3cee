import type { ReactElement } from 'react';

import { Joining } from '@/components/account/Joining';
import { Masthead } from '@/components/account/Masthead';
import { Screen } from '@/components/ui/Screen';
import { usePresence } from '@/contexts/AccountContext';

/** It stays in view for the moment in which the joined account opens, so that Welcome does not flash up. */
export default function Join(): ReactElement {
  if (usePresence().joining) return <Joining />;
  return (
    <Screen backdrop="fade">
      <Masthead title="Bringing your training along" text="This happens once." />
    </Screen>
  );
}
