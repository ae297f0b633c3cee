import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { changeTo, type Cause } from '@/core/adapt/changes';
import type { LiftName } from '@/core/adapt/recall';
import type { TrainingState } from '@/core/model/state';

export const CAUSE_LOOK = {
  easy: { label: 'Harder', icon: 'arrow-up-right', tone: 'accent' },
  ceiling: { label: 'Stepped up', icon: 'trending-up', tone: 'accent' },
  hard: { label: 'Eased', icon: 'arrow-down-right', tone: 'notice' },
  found: { label: 'Fitted to you', icon: 'crosshair', tone: 'muted' },
  logged: { label: 'Your weight', icon: 'user', tone: 'muted' },
} as const satisfies Record<Cause, object>;

interface ChangeMarkerProps {
  readonly training: TrainingState;
  readonly lift: LiftName;
}

/** Marks a lift that has changed since it was last done. */
export function ChangeMarker({ training, lift }: ChangeMarkerProps): ReactElement | null {
  const cause = changeTo(training, lift)?.cause;
  return cause ? <Chip {...CAUSE_LOOK[cause]} /> : null;
}
