import fc from 'fast-check';

import { aimOf } from '@/core/adapt/aim';
import { fitsKit } from '@/core/model/exercise';
import { withEdits } from '@/core/plan/state';
import { addLift } from '@/core/session/addLift';
import { entriesOf } from '@/core/session/entries';
import { addRow, dropRow, setSkipped, untickSet } from '@/core/session/logging';
import { outingsOf } from '@/core/session/outings';
import { changePlace, placeNow } from '@/core/session/place';
import { refitted } from '@/core/session/refit';
import { doneSetsOf, liftsOf, openRows, placeDone, slotsOf } from '@/core/session/slots';
import { swapExercise, swapIds } from '@/core/session/swap';

import { catalogue, rotationIds, stateFor } from '../../support/plans';
import { address, newId, opened, ticked } from '../../support/sessions';

const state = stateFor();
const both = stateFor({ location: 'both' });
const atGym = () => opened(both, { place: 'gym' });

function swapped(open, order, exerciseId, keepInPlan = false, from = state) {
  const sessionExerciseId = slotsOf(open)[order].exercise.id;
  const { edits, open: after } = swapExercise(
    from,
    open,
    { sessionExerciseId, exerciseId, keepInPlan },
    newId(),
  );
  return { open: after, state: withEdits(from, edits) };
}

/** All that the user sees of the session, and all that the rules are told. */
function seen(training, held) {
  const open = refitted(training, held);
  return {
    outings: outingsOf(open),
    slots: slotsOf(open).map((slot) => [slot.exercise.restSec, slot.skipped, entriesOf(training, slot, {})]),
  };
}

test('sets already done stay with their exercise, and the rest pass on without counting as skipped', () => {
  const [, press, pushUp] = outingsOf(swapped(ticked(opened(state), 1, 1), 1, 'push_up').open);
  expect(press).toMatchObject({ exerciseId: 'dumbbell_bench_press', setsDue: 1, sets: [{ reps: 10 }] });
  expect(pushUp).toMatchObject({ exerciseId: 'push_up', setsDue: 2, standsIn: true, tookOver: true });
});

test('a swap takes the rows that are open, added and removed ones counted, and brings its own rest', () => {
  const open = ticked(opened(state), 1, 1);
  const { id } = open.exercises[1];
  const slots = [addRow, dropRow].map(
    (change) => slotsOf(swapped(change(open, id), 1, 'wall_push_up').open)[1],
  );
  expect(slots.map(({ left }) => left)).toEqual([3, 1]);
  const squats = swapped(atGym(), 0, 'bodyweight_squat', false, both).open.exercises.filter(
    ({ order }) => order === 0,
  );
  expect(squats[1].restSec).toBe(catalogue.get('bodyweight_squat').defaultRestSec);
  expect(squats[1].restSec).toBeLessThan(squats[0].restSec);
});

test('a lift that is swapped out and back keeps its weight and earns its ceiling', () => {
  const set = { weightKg: 60, reps: 12 };
  const begun = ticked(ticked(atGym(), 0, 1, set), 0, 2, set);
  const back = swapped(
    swapped(begun, 0, 'goblet_squat', false, both).open,
    0,
    'back_squat',
    false,
    both,
  ).open;
  expect(entriesOf(both, slotsOf(back)[0], {})[2].set.weightKg).toBe(60);
  const [squat, next] = outingsOf(ticked(back, 0, 3, set));
  expect([squat.tookOver, squat.asked.sets, next.order, aimOf(both, squat).reached]).toEqual([
    false,
    3,
    1,
    true,
  ]);
});

test('a set done on the stand-in comes off the lift that returns', () => {
  const between = ticked(swapped(ticked(opened(state), 1, 1), 1, 'push_up').open, 1, 1);
  const { open } = swapped(between, 1, 'dumbbell_bench_press');
  expect([
    slotsOf(open)[1].left,
    ...outingsOf(open)
      .slice(1, 3)
      .map(({ setsDue }) => setsDue),
  ]).toEqual([1, 1, 2]);
});

test('"Keep in plan" reaches every session that held the exercise, also after an earlier swap', () => {
  const kept = swapped(swapped(opened(state), 1, 'knee_push_up').open, 1, 'push_up', true);
  expect(rotationIds(kept.state).map((ids) => ids[1])).toEqual(['push_up', 'push_up', 'push_up']);
  expect(slotsOf(kept.open)[1].exercise.swappedFromId).toBeNull();
  expect(kept.open.resume.kept).toEqual([{ fromId: 'dumbbell_bench_press', toId: 'push_up' }]);
});

test('keeping a swap and keeping it back leaves every session as it was', () => {
  const long = stateFor({ sessionMinutes: 90, daysPerWeek: 4 });
  for (const [templateIndex, ids] of rotationIds(long).entries()) {
    const open = opened(long, { templateIndex });
    for (const slot of slotsOf(open)) {
      const { order, exerciseId } = slot.exercise;
      const elsewhere = swapIds(long, open, slot).filter((id) => rotationIds(long).flat().includes(id));
      for (const toId of elsewhere) {
        const kept = swapped(open, order, toId, true, long);
        expect(rotationIds(kept.state)[templateIndex]).toEqual(ids.with(order, toId));
        const back = swapped(kept.open, order, exerciseId, true, kept.state);
        expect([rotationIds(back.state), back.open.resume.kept]).toEqual([rotationIds(long), []]);
      }
    }
  }
});

test('a squat is not offered calf raises', () => {
  const open = atGym();
  expect(swapIds(both, open, slotsOf(open)[0]).filter((id) => id.includes('calf'))).toEqual([]);
});

test('a change of place moves only what remains, and the session is where its sets were done', () => {
  const begun = [1, 2, 3].reduce((open, number) => ticked(open, 0, number), ticked(atGym(), 1, 1));
  const moved = changePlace(both, begun, 'home', newId);
  const slots = slotsOf(moved);
  expect(slots.map(({ exercise, left }) => `${exercise.place} ${left}`)).toEqual([
    'gym 0',
    'home 2',
    'home 3',
    'home 3',
    'home 3',
  ]);
  expect([slots[1].earlier[0].exercise.place, placeDone(moved)]).toEqual(['gym', 'gym']);
});

test('after any run of edits, nothing is lost or doubled, and going out and back changes nothing', () => {
  const steps = fc.array(fc.tuple(fc.nat(8), fc.nat(4), fc.nat(30)), { minLength: 10, maxLength: 30 });
  fc.assert(
    fc.property(steps, (edits) => {
      let open = atGym();
      let training = both;
      for (const [kind, order, pick] of edits) {
        const slot = slotsOf(open)[order];
        const { id } = slot.exercise;
        const { number } = slot.rows[pick % slot.rows.length];
        if (kind <= 1) open = ticked(open, order, number);
        if (kind === 2) open = untickSet(open, address(open, order, number));
        if (kind === 3) open = (pick % 2 ? addRow : dropRow)(open, id);
        if (kind === 4) open = setSkipped(open, id, pick % 2 === 0);
        if (kind === 5) open = changePlace(training, open, pick % 2 ? 'gym' : 'home', newId);
        if (kind === 6) open = addLift(training, open, ['plank', 'push_up'][pick % 2], newId());
        if (kind >= 7 && openRows(slot) > 0) {
          const ids = swapIds(training, open, slot);
          const toId = ids[pick % ids.length];
          const out = swapped(open, order, toId, false, training).open;
          if (swapIds(training, out, slotsOf(out)[order]).includes(slot.exercise.exerciseId))
            expect(
              seen(training, swapped(out, order, slot.exercise.exerciseId, false, training).open).slots,
            ).toEqual(seen(training, open).slots);
          ({ open, state: training } = swapped(open, order, toId, kind === 8, training));
          expect(openRows(slotsOf(open)[order])).toBe(openRows(slot));
        }
        const slots = slotsOf(open);
        expect(outingsOf(open).flatMap(({ sets }) => sets)).toHaveLength(doneSetsOf(open).length);
        const lifts = liftsOf(slots).map(({ exercise }) => exercise);
        expect(
          lifts.filter(
            (lift) => !fitsKit(catalogue.get(lift.exerciseId), both.profile.equipment[lift.place]),
          ),
        ).toEqual([]);
        expect(new Set(slots.map(({ exercise }) => `${exercise.place} ${exercise.exerciseId}`)).size).toBe(
          slots.length,
        );
      }
      const here = placeNow(open);
      if (slotsOf(open).some((slot) => openRows(slot) > 0 && slot.exercise.place !== here)) return;
      const there = changePlace(training, open, here === 'gym' ? 'home' : 'gym', newId);
      expect(seen(training, changePlace(training, there, here, newId))).toEqual(seen(training, open));
    }),
    { seed: 11, numRuns: 60 },
  );
});
