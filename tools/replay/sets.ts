import type { Change } from '@/core/adapt/changes';
import { nextRow } from '@/core/adapt/rows';
import { ceilingText, changeSentence, describeChange, REASONS } from '@/core/adapt/wording';
import type { DoneSet } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import { MAX_REPS, MAX_WEIGHT_KG, needsWeight } from '@/core/model/vocabulary';
import { MAX_ROWS, untickSet } from '@/core/session/logging';
import { shownSets } from '@/core/session/outings';
import { slotsOf } from '@/core/session/slots';
import { fromKg, toKg, weightText } from '@/core/weights/units';
import { readOpenSession } from '@/db/openSession';
import { deleteSession } from '@/services/history/sessions';
import { stopSession } from '@/services/session/ending';
import { editSession } from '@/services/session/logging';

import type { Trainee } from '../trainee/trainee';

import type { FinishRequest, SetRequest } from './requests';

function doneSet(
  { catalogue, preferences: { units } }: TrainingState,
  id: string,
  weight: number,
  reps: number,
): DoneSet {
  const { load, countedIn } = catalogue.get(id);
  const weightKg = toKg(weight, units);
  if (weightKg > MAX_WEIGHT_KG)
    throw new Error(`${id}: ${weight} ${units} is over the limit of ${weightText(MAX_WEIGHT_KG, units)}`);
  if (weightKg === 0 && needsWeight(load)) throw new Error(`${id}: this exercise needs a weight above 0`);
  if (countedIn === 'reps' && reps > MAX_REPS)
    throw new Error(`${id}: ${reps} reps is over the limit of ${MAX_REPS}`);
  return { weightKg, reps };
}

function requireRows(id: string, count: number): void {
  if (count > MAX_ROWS) throw new Error(`${id}: a lift has ${MAX_ROWS} sets at most`);
}

async function requireSession({ db }: Trainee, purpose: string): Promise<void> {
  if (!(await db.read(readOpenSession)))
    throw new Error(`There is no session to ${purpose}: send "next" first`);
}

/** Leaves no trace of the open session, if there is one. */
export async function discard({ db }: Trainee): Promise<void> {
  const open = await db.read(readOpenSession);
  if (!open) return;
  await stopSession(db, open.session.id);
  await deleteSession(db, open.session.id);
}

export async function replaySet(trainee: Trainee, { id, weight, reps, spare }: SetRequest): Promise<object> {
  await requireSession(trainee, 'log in');
  const state = await trainee.state();
  requireRows(id, shownSets((await trainee.slot(id)).rows).length + 1);
  await trainee.tick(id, { ...doneSet(state, id, weight, reps), spare });
  const { exercise, rows } = await trainee.slot(id);
  const row = nextRow(state, exercise, shownSets(rows));
  return { weight: fromKg(row.weightKg, state.preferences.units), reps: row.reps, asks: row.asks };
}

function changeReply(change: Change, state: TrainingState): object {
  const { outing, next, cause, addWeight } = change;
  const text = describeChange(change, state);
  const sentences = [
    changeSentence(text),
    cause && cause !== 'ceiling' && REASONS[cause],
    addWeight && ceilingText(change, state),
  ];
  return {
    exerciseId: outing.exerciseId,
    nextExerciseId: next.exerciseId,
    cause: cause === 'found' ? 'logged' : (cause ?? 'question'),
    addWeight,
    text: `${sentences.filter(Boolean).join('. ')}. ${text.note ?? ''}`.trim(),
  };
}

/** The request lists every set, so it replaces those that `set` logged. Their `spare` stays with their rows. */
export async function replayFinish(
  trainee: Trainee,
  { sets, rating, ticked }: FinishRequest,
): Promise<object> {
  await requireSession(trainee, 'finish');
  const state = await trainee.state();
  for (const id of [...Object.keys(sets), ...(ticked ?? [])]) await trainee.slot(id);
  const lifts = slotsOf(await trainee.session()).map(({ exercise: { id, exerciseId }, rows }) => {
    const done = (sets[exerciseId] ?? []).map(([weight, reps]) => doneSet(state, exerciseId, weight, reps));
    requireRows(exerciseId, done.length);
    return { id, exerciseId, done, dropped: rows.slice(done.length).filter(({ log }) => log?.done) };
  });
  if (lifts.every(({ done }) => done.length === 0)) {
    await discard(trainee);
    return { suggested: [], changes: [], discarded: true };
  }
  for (const { id, exerciseId, done, dropped } of lifts) {
    for (const [index, set] of done.entries()) await trainee.tick(exerciseId, set, index + 1);
    for (const { number } of dropped)
      await editSession(trainee.db, (open) => untickSet(open, { sessionExerciseId: id, number }));
  }
  const { suggested, changes } = await trainee.finish({ rating, ticked });
  const after = await trainee.state();
  const told = changes.filter(({ cause, stalled, doubtedKg }) => cause || stalled || doubtedKg !== undefined);
  return { suggested, changes: told.map((change) => changeReply(change, after)) };
}
