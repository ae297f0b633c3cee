import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { OpenSession } from '@/core/session/openSession';
import { doneSetsOf, setsLeft, slotAfter, slotsOf } from '@/core/session/slots';
import { useLogger } from '@/hooks/logger';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useKeyboardShown } from '@/utils/keyboard';
import { useStayAwake } from '@/utils/stayAwake';

import { LiftView } from './LiftView';
import { SessionFooter } from './SessionFooter';
import { SessionHeader } from './SessionHeader';
import { SessionOverlays, type OverlayName } from './SessionOverlays';

export function ActiveSession({ open }: { readonly open: OpenSession }): ReactElement {
  useStayAwake();
  const flow = useSessionFlow();
  const [overlay, setOverlay] = useState<OverlayName>();
  // The keyboard leaves little height, and the row being edited needs it.
  const typing = useKeyboardShown();

  const slots = slotsOf(open);
  const slot = slots.find(({ exercise }) => exercise.order === open.resume.order) ?? slots[0]!;
  const logger = useLogger(slot);
  const setsDone = doneSetsOf(open).length;
  const isEmpty = setsDone === 0;
  const finish = (): void => (isEmpty ? setOverlay('stop') : void flow.finish());

  const header = (
    <SessionHeader open={open} setsDone={setsDone} setsLeft={setsLeft(slots)} onFinish={finish} />
  );
  const footer = !typing && (
    <SessionFooter
      open={open}
      slot={slot}
      logger={logger}
      next={slotAfter(slots, slot.exercise.order)?.exercise}
      onOverlay={setOverlay}
      onFinish={finish}
    />
  );
  return (
    <Screen backdrop="surface" header={header} footer={footer} scroll={false}>
      <LiftView
        key={slot.exercise.id}
        position={`Exercise ${slots.indexOf(slot) + 1} of ${slots.length}`}
        open={open}
        slot={slot}
        logger={logger}
        typing={typing}
        onOverlay={setOverlay}
      />
      <SessionOverlays name={overlay} open={open} slot={slot} onChange={setOverlay} />
    </Screen>
  );
}
