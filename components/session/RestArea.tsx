import type { ReactElement } from 'react';

import { RestPanel } from '@/components/rest/RestPanel';
import type { Rest } from '@/core/session/openSession';
import { adjustRest, endRest } from '@/core/session/rest';
import { useSessionActions } from '@/hooks/session';

interface RestAreaProps {
  readonly rest: Rest | null;
  readonly upNext: string;
}

export function RestArea({ rest, upNext }: RestAreaProps): ReactElement | null {
  const { edit } = useSessionActions();
  const adjust = (bySec: number | undefined): void =>
    void edit((open, { now }) => (bySec ? adjustRest(open, bySec, now) : endRest(open)));
  return rest && <RestPanel rest={rest} upNext={upNext} onAdjust={adjust} />;
}
