import { RATINGS } from '@/core/model/vocabulary';
import { untickSet } from '@/core/session/logging';
import { stationsOf } from '@/core/session/stations';
import { swapOptions } from '@/core/session/handOver';
import { deleteSession, loadHistoryPage } from '@/services/history/sessions';
import { editPlan, finishSetup } from '@/services/plan/setup';
import { completeSession, stopSession } from '@/services/session/ending';
import { reopenSession } from '@/services/session/reopening';
import {
  editSession,
  loadOpenSession,
  moveSession,
  saveSet,
  startSession,
  swapInSession,
} from '@/services/session/open';
import { loadRecap } from '@/services/session/overview';
import { changePreferences } from '@/services/training/preferences';
import { loadTrainingState } from '@/services/training/state';

import type { Chance } from './chance';

/** Trains through the app's own use cases, and remembers what the app said was saved. */
export function simulatedUser(chance: Chance, count: (event: string) => void) {
  const memory = {
    ticked: new Map<string, { sessionId: string; weightKg: number; reps: number }>(),
    /** Sets that were unticked or corrected, so that another value may rightly win. */
    amended: new Set<string>(),
    deleted: new Set<string>(),
  };
  const place = () => chance.pick(['gym', 'home'] as const);
  const inputs = () => ({
    goal: chance.pick(['strength', 'muscle', 'general'] as const),
    experience: 'new' as const,
    daysPerWeek: 1 + chance.below(6),
    sessionMinutes: chance.pick([20, 45] as const),
    location: 'both' as const,
    equipment: { gym: ['barbell', 'dumbbells', 'bench'], home: ['dumbbells'] },
  });

  async function betweenSessions(store) {
    const { sessions } = await loadHistoryPage(store, null);
    if (sessions.length > 0 && chance.percent(12)) {
      const { id } = chance.pick(sessions);
      await deleteSession(store, id);
      memory.deleted.add(id);
      count('deleted session');
    } else if (sessions[0] && chance.percent(15) && (await loadRecap(store, sessions[0].id))?.revocable) {
      await reopenSession(store, sessions[0].id);
    } else await startSession(store, { place: place() });
  }

  async function inSession(store, state, open) {
    const station = chance.pick(stationsOf(open));
    const row = chance.pick(station.rows);
    const at = { sessionExerciseId: station.exercise.id, number: row.number };
    const sessionId = open.session.id;
    const roll = chance.below(100);
    if (roll < 62) {
      const set = { weightKg: 2 * (1 + chance.below(30)), reps: 1 + chance.below(15) };
      const saved = await saveSet(store, at, set);
      const known = new Set(open.sets.map(({ id }) => id));
      if (row.log) memory.amended.add(row.log.id);
      else memory.ticked.set(saved.sets.find(({ id }) => !known.has(id)).id, { sessionId, ...set });
      count('ticked set');
    } else if (roll < 67) {
      await editSession(store, (current) => untickSet(current, at));
      if (row.log) memory.amended.add(row.log.id);
    } else if (roll < 72) {
      const exerciseId = chance.pick(swapOptions(state, open, station))?.prescription.exerciseId;
      await swapInSession(store, { ...at, exerciseId, keepInPlan: chance.percent(50) });
    } else if (roll < 76) await moveSession(store, place());
    else if (roll < 80 || !open.sets.some((set) => set.done)) await stopSession(store, sessionId);
    else {
      await completeSession(store, sessionId, {
        rating: chance.pick(RATINGS),
        ticked: [station.exercise.id],
        routes: {},
      });
      count('rated session');
    }
  }

  async function act(store) {
    const state = await loadTrainingState(store);
    if (!state) return finishSetup(store, { inputs: inputs(), units: 'kg', racks: {} });
    if (chance.percent(4)) return editPlan(store, inputs()).then(() => count('plan edit'));
    if (chance.percent(3)) return changePreferences(store, { units: chance.pick(['kg', 'lb'] as const) });
    const { open } = await loadOpenSession(store);
    return open ? inSession(store, state, open) : betweenSessions(store);
  }

  return { memory, act };
}
