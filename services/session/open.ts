import type { Place } from '@/core/model/vocabulary';
import { planSession, type SessionOptions } from '@/core/plan/today';
import type { Typings } from '@/core/session/entries';
import { changePlace, swapExercise, type SwapChoice } from '@/core/session/handOver';
import { beginSession } from '@/core/session/lifecycle';
import { tickSet, type RowAddress } from '@/core/session/logging';
import type { Moment, OpenSession } from '@/core/session/open';
import type { DoneSet } from '@/core/model/session';
import { readOpenSession, savedBookmark, savePlace, savedTypings, saveOpenSession } from '@/db/openSession';
import type { Store } from '@/db/store';
import { requireTrainingState, saveTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

export interface Resumable {
  readonly open: OpenSession | null;
  readonly typings: Typings;
  /** Whether this device was the one logging it. */
  readonly own: boolean;
}

export function loadOpenSession(store: Store): Promise<Resumable> {
  return store.read(async (sql) => {
    const open = await readOpenSession(sql);
    if (!open) return { open: null, typings: {}, own: false };
    const own = (await savedBookmark.read(sql))?.sessionId === open.session.id;
    return { open, typings: (await savedTypings.read(sql)) ?? {}, own };
  });
}

export type StartOptions = Omit<SessionOptions, 'templateIndex'>;

/** Starts the next session. While one is open, it gives that one. */
export function startSession(store: Store, options: StartOptions): Promise<OpenSession> {
  return store.write(async (tx) => {
    const open = await readOpenSession(tx);
    if (open) return open;
    const state = await requireTrainingState(tx);
    const moment = { now: store.now(), newId: store.newId };
    return saveOpenSession(tx, undefined, beginSession(planSession(state, options), state.plan.id, moment));
  });
}

/** Edits the session as it is on disk, in one transaction, so that quick taps and sync never undo each other. */
export function editSession(
  store: Store,
  edit: (open: OpenSession, moment: Moment, tx: Transaction) => OpenSession | Promise<OpenSession>,
): Promise<OpenSession | null> {
  return store.write(async (tx) => {
    const open = await readOpenSession(tx);
    return open
      ? saveOpenSession(tx, open, await edit(open, { now: store.now(), newId: store.newId }, tx))
      : null;
  });
}

/** The set, its queue item and the rest deadline commit together. */
export function saveSet(store: Store, at: RowAddress, set: DoneSet): Promise<OpenSession | null> {
  return editSession(store, (open, moment) => tickSet(open, at, set, moment));
}

export function saveTypings(store: Store, typings: Typings): Promise<void> {
  return store.write((tx) => savedTypings.write(tx, typings));
}

export function swapInSession(store: Store, choice: SwapChoice): Promise<OpenSession | null> {
  return editSession(store, async (open, { newId }, tx) => {
    const state = await requireTrainingState(tx);
    const swapped = swapExercise(state, open, choice, newId());
    await saveTrainingState(tx, state, swapped.state);
    return swapped.open;
  });
}

export function moveSession(store: Store, place: Place): Promise<OpenSession | null> {
  return editSession(store, async (open, { newId }, tx) => {
    await savePlace(tx, place);
    return changePlace(await requireTrainingState(tx), open, place, newId);
  });
}
