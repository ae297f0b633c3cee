import { RATINGS } from '@/core/model/vocabulary';
import { untickSet } from '@/core/session/logging';
import { slotsOf } from '@/core/session/slots';
import { swapIds } from '@/core/session/swap';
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
} from '@/services/session/logging';
import { loadRecap } from '@/services/session/overview';
import { changePreferences, loadTrainingState } from '@/services/training/state';

import type { Chance } from './chance';

/** Trains through the app's own use cases, and remembers what the app said was saved. */
export function simulatedUser(chance: Chance, count: (event: string) => void) {
  const memory = {
    ticked: new Map<string, { sessionId: string; weightKg: number; reps: number }>(),
    /** Sets that were unticked or corrected, so that another value may rightly win. */
    amended: new Set<string>(),
    deleted: new Set<string>(),
    finished: new Set<string>(),
    reopened: new Set<string>(),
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

  async function betweenSessions(db) {
    const { sessions } = await loadHistoryPage(db, null);
    if (sessions.length > 0 && chance.percent(12)) {
      const { id } = chance.pick(sessions);
      await deleteSession(db, id);
      memory.deleted.add(id);
      count('deleted session');
    } else if (sessions[0] && chance.percent(15) && (await loadRecap(db, sessions[0].id))?.revocable) {
      memory.reopened.add(sessions[0].id);
      await reopenSession(db, sessions[0].id);
    } else await startSession(db, { place: place() });
  }

  async function inSession(db, state, open) {
    const slot = chance.pick(slotsOf(open));
    const row = chance.pick(slot.rows);
    const at = { sessionExerciseId: slot.exercise.id, number: row.number };
    const sessionId = open.session.id;
    const roll = chance.below(100);
    if (roll < 62) {
      const set = { weightKg: 2 * (1 + chance.below(30)), reps: 1 + chance.below(15) };
      const saved = await saveSet(db, at, set);
      const known = new Set(open.sets.map(({ id }) => id));
      if (row.log) memory.amended.add(row.log.id);
      else memory.ticked.set(saved.sets.find(({ id }) => !known.has(id)).id, { sessionId, ...set });
      count('ticked set');
    } else if (roll < 67) {
      await editSession(db, (current) => untickSet(current, at));
      if (row.log) memory.amended.add(row.log.id);
    } else if (roll < 72) {
      const exerciseId = chance.pick(swapIds(state, open, slot));
      await swapInSession(db, { ...at, exerciseId, keepInPlan: chance.percent(50) });
    } else if (roll < 76) await moveSession(db, place());
    else if (roll < 80 || !open.sets.some((set) => set.done)) await stopSession(db, sessionId);
    else {
      await completeSession(db, sessionId, {
        rating: chance.pick(RATINGS),
        ticked: [slot.exercise.id],
        options: {},
      });
      memory.finished.add(sessionId);
      count('rated session');
    }
  }

  async function act(db) {
    const state = await loadTrainingState(db);
    if (!state) return finishSetup(db, { inputs: inputs(), units: 'kg', racks: {} });
    if (chance.percent(4)) return editPlan(db, inputs()).then(() => count('plan edit'));
    if (chance.percent(3)) return changePreferences(db, { units: chance.pick(['kg', 'lb'] as const) });
    const { open } = await loadOpenSession(db);
    return open ? inSession(db, state, open) : betweenSessions(db);
  }

  return { memory, act };
}
