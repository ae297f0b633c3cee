import type { ReactElement } from 'react';

import { wasLeftOpen } from '@/core/session/lifecycle';
import type { OpenSession } from '@/core/session/openSession';
import type { Slot } from '@/core/session/slots';
import { useSessionState } from '@/hooks/session';
import { useClockFact } from '@/hooks/today';

import { AddLiftSheet } from './AddLiftSheet';
import { LeftOpenDialog, StopDialog } from './EndDialogs';
import { MoreSheet } from './MoreSheet';
import { SlotSheet } from './SlotSheet';
import { SwapSheet } from './SwapSheet';

export type OverlayName = 'list' | 'swap' | 'more' | 'add' | 'stop';

export interface OverlayProps {
  readonly open: OpenSession;
  readonly slot: Slot;
  /** Opens another in its place, or with undefined closes it. */
  readonly onChange: (name: OverlayName | undefined) => void;
}

/** The one sheet or dialog that is over the session, if any is. */
export function SessionOverlays({
  name,
  ...props
}: OverlayProps & { readonly name: OverlayName | undefined }): ReactElement | null {
  const leftOpen = useClockFact((now) => wasLeftOpen(props.open, now));
  const failed = useSessionState((state) => state.saveError !== null);
  switch (name) {
    case 'list':
      return <SlotSheet {...props} />;
    case 'swap':
      return <SwapSheet {...props} />;
    case 'more':
      return <MoreSheet {...props} />;
    case 'add':
      return <AddLiftSheet {...props} />;
    case 'stop':
      return <StopDialog {...props} />;
    default:
      return leftOpen && !failed ? <LeftOpenDialog {...props} /> : null;
  }
}
