import { changeFrom } from '@/core/adapt/changes';
import { finishSession } from '@/core/adapt/finish';
import { describeChange } from '@/core/adapt/wording';
import { needsWeight } from '@/core/model/vocabulary';
import { alternativesFor } from '@/core/plan/alternatives';
import { replacing } from '@/core/plan/replace';
import { outingsOf } from '@/core/session/outings';
import { slotsOf } from '@/core/session/slots';
import { swapIds } from '@/core/session/swap';
import { stopSession } from '@/services/session/ending';
import { startSession, swapInSession } from '@/services/session/logging';
import { reopenSession } from '@/services/session/reopening';
import { editTraining } from '@/services/training/state';
import { newTrainee } from '@/tools/trainee/trainee';

import { seededChance } from '../../support/syncSimulation/chance';
import { FULL_KIT } from './gym';

const LISTS = [
  undefined,
  undefined,
  [4, 8, 12],
  [3, 5, 8],
  [5, 10, 15, 20],
  [8, 16, 30],
  [2, 4, 6, 8, 10, 12.5, 15, 20, 25],
];
const HOME_KITS = [['dumbbells'], ['dumbbells', 'bench'], [], ['bands'], ['dumbbells', 'pullup_bar']];

/**
 * One seeded life with the app, through its use cases. `watch.finished` gets each lift of each rated session, and
 * `watch.edited` gets those lifts again after new weights, units or another goal.
 */
export async function liveHistory(seed, sessions, watch) {
  const chance = seededChance(seed);
  const places = () => ({
    gym: { equipment: FULL_KIT, dumbbells: chance.pick(LISTS) },
    home: { equipment: homeKit, dumbbells: chance.pick(LISTS) },
  });
  const homeKit = chance.pick(HOME_KITS);
  const goal = () => chance.pick(['strength', 'muscle', 'general']);
  const units = () => chance.pick(['kg', 'lb']);
  let profile = {
    goal: goal(),
    experience: chance.pick(['new', 'some', 'experienced']),
    daysPerWeek: 1 + chance.below(4),
    sessionMinutes: 30,
    units: units(),
    places: places(),
  };
  const user = await newTrainee(profile);
  const { db } = user;

  async function maybeSwap(order) {
    const open = await user.session();
    const slot = slotsOf(open)[order];
    const exerciseId = chance.pick(swapIds(await user.state(), open, slot));
    if (exerciseId)
      await swapInSession(db, {
        sessionExerciseId: slot.exercise.id,
        exerciseId,
        keepInPlan: chance.percent(40),
      });
  }

  /** Every set at one weight, so that what was shown is plain: the row's, or now and then one that no list has. */
  async function doLift(order) {
    if (chance.percent(8)) await maybeSwap(order);
    const lift = slotsOf(await user.session())[order].exercise;
    const { load, countedIn } = (await user.state()).catalogue.get(lift.exerciseId);
    const weightKg = lift.targetWeightKg + (needsWeight(load) && chance.percent(12) ? 0.25 : 0);
    const rep = countedIn === 'seconds' ? 5 : 1;
    const reps = chance.pick([
      lift.repMax,
      lift.repMax,
      lift.targetReps,
      lift.targetReps,
      Math.max(rep, lift.repMin - rep),
      rep,
    ]);
    const count = chance.percent(88) ? lift.sets : chance.below(lift.sets);
    for (let set = 0; set < count; set++) await user.tick(lift.exerciseId, { weightKg, reps });
    return { lift, weightKg, reps, count };
  }

  async function rate(done) {
    const rating = chance.pick(['easy', 'right', 'right', 'hard']);
    const outings = outingsOf(await user.session());
    const ticked = outings.filter(() => rating !== 'right' && chance.percent(60));
    const preview = finishSession(await user.state(), outings, {
      rating,
      ticked: ticked.map(({ id }) => id),
      options: {},
    }).state;
    await user.finish({ rating, ticked: ticked.map(({ exerciseId }) => exerciseId) });
    return done.map((each) => {
      const outing = outings.find(({ exerciseId }) => exerciseId === each.lift.exerciseId);
      const promised = changeFrom(preview, outing);
      return {
        ...each,
        outing,
        sessionRating: rating,
        rating: ticked.includes(outing) ? rating : 'right',
        promised: promised && describeChange(promised, preview),
      };
    });
  }

  for (let day = 0; day < sessions; day++) {
    user.clock.now += 86_400_000;
    const place = chance.pick(['gym', 'home']);
    const open = await startSession(db, {
      place,
      lighter: chance.percent(12),
      minutes: chance.percent(12) ? 15 : undefined,
    });
    const done = [];
    for (const order of open.exercises.keys()) done.push(await doLift(order));
    if (done.every(({ count }) => count === 0) || chance.percent(6)) {
      await stopSession(db, open.session.id);
      continue;
    }
    let lifts = await rate(done);
    if (chance.percent(10)) {
      await reopenSession(db, open.session.id);
      lifts = await rate(done);
    }
    for (const lift of lifts) watch.finished(await user.state(), lift);

    if (chance.percent(45)) {
      const change = chance.pick([
        { units: units() },
        { places: places() },
        { places: places() },
        { goal: goal() },
        { goal: goal() },
        { daysPerWeek: 1 + chance.below(6) },
      ]);
      profile = { ...profile, ...change };
      await user.edit(profile);
      for (const lift of lifts) watch.edited(await user.state(), lift);
    } else if (chance.percent(15)) {
      await editTraining(db, (state) => {
        const { exerciseId: fromId } = chance.pick(state.plan.slots.filter((slot) => slot.place === place));
        const toId = chance.pick(alternativesFor(state, { exerciseId: fromId, place, exclude: [] }))?.id;
        return toId ? replacing(state, { place, fromId, toId }) : [];
      });
    }
  }
  await db.close();
}
