import type { ReactElement, ReactNode } from 'react';

import { ExactAlarmOffer } from '@/components/alerts/ExactAlarmOffer';
import type { Exercise } from '@/core/model/exercise';
import { isDone, type Slot } from '@/core/session/slots';
import { useSessionState } from '@/hooks/session';

import { LiftActions } from './LiftActions';
import { LiftNotes } from './LiftNotes';
import type { OverlayName } from './SessionOverlays';
import { WarmUpOffer } from './WarmUpOffer';

interface LiftExtrasProps {
  readonly slot: Slot;
  readonly exercise: Exercise;
  /** The weight of the current row, on a barbell. */
  readonly barKg: number | undefined;
  readonly howTo: ReactNode;
  readonly onOverlay: (name: OverlayName) => void;
}

/** All that comes under the rows. */
export function LiftExtras({ slot, exercise, barKg, howTo, onOverlay }: LiftExtrasProps): ReactElement {
  const resting = useSessionState(({ open }) => Boolean(open?.resume.rest));
  const isCold = slot.warmUps.length === 0 && !slot.rows.some(isDone);
  return (
    <>
      {resting && <ExactAlarmOffer />}
      <LiftActions
        liftId={slot.exercise.id}
        finished={slot.left === 0}
        rows={slot.rows.length}
        onOverlay={onOverlay}
      />
      {barKg !== undefined && isCold && <WarmUpOffer lift={slot.exercise} weightKg={barKg} />}
      {howTo}
      <LiftNotes exercise={exercise} />
    </>
  );
}
