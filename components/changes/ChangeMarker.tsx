import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Change } from '@/core/model/change';

export const CAUSE_LOOK = {
  easy: { label: 'Harder', icon: 'arrow-up-right', tone: 'accent' },
  ceiling: { label: 'Stepped up', icon: 'trending-up', tone: 'accent' },
  hard: { label: 'Eased', icon: 'arrow-down-right', tone: 'notice' },
  logged: { label: 'Your weight', icon: 'user', tone: 'muted' },
} as const satisfies Record<Change['cause'], object>;

interface ChangeMarkerProps {
  readonly change: Change;
}

/** Marks a lift that has changed since it was last done. */
export function ChangeMarker({ change }: ChangeMarkerProps): ReactElement {
  return <Chip {...CAUSE_LOOK[change.cause]} />;
}
