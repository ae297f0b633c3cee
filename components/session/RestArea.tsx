import { useDeferredValue, type ReactElement } from 'react';

import { RestPanel } from '@/components/rest/RestPanel';
import type { Rest } from '@/core/session/openSession';
import { adjustRest, endRest } from '@/core/session/rest';
import { useSessionActions } from '@/hooks/session';

interface RestAreaProps {
  readonly rest: Rest | null;
  readonly upNext: string;
}

/** The countdown is drawn just after the tick that began it, so that the tick never waits for it. */
export function RestArea(props: RestAreaProps): ReactElement | null {
  const rest = useDeferredValue(props.rest);
  const upNext = useDeferredValue(props.upNext);
  const { edit } = useSessionActions();
  const adjust = (bySec: number | undefined): void =>
    void edit((open, { now }) => (bySec ? adjustRest(open, bySec, now) : endRest(open)));
  return rest && <RestPanel rest={rest} upNext={upNext} onAdjust={adjust} />;
}
