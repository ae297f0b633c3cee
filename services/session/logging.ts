import { nextSequence } from '@/core/adapt/known';
import type { DoneSet } from '@/core/model/outing';
import { asStored } from '@/core/model/session';
import type { UsualPlace } from '@/core/model/vocabulary';
import { planSession, type SessionOptions } from '@/core/session/planned';
import { refitted } from '@/core/session/refit';
import type { Typings } from '@/core/session/entries';
import { changePlace, swapExercise, type SwapChoice } from '@/core/session/swap';
import { beginSession } from '@/core/session/lifecycle';
import { tickSet, type RowAddress } from '@/core/session/logging';
import type { Moment, OpenSession } from '@/core/session/openSession';
import {
  readOpenSession,
  savedResumePoint,
  savePlace,
  savedTypings,
  saveOpenSession,
} from '@/db/openSession';
import type { DeviceDb } from '@/db/database';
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
    return saveOpenSession(
      tx,
      beginSession(planSession(state, options), nextSequence(state, moment.now), moment),
    );
  });
}

/** Edits the session as it is on disk, in one transaction, so that quick taps and sync never undo each other. */
export function editSession(
  db: DeviceDb,
  edit: (open: OpenSession, moment: Moment, tx: Transaction) => OpenSession | Promise<OpenSession>,
): Promise<OpenSession | null> {
  return db.write(async (tx) => {
    const open = await readOpenSession(tx);
    if (!open) return null;
    const shown = refitted(await requireTrainingState(tx), open);
    return saveOpenSession(tx, await edit(shown, { now: db.now(), newId: db.newId }, tx));
  });
}

/** The set, its queue item and the rest deadline commit together. */
export function saveSet(db: DeviceDb, at: RowAddress, set: DoneSet): Promise<OpenSession | null> {
  return editSession(db, async (open, moment, tx) => {
    const { catalogue } = await requireTrainingState(tx);
    const { exerciseId = '' } = open.exercises.find(({ id }) => id === at.sessionExerciseId) ?? {};
    return tickSet(open, at, asStored(catalogue.get(exerciseId), set), moment);
  });
}

export function saveTypings(db: DeviceDb, typings: Typings): Promise<void> {
  return db.write((tx) => savedTypings.write(tx, typings));
}

export function swapInSession(db: DeviceDb, choice: SwapChoice): Promise<OpenSession | null> {
  return editSession(db, async (open, { newId }, tx) => {
    const state = await requireTrainingState(tx);
    const swapped = swapExercise(state, open, choice, newId());
    await tx.apply(swapped.edits);
    return swapped.open;
  });
}

export function moveSession(db: DeviceDb, place: UsualPlace): Promise<OpenSession | null> {
  return editSession(db, async (open, { newId }, tx) => {
    await savePlace(tx, place);
    return changePlace(await requireTrainingState(tx), open, place, newId);
  });
}
