import { nextSequence } from '@/core/adapt/known';
import type { DoneSet } from '@/core/model/outing';
import { asStored } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import type { UsualPlace } from '@/core/model/vocabulary';
import type { Typings } from '@/core/session/entries';
import { beginSession } from '@/core/session/lifecycle';
import { tickSet } from '@/core/session/logging';
import type { Moment, OpenSession, RowAddress } from '@/core/session/openSession';
import { changePlace } from '@/core/session/place';
import { planSession, type SessionOptions } from '@/core/session/planned';
import { refitted, withoutRefit } from '@/core/session/refit';
import { restSecAfter } from '@/core/session/rest';
import { swapExercise, type SwapChoice } from '@/core/session/swap';
import type { DeviceDb } from '@/db/database';
import {
  readOpenSession,
  savedResumePoint,
  savePlace,
  savedTypings,
  saveOpenSession,
} from '@/db/openSession';
import { requireTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

export interface Resumable {
  readonly open: OpenSession | null;
  readonly typings: Typings;
  /** Whether this device was the one logging it. */
  readonly own: boolean;
}

export function loadOpenSession(db: DeviceDb): Promise<Resumable> {
  return db.read(async (sql) => {
    const open = await readOpenSession(sql);
    if (!open) return { open: null, typings: {}, own: false };
    const own = (await savedResumePoint.read(sql))?.sessionId === open.session.id;
    return { open, typings: (await savedTypings.read(sql)) ?? {}, own };
  });
}

export type StartOptions = Omit<SessionOptions, 'templateIndex'>;

/** Starts the next session. While one is open, it gives that one. */
export function startSession(db: DeviceDb, options: StartOptions): Promise<OpenSession> {
  return db.write(async (tx) => {
    const open = await readOpenSession(tx);
    if (open) return open;
    const state = await requireTrainingState(tx);
    const moment = { now: db.now(), newId: db.newId };
    const begun = beginSession(planSession(state, options), nextSequence(state, moment.now), moment);
    const defaultRestSec = state.preferences.defaultRestSec ?? undefined;
    return saveOpenSession(tx, {
      ...begun,
      exercises: begun.exercises.map((lift) => ({ ...lift, defaultRestSec })),
    });
  });
}

export type SessionEdit = (
  open: OpenSession,
  moment: Moment,
  state: TrainingState,
  tx: Transaction,
) => OpenSession | Promise<OpenSession>;

/** Edits the session as it is on disk, in one transaction, so that quick taps and sync never undo each other. */
export function editSession(db: DeviceDb, edit: SessionEdit): Promise<OpenSession | null> {
  return db.write(async (tx) => {
    const held = await readOpenSession(tx);
    if (!held) return null;
    const state = await requireTrainingState(tx);
    const shown = refitted(state, held);
    const edited = await edit(shown, { now: db.now(), newId: db.newId }, state, tx);
    return saveOpenSession(tx, withoutRefit(edited, shown, held), held);
  });
}

/** The set, its queue item and the rest deadline commit together. */
export function saveSet(db: DeviceDb, at: RowAddress, set: DoneSet): Promise<OpenSession | null> {
  return editSession(db, (open, moment, state) => {
    const lift = open.exercises.find(({ id }) => id === at.sessionExerciseId);
    const values = asStored(state.catalogue.get(lift?.exerciseId ?? ''), set);
    return tickSet(open, at, values, moment, lift && restSecAfter(state, lift, at));
  });
}

export function swapInSession(db: DeviceDb, choice: SwapChoice): Promise<OpenSession | null> {
  return editSession(db, async (open, { newId }, state, tx) => {
    const swapped = swapExercise(state, open, choice, newId());
    await tx.apply(swapped.edits);
    return swapped.open;
  });
}

export function moveSession(db: DeviceDb, place: UsualPlace): Promise<OpenSession | null> {
  return editSession(db, async (open, { newId }, state, tx) => {
    await savePlace(tx, place);
    return changePlace(state, open, place, newId);
  });
}
