import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { rowKey, type Typing, type Typings } from '@/core/session/entries';
import type { RowAddress } from '@/core/session/logging';
import type { Moment, OpenSession } from '@/core/session/openSession';
import { refitted } from '@/core/session/refit';
import type { DoneSet } from '@/core/model/outing';
import { cancelRestAlert, setRestAlert } from '@/services/rest/alert';
import { editSession, loadOpenSession, saveSet, saveTypings } from '@/services/session/logging';
import type { DeviceDb } from '@/db/database';

import { useTraining } from './training';

export interface SessionState {
  /** What is on disk. Undefined until it has been read. */
  readonly open: OpenSession | null | undefined;
  readonly typings: Typings;
  /** The app was closed during this session and has not shown it since. */
  readonly interrupted: boolean;
  readonly loadError: Error | null;
  readonly saveError: Error | null;
}

export interface SessionActions {
  reload(): Promise<void>;
  /** Shows a write's result once it is on disk, or else its failure. Resolves to whether it was saved. */
  commit(write: (db: DeviceDb) => Promise<OpenSession | null>): Promise<boolean>;
  edit(change: (open: OpenSession, moment: Moment) => OpenSession): Promise<boolean>;
  tick(at: RowAddress, set: DoneSet): Promise<boolean>;
  type(at: RowAddress, typing: Typing): void;
  markShown(): void;
}

interface LiveSession {
  readonly state: StoreApi<SessionState>;
  readonly actions: SessionActions;
}

function actionsFor(db: DeviceDb, { getState, setState }: StoreApi<SessionState>): SessionActions {
  const failed = (error: unknown): false => {
    setState({ saveError: error as Error });
    return false;
  };
  const commit: SessionActions['commit'] = (write) =>
    write(db).then((open) => {
      setState({
        open: replaceEqualDeep(getState().open, open),
        saveError: null,
        ...(!open && { typings: {} }),
      });
      return true;
    }, failed);

  function setTypings(typings: Typings): void {
    setState({ typings });
    saveTypings(db, typings).catch(failed);
  }

  return {
    reload: () =>
      loadOpenSession(db).then(
        ({ open, typings, own }) => {
          const first = getState().open === undefined;
          setState({ open, loadError: null, ...(first && { typings, interrupted: own }) });
        },
        (loadError: Error) => setState({ loadError }),
      ),
    commit,
    edit: (change) => commit(() => editSession(db, change)),
    async tick(at, set) {
      const typed = getState().typings[rowKey(at)];
      const saved = await commit(() => saveSet(db, at, set));
      const { [rowKey(at)]: typedNow, ...others } = getState().typings;
      if (saved && typed && typed === typedNow) setTypings(others);
      return saved;
    },
    type(at, typing) {
      const { typings } = getState();
      setTypings({ ...typings, [rowKey(at)]: { ...typings[rowKey(at)], ...typing } });
    },
    markShown: () => setState({ interrupted: false }),
  };
}

function follow(db: DeviceDb): LiveSession {
  const state = createStore<SessionState>(() => ({
    open: undefined,
    typings: {},
    interrupted: false,
    loadError: null,
    saveError: null,
  }));
  const actions = actionsFor(db, state);
  state.subscribe((now, before) => {
    const endsAt = now.open?.resume.rest?.endsAt;
    if (endsAt === before.open?.resume.rest?.endsAt) return;
    if (endsAt === undefined) cancelRestAlert();
    else setRestAlert(endsAt, db);
  });
  db.onCommit(({ topics }) => {
    if (topics.has('received')) void actions.reload();
  });
  void actions.reload();
  return { state, actions };
}

const live = new WeakMap<DeviceDb, LiveSession>();

function useLiveSession(): LiveSession {
  const { db } = useAccount();
  if (!live.has(db)) live.set(db, follow(db));
  return live.get(db)!;
}

export function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(useLiveSession().state, select);
}

export function useSessionActions(): SessionActions {
  return useLiveSession().actions;
}

/** For the screens that show the open session. After a failed read it is null, and Home shows the failure. */
export function useShownSession(): SessionState['open'] {
  const { markShown } = useSessionActions();
  const open = useSessionState((state) => (state.loadError ? (state.open ?? null) : state.open));
  const loaded = open !== undefined;
  useEffect(() => void (loaded && markShown()), [loaded, markShown]);
  const training = useTraining();
  return open && refitted(training, open);
}
