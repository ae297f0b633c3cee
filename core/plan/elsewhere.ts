import type { PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';

import { defaultRange } from './dose';
import { standInsFor } from './standIn';
import { gearLevel, isUsable } from './usable';

/**
 * A session's slots for the kit at hand. A lift stays if it can be done there, unless the kit offers a better one
 * for the same job, as a hotel's dumbbells do to someone who has nothing at home.
 */
export function slotsElsewhere(state: TrainingState, usual: readonly PlanSlot[]): PlanSlot[] {
  const { catalogue, profile } = state;
  const taken = usual.map(({ exerciseId }) => exerciseId);
  return usual.flatMap((slot) => {
    const planned = catalogue.get(slot.exerciseId);
    const [best] = standInsFor(
      state,
      'elsewhere',
      planned,
      taken.filter((id) => id !== planned.id),
    );
    const usualLevel = Math.max(gearLevel(planned), gearLevel(catalogue.get(slot.generatedId)));
    const isBettered = best?.family === planned.family && !slot.isAdded && gearLevel(best) > usualLevel;
    if (isUsable(state, 'elsewhere', planned) && !isBettered) return [slot];
    if (!best) return [];
    taken.push(best.id);
    const range = best.countedIn === planned.countedIn ? {} : defaultRange(profile, best);
    const restSec = slot.own.restSec ?? Math.min(slot.restSec, best.defaultRestSec);
    return [{ ...slot, ...range, exerciseId: best.id, restSec }];
  });
}
