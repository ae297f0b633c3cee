import { saving, type Edit } from '../model/edits';
import { SINGLE_ID } from '../model/profile';
import type { TrainingState } from '../model/state';
import type { UsualPlace } from '../model/vocabulary';
import { paceOf } from '../plan/pace';
import { withEdits } from '../plan/state';

import { planSession } from './planned';

/** A session is well short when it leaves this much of the user's time, both as a share and in minutes. */
const SPARE_SHARE = 0.25;
const SPARE_MINUTES = 10;

export function fillingTime(state: TrainingState, on: boolean): Edit[] {
  return saving('fillTime', [{ id: SINGLE_ID, on, pace: paceOf(state) }]);
}

/** How long the next session would be if it were filled. Undefined unless it is well short and can grow. */
export function filledMinutes(
  state: TrainingState,
  place: UsualPlace,
  estimatedMinutes: number,
): number | undefined {
  const { sessionMinutes } = state.profile;
  if (sessionMinutes - estimatedMinutes < Math.max(SPARE_MINUTES, sessionMinutes * SPARE_SHARE))
    return undefined;
  const filled = planSession(withEdits(state, fillingTime(state, true)), { place }).estimatedMinutes;
  return filled > estimatedMinutes ? filled : undefined;
}
