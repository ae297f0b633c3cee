import { randomUUID } from 'node:crypto';

import { changeFrom, type Change } from '@/core/adapt/changes';
import { suggestedFeedback } from '@/core/session/suggest';
import type { DoneSet, Option } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import type { Rating } from '@/core/model/vocabulary';
import { entriesOf, type Entry } from '@/core/session/entries';
import { addRow, answerSpare } from '@/core/session/logging';
import type { OpenSession } from '@/core/session/openSession';
import { outingsOf } from '@/core/session/outings';
import { refitted } from '@/core/session/refit';
import { slotsOf, type Slot } from '@/core/session/slots';
import { openDeviceDb, type DeviceDb } from '@/db/database';
import { readOpenSession } from '@/db/openSession';
import { requireTrainingState } from '@/db/trainingState';
import { editPlan, finishSetup } from '@/services/plan/setup';
import { completeSession } from '@/services/session/ending';
import { editSession, saveSet } from '@/services/session/logging';
import { changePreferences } from '@/services/training/state';

import { nodeConnection } from './connection';
import { setupOf, type Profile } from './profile';

/** Lifts go by their exercise's id. */
export interface Answer {
  readonly rating: Rating;
  /** Without it, the app's suggestion stands. */
  readonly ticked?: readonly string[];
  readonly options?: Readonly<Record<string, Option>>;
}

/** Someone using the app with no screen: every act goes through the use case that its screen calls. */
export interface Trainee {
  readonly db: DeviceDb;
  readonly clock: { now: number };
  state(): Promise<TrainingState>;
  edit(profile: Profile): Promise<void>;
  /** The open session as its screen shows it. */
  session(): Promise<OpenSession>;
  slot(exerciseId: string): Promise<Slot>;
  rows(exerciseId: string): Promise<Entry[]>;
  /** Ticks the first open row, or row `number`, adding a row if need be. Then answers its question, if `spare` is given. */
  tick(exerciseId: string, set: DoneSet, number?: number): Promise<void>;
  finish(answer: Answer): Promise<{ suggested: string[]; changes: Change[] }>;
}

export async function newTrainee(profile: Profile, startsAt = Date.UTC(2026, 0, 5, 12)): Promise<Trainee> {
  const clock = { now: startsAt };
  const db = await openDeviceDb(nodeConnection(), { now: () => clock.now, newId: randomUUID });
  await finishSetup(db, setupOf(profile));
  const state = (): Promise<TrainingState> => db.read(requireTrainingState);

  async function session(): Promise<OpenSession> {
    const open = await db.read(readOpenSession);
    if (!open) throw new Error('No session is open.');
    return refitted(await state(), open);
  }

  async function slot(exerciseId: string): Promise<Slot> {
    const slots = slotsOf(await session());
    const found = slots.find(({ exercise }) => exercise.exerciseId === exerciseId);
    if (found) return found;
    throw new Error(
      `"${exerciseId}" is not in this session, which has ${slots.map(({ exercise }) => exercise.exerciseId).join(', ')}`,
    );
  }

  return {
    db,
    clock,
    state,
    session,
    slot,
    rows: async (exerciseId) => entriesOf(await state(), await slot(exerciseId), {}),

    async edit(edited) {
      const { inputs, units, racks } = setupOf(edited);
      await editPlan(db, inputs);
      await changePreferences(db, { units, racks: { gym: null, home: null, ...racks } });
    },

    async tick(exerciseId, set, wanted) {
      const { exercise, rows } = await slot(exerciseId);
      const number = wanted ?? rows.find(({ log }) => !log?.done)?.number ?? rows.length + 1;
      if (number > rows.length) await editSession(db, (open) => addRow(open, exercise.id));
      const saved = await saveSet(db, { sessionExerciseId: exercise.id, number }, set);
      const log = saved?.sets.find(
        (each) => each.sessionExerciseId === exercise.id && each.setNumber === number,
      );
      const { spare } = set;
      if (log && spare !== undefined) await editSession(db, (open) => answerSpare(open, log.id, spare));
    },

    async finish({ rating, ticked, options = {} }) {
      const open = await session();
      const outings = outingsOf(open);
      const suggestion = suggestedFeedback(outings, rating);
      const idsOf = (exerciseIds: readonly string[]): string[] =>
        outings.flatMap(({ id, exerciseId }) => (exerciseIds.includes(exerciseId) ? [id] : []));
      const chosen = outings.flatMap(({ id, exerciseId }) =>
        options[exerciseId] ? [[id, options[exerciseId]]] : [],
      );
      await completeSession(db, open.session.id, {
        rating,
        ticked: ticked ? idsOf(ticked) : suggestion.ticked,
        options: Object.fromEntries(chosen),
      });
      const after = await state();
      return {
        suggested: outings.flatMap(({ id, exerciseId }) =>
          suggestion.ticked.includes(id) ? [exerciseId] : [],
        ),
        changes: outings.flatMap((outing) => changeFrom(after, outing) ?? []),
      };
    },
  };
}
