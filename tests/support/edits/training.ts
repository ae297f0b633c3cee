import { givingWeight } from '@/core/adapt/known';
import { targetFor } from '@/core/adapt/target';
import { sameValue } from '@/core/model/edits';
import { replacing } from '@/core/plan/replace';
import { loadHistoryPage } from '@/services/history/sessions';
import { editPlan } from '@/services/plan/setup';
import { completeSession } from '@/services/session/ending';
import { saveSet, startSession } from '@/services/session/logging';
import { loadNote, saveNote } from '@/services/training/note';
import { changePreferences, editTraining, loadTrainingState } from '@/services/training/state';

function preference(name, change) {
  const isIn = (held, wanted) =>
    Object.entries(wanted).every(([key, value]) =>
      key === 'racks' ? isIn(held.racks, value) : sameValue(held[key], value),
    );
  return {
    name,
    touches: [name],
    make: (db) => changePreferences(db, change),
    holds: async (db) => isIn((await loadTrainingState(db)).preferences, change),
  };
}

/** As Edit plan does it: every answer is saved, with one of them changed. */
function answer(name, change, isIn) {
  return {
    name,
    touches: [name],
    async make(db) {
      const { profile } = await loadTrainingState(db);
      await editPlan(db, { ...profile, ...change(profile) });
    },
    holds: async (db) => isIn(await loadTrainingState(db)),
  };
}

const holdsAt = ({ plan }, place, exerciseId) =>
  plan.slots.some((slot) => slot.place === place && slot.exerciseId === exerciseId);
const FRONT_SQUAT = { place: 'gym', exerciseId: 'front_squat' };
const addKit =
  (place, item) =>
  ({ equipment }) => ({ equipment: { ...equipment, [place]: [...equipment[place], item] } });

export const TRAINING_EDITS = [
  preference('units', { units: 'lb' }),
  preference('default rest', { defaultRestSec: 150 }),
  preference('gym weights', { racks: { gym: { units: 'kg', machineStep: 7 } } }),
  preference('home weights', { racks: { home: { units: 'kg', dumbbells: [2, 4, 6, 8, 10, 12, 14, 16] } } }),
  preference('decline the offer to list weights', { rackOfferDeclined: true }),
  answer(
    'goal',
    () => ({ goal: 'general' }),
    ({ profile }) => profile.goal === 'general',
  ),
  answer(
    'experience',
    () => ({ experience: 'experienced' }),
    ({ profile }) => profile.experience === 'experienced',
  ),
  answer(
    'session length',
    () => ({ sessionMinutes: 75 }),
    ({ profile }) => profile.sessionMinutes === 75,
  ),
  {
    ...answer(
      'days a week',
      () => ({ daysPerWeek: 5 }),
      ({ plan }) => plan.templates.length === 5,
    ),
    // Another split has other sessions, so what was set for the old ones shows again on the way back.
    reverse: async (db) => editPlan(db, { ...(await loadTrainingState(db)).profile, daysPerWeek: 4 }),
  },
  answer('gym kit', addKit('gym', 'bands'), ({ profile }) => profile.equipment.gym.includes('bands')),
  answer('home kit', addKit('home', 'bands'), ({ profile }) => profile.equipment.home.includes('bands')),
  {
    name: 'replace an exercise',
    touches: ['remove the triceps lift'],
    make: (db) =>
      editTraining(db, (state) =>
        replacing(state, { place: 'gym', fromId: 'cable_triceps_pushdown', toId: 'cable_skull_crusher' }),
      ),
    holds: async (db) => holdsAt(await loadTrainingState(db), 'gym', 'cable_skull_crusher'),
  },
  {
    name: 'give a weight',
    touches: ['gym front squat'],
    make: (db) =>
      editTraining(db, (state, now) => givingWeight(state, FRONT_SQUAT, { weightKg: 100, reps: 10 }, now)),
    holds: async (db) => targetFor(await loadTrainingState(db), FRONT_SQUAT).weightKg > 95,
  },
  {
    name: 'note',
    touches: ['note'],
    make: (db) => saveNote(db, { id: 'back_squat', text: 'Pins on 7' }),
    holds: async (db) => (await loadNote(db, 'back_squat')) === 'Pins on 7',
  },
  {
    name: 'finish a session and earn a variation',
    touches: ['rotation', 'open session', 'home press'],
    async make(db) {
      const { session, exercises } = await startSession(db, { place: 'home' });
      const { id } = exercises[0];
      await saveSet(db, { sessionExerciseId: id, number: 1 }, { weightKg: 10, reps: 12 });
      await completeSession(db, session.id, { rating: 'easy', ticked: [id], options: {} });
    },
    async holds(db) {
      const state = await loadTrainingState(db);
      const isListed = (await loadHistoryPage(db, null)).sessions.some(({ rating }) => rating === 'easy');
      return (
        isListed &&
        state.plan.nextTemplateIndex === 1 &&
        holdsAt(state, 'home', 'paused_dumbbell_floor_press')
      );
    },
  },
];
