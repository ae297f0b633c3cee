import { changeFrom, offersFor } from '@/core/adapt/changes';
import { givingWeight } from '@/core/adapt/known';
import { nextRow } from '@/core/adapt/rows';
import { describeChange } from '@/core/adapt/wording';
import { replacing } from '@/core/plan/replace';
import { shownSets } from '@/core/session/outings';
import { planSession } from '@/core/session/planned';
import { fromKg, toKg } from '@/core/weights/units';
import { startSession } from '@/services/session/logging';
import { editTraining } from '@/services/training/state';
import { newTrainee } from '@/tools/trainee/trainee';

export const FULL_KIT = ['barbell', 'dumbbells', 'bench', 'cable', 'machines', 'pullup_bar'];

export function profileOf({ equipment = FULL_KIT, dumbbells = undefined, ...answers } = {}) {
  const usual = { goal: 'muscle', experience: 'some', daysPerWeek: 1, sessionMinutes: 45, units: 'kg' };
  return { ...usual, ...answers, places: { gym: { equipment, dumbbells } } };
}

export const times = (count, weight, reps) => Array.from({ length: count }, () => [weight, reps]);

/**
 * A user whose one session holds this exercise, in the place of the first of the same pattern. With `settled`, they
 * have given that weight and reps for it. Weights are in their unit, and sets are [weight, reps, spare].
 */
export async function lifting(exerciseId, { settled = undefined, ...answers } = {}) {
  const trainee = await newTrainee(profileOf(answers));
  const { db } = trainee;
  const place = 'gym';
  const units = async () => (await trainee.state()).preferences.units;
  const start = await trainee.state();
  const { pattern } = start.catalogue.get(exerciseId);
  const { exerciseId: fromId, order } =
    start.plan.slots.find((slot) => start.catalogue.get(slot.exerciseId).pattern === pattern) ??
    start.plan.slots.at(-1);
  if (fromId !== exerciseId)
    await editTraining(db, (state) => replacing(state, { place, fromId, toId: exerciseId }));
  if (settled) {
    const set = { weightKg: toKg(settled[0], await units()), reps: settled[1] };
    await editTraining(db, (state, now) => givingWeight(state, { place, exerciseId }, set, now));
  }

  async function planned(options = {}, at = order) {
    const lift = planSession(await trainee.state(), { place, ...options }).exercises[at];
    const unit = await units();
    const weights = Array.from({ length: lift.sets }, (_, row) =>
      fromKg(lift.rampKg?.[row] ?? lift.targetWeightKg, unit),
    );
    const { exerciseId: id, targetReps: reps, isGuess } = lift;
    return { id, weight: weights.at(-1), weights, reps, range: `${lift.repMin}–${lift.repMax}`, isGuess };
  }

  async function begin(options = {}) {
    trainee.clock.now += 86_400_000;
    return (await startSession(db, { place, ...options })).exercises[order].exerciseId;
  }

  /** Gives the next row. */
  async function tick(id, [weight, reps, spare = undefined]) {
    await trainee.tick(id, { weightKg: toKg(weight, await units()), reps, spare });
    const { exercise, rows } = await trainee.slot(id);
    const row = nextRow(await trainee.state(), exercise, shownSets(rows));
    return { ...row, weight: fromKg(row.weightKg, await units()) };
  }

  let outing;
  /** What the summary of the last session says now. */
  async function said() {
    const state = await trainee.state();
    const change = outing && changeFrom(state, outing);
    if (!change) return undefined;
    const offers = offersFor(state, change, [outing]).map(({ option }) => option);
    return { ...describeChange(change, state), cause: change.cause, addWeight: change.addWeight, offers };
  }

  /** One session. The rating applies to this lift alone. Gives its next prescription. */
  async function train(
    sets,
    rating = 'right',
    { option = undefined, ticked = rating !== 'right', ...day } = {},
  ) {
    const id = await begin(day);
    for (const set of sets) await tick(id, set);
    // A session with no set at all is discarded.
    if (sets.length === 0) await tick((await trainee.session()).exercises.at(-1).exerciseId, [10, 8]);
    const { changes } = await trainee.finish({
      rating,
      ticked: ticked ? [id] : [],
      options: option && { [id]: option },
    });
    outing = changes.find((change) => change.outing.exerciseId === id)?.outing;
    return planned();
  }

  return {
    ...trainee,
    planned,
    begin,
    tick,
    train,
    said,
    change: (changes) => trainee.edit(profileOf({ ...answers, ...changes })),
  };
}
