import { planSession } from '@/core/session/planned';
import { beginSession } from '@/core/session/lifecycle';
import { tickSet } from '@/core/session/logging';
import { slotsOf } from '@/core/session/slots';

let count = 0;
export const newId = () => `id-${++count}`;

export function opened(state, options = {}) {
  return beginSession(planSession(state, { place: 'home', ...options }), 1, { now: 0, newId });
}

export function address(open, order, number) {
  return { sessionExerciseId: slotsOf(open)[order].exercise.id, number };
}

export function ticked(
  open,
  order,
  number,
  { weightKg = 10, reps = 10, now = 0, restSec = 90, warmUp } = {},
) {
  return tickSet(
    open,
    { ...address(open, order, number), warmUp },
    { weightKg, reps },
    { now, newId },
    restSec,
  );
}

export function withPreferences(state, change) {
  return { ...state, preferences: { ...state.preferences, ...change } };
}
