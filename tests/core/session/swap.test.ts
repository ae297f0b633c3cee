import fc from 'fast-check';

import { finishSession } from '@/core/adapt/finish';
import { suggestTicks } from '@/core/adapt/suggest';
import { fitsKit } from '@/core/model/exercise';
import { changePlace, swapExercise, swapOptions } from '@/core/session/swap';
import { addRow, dropRow, setSkipped, untickSet } from '@/core/session/logging';
import { doneSetsOf, performedSession, slotsOf } from '@/core/session/slots';

import { catalogue, rotationIds, stateFor } from '../../support/plans';
import { address, newId, opened, ticked } from '../../support/sessions';

const state = stateFor();
const both = stateFor({ location: 'both' });

function swapped(open, order, exerciseId, keepInPlan = false, from = state) {
  const sessionExerciseId = slotsOf(open)[order].exercise.id;
  return swapExercise(from, open, { sessionExerciseId, exerciseId, keepInPlan }, newId());
}

test('sets already done stay with their exercise, and the rest pass on without counting as skipped', () => {
  const { open, state: after } = swapped(ticked(opened(state), 1, 1, { reps: 12 }), 1, 'push_up');
  const [, press, pushUp] = performedSession(open).exercises;
  expect([press.exerciseId, press.doneSets.length]).toEqual(['dumbbell_bench_press', 1]);
  expect(pushUp).toMatchObject({
    exerciseId: 'push_up',
    sets: 2,
    swappedFromId: 'dumbbell_bench_press',
    targetWeightKg: 0,
  });
  expect(suggestTicks(performedSession(open), 'hard').find(({ id }) => id === press.id).suggested).toBe(
    false,
  );
  expect(after).toBe(state);
});

test('one set at the top before a swap does not earn the ceiling', () => {
  const start = opened(state);
  const { open } = swapped(
    ticked(start, 1, 1, { reps: 12, weightKg: start.exercises[1].targetWeightKg }),
    1,
    'push_up',
  );
  expect(
    finishSession(state, performedSession(open), { rating: 'right', ticked: [], routes: {} }).changes,
  ).toEqual([]);
});

test('"keep in plan" reaches every session that held the exercise, also after an earlier swap', () => {
  const once = swapped(opened(state), 1, 'knee_push_up').open;
  const kept = swapped(once, 1, 'push_up', true);
  expect(rotationIds(kept.state).map((ids) => ids[1])).toEqual(['push_up', 'push_up', 'push_up']);
  expect(slotsOf(kept.open)[1].exercise.swappedFromId).toBeNull();
});

test('a change of place moves only what remains', () => {
  const begun = [1, 2, 3].reduce(
    (open, number) => ticked(open, 0, number),
    ticked(opened(both, { place: 'gym' }), 1, 1),
  );
  const slots = slotsOf(changePlace(both, begun, 'home', newId));
  expect(slots.map(({ exercise, left }) => `${exercise.place} ${left}`)).toEqual([
    'gym 0',
    'home 2',
    'home 3',
    'home 3',
    'home 3',
  ]);
  expect(slots[1].earlier[0].exercise.place).toBe('gym');
});

test('no run of edits hides a done set, offers what the kit lacks or puts an exercise in twice', () => {
  const steps = fc.array(fc.tuple(fc.nat(7), fc.nat(4), fc.nat(30)), { minLength: 10, maxLength: 40 });
  fc.assert(
    fc.property(steps, (edits) => {
      let open = opened(both, { place: 'gym' });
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
        if (kind >= 6) {
          const options = swapOptions(training, open, slot);
          const { exerciseId } = options[pick % options.length].prescription;
          ({ open, state: training } = swapped(open, order, exerciseId, kind === 7, training));
        }
        const { exercises } = performedSession(open);
        expect(exercises.flatMap((lift) => lift.doneSets).length).toBe(doneSetsOf(open).length);
        expect(
          exercises.filter(
            (lift) => !fitsKit(catalogue.get(lift.exerciseId), both.profile.equipment[lift.place]),
          ),
        ).toEqual([]);
        expect(
          new Set(slotsOf(open).map(({ exercise }) => `${exercise.place} ${exercise.exerciseId}`)).size,
        ).toBe(5);
      }
    }),
    { seed: 11, numRuns: 150 },
  );
});
