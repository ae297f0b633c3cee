import { useState, type ReactElement, type ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { LeaveQuestion } from './LeaveQuestion';

interface FormSheetProps {
  readonly title: string;
  readonly isChanged: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet that asks before closing drops a change. */
export function FormSheet({ title, isChanged, onClose, children }: FormSheetProps): ReactElement {
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Sheet title={title} onClose={isChanged ? () => setLeaving(true) : onClose}>
      {children}
      {isLeaving && <LeaveQuestion onLeave={onClose} onStay={() => setLeaving(false)} />}
    </Sheet>
  );
}
