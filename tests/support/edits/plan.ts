import { adding, moving, renaming, takingOut } from '@/core/plan/arrange';
import { barring, markingSore } from '@/core/plan/avoid';
import { dosing } from '@/core/plan/ownDose';
import { replacing } from '@/core/plan/replace';
import { makeNext, templateSlots } from '@/core/plan/templates';
import { fillingTime } from '@/core/session/fillOffer';
import { saveOwnExercise } from '@/services/plan/ownExercise';
import { changePreferences, editTraining, loadTrainingState } from '@/services/training/state';

const inA = ({ plan }) => templateSlots(plan, 'gym', 0);
const slotOf = (state, key) => inA(state).find((slot) => slot.key === key);
const hasInA = (state, id) => inA(state).some(({ exerciseId }) => exerciseId === id);
const planned = ({ plan, catalogue }) => plan.slots.map(({ exerciseId }) => catalogue.get(exerciseId));

function edit(name, rule, isIn, touches = [name]) {
  return {
    name,
    touches,
    make: (db) => editTraining(db, rule),
    holds: async (db) => isIn(await loadTrainingState(db)),
  };
}

const addingToA = (id) =>
  edit(
    `add ${id}`,
    (state, now) => adding(state, { place: 'gym', templateIndex: 0 }, id, now),
    (state) => hasInA(state, id),
  );

const dosingRow = (field, value, isIn) =>
  edit(
    `own ${field} for the row`,
    (state) => dosing(state, slotOf(state, 'row'), { ...slotOf(state, 'row').own, [field]: value }, false),
    (state) => isIn(slotOf(state, 'row')),
  );

const sore = (area) =>
  edit(
    `sore ${area}`,
    (state) => markingSore(state, area),
    (state) => planned(state).every(({ strains }) => !strains.includes(area)),
  );

const bar = (id) =>
  edit(
    `bar ${id}`,
    () => barring(id),
    (state) =>
      state.records.barredExercise.some((barred) => barred.id === id) &&
      planned(state).every((lift) => lift.id !== id),
  );

/** For a user who trains four days of 60 minutes at both places. Most are in Session A at the gym, on purpose. */
export const PLAN_EDITS = [
  edit(
    'rename Session A',
    (state) => renaming(state, 0, 'Early shift'),
    ({ plan }) => plan.templates[0].name === 'Early shift',
  ),
  addingToA('plank'),
  addingToA('side_plank'),
  edit(
    'remove the triceps lift',
    (state) => takingOut(state, slotOf(state, 'triceps')),
    (state) => !slotOf(state, 'triceps'),
  ),
  edit(
    'move the row first',
    (state) => moving(state, slotOf(state, 'row'), -1),
    (state) => inA(state)[0].key === 'row',
  ),
  dosingRow('sets', 7, ({ sets }) => sets === 7),
  dosingRow('range', { repMin: 5, repMax: 8 }, ({ repMin, repMax }) => repMin === 5 && repMax === 8),
  dosingRow('restSec', 195, ({ restSec }) => restSec === 195),
  edit(
    'replace the curl',
    (state) =>
      replacing(state, { place: 'gym', fromId: slotOf(state, 'curl').exerciseId, toId: 'machine_curl' }),
    (state) => hasInA(state, 'machine_curl'),
  ),
  sore('knee'),
  sore('wrist'),
  bar('seated_leg_curl'),
  bar('cable_crunch'),
  edit(
    'fill the time',
    (state) => fillingTime(state, true),
    ({ records }) => records.fillTime[0]?.on === true,
  ),
  edit(
    'do Session C next',
    ({ plan }) => makeNext(plan, 2),
    ({ plan }) => plan.nextTemplateIndex === 2,
    ['rotation'],
  ),
  {
    name: 'make an own exercise',
    touches: ['own exercise'],
    make: (db) =>
      saveOwnExercise(db, {
        name: 'Sandbag hug',
        pattern: 'carry',
        family: 'carry',
        equipment: [],
        load: 'bodyweight',
        countedIn: 'seconds',
      }),
    holds: async (db) =>
      (await loadTrainingState(db)).catalogue.exercises.some(({ name }) => name === 'Sandbag hug'),
  },
  {
    name: 'tick the kit somewhere else',
    touches: ['kit elsewhere'],
    make: (db) => changePreferences(db, { kitElsewhere: ['bands'] }),
    holds: async (db) => (await loadTrainingState(db)).preferences.kitElsewhere.includes('bands'),
  },
];
