import { createStore, type StoreApi } from 'zustand';

import type { DoneSet } from '@/core/model/outing';
import type { Typing, Typings } from '@/core/session/entries';
import type { OpenSession, RowAddress } from '@/core/session/openSession';
import type { DeviceDb } from '@/db/database';

import { followCountdown } from './countdown';
import { actionsFor } from './liveActions';
import type { SessionEdit } from './logging';
import { shownFrom } from './shown';

export interface SessionState {
  /** What is on disk. Undefined until it has been read. */
  readonly open: OpenSession | null | undefined;
  readonly typings: Typings;
  /** The `rowKey` of the row that was last touched, until a set is ticked. */
  readonly touched: string | undefined;
  /** The row of the set that was last saved. */
  readonly ticked?: RowAddress;
  /** Rises each time that the user must be shown a fault in the touched row. */
  readonly refusals: number;
  /** The app was closed during this session and has not shown it since. */
  readonly interrupted: boolean;
  readonly loadError: Error | null;
  readonly saveError: Error | null;
}

export interface SessionActions {
  reload(): Promise<void>;
  /** Shows a write's result once it is on disk, or else its failure. Resolves to whether it was saved. */
  commit(write: (db: DeviceDb) => Promise<OpenSession | null>): Promise<boolean>;
  edit(change: SessionEdit): Promise<boolean>;
  tick(at: RowAddress, set: DoneSet): Promise<boolean>;
  type(at: RowAddress, typing: Typing): void;
  touch(at: RowAddress): void;
  /** Brings a row into view, with its faults. */
  pointAt(at: RowAddress): void;
  markShown(): void;
}

interface LiveSession {
  readonly state: StoreApi<SessionState>;
  readonly shown: StoreApi<SessionState>;
  readonly actions: SessionActions;
}

function follow(db: DeviceDb): LiveSession {
  const state = createStore<SessionState>(() => ({
    open: undefined,
    typings: {},
    touched: undefined,
    refusals: 0,
    interrupted: false,
    loadError: null,
    saveError: null,
  }));
  const actions = actionsFor(db, state);
  const countdown = followCountdown(db, actions.edit);
  state.subscribe(({ open }) => countdown(open?.resume.rest ?? null));
  db.onCommit(({ topics }) => {
    if (topics.has('received')) void actions.reload();
  });
  void actions.reload();
  return { state, shown: shownFrom(state), actions };
}

const live = new WeakMap<DeviceDb, LiveSession>();

/** The open session in memory, shared by every screen. */
export function liveSession(db: DeviceDb): LiveSession {
  if (!live.has(db)) live.set(db, follow(db));
  return live.get(db)!;
}
