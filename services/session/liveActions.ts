import type { StoreApi } from 'zustand';

import { forRowsIn } from '@/core/session/corrections';
import { rowKey, type OpenSession } from '@/core/session/openSession';
import type { DeviceDb } from '@/db/database';
import { savedTypings } from '@/db/openSession';

import type { SessionActions, SessionState } from './live';
import { editSession, loadOpenSession, saveSet } from './logging';

export function actionsFor(db: DeviceDb, { getState, setState }: StoreApi<SessionState>): SessionActions {
  let isSaveWaiting = false;

  function failed(error: unknown): false {
    setState({ saveError: error as Error });
    return false;
  }

  /** Keys that are pressed while a save waits its turn go to disk with that save. */
  function saveTypings(): void {
    if (isSaveWaiting) return;
    isSaveWaiting = true;
    db.write((tx) => {
      isSaveWaiting = false;
      return savedTypings.write(tx, getState().typings);
    }).catch((error: unknown) => {
      isSaveWaiting = false;
      failed(error);
    });
  }

  function show(open: OpenSession | null, also: Partial<SessionState> = {}): true {
    const before = getState().typings;
    const typings = open ? forRowsIn(open, also.typings ?? before) : {};
    const { touched } = getState();
    // The row that was touched stays the current one only until the user goes to another exercise.
    const stays = open?.exercises.some(
      ({ id, order }) => order === open.resume.order && touched?.startsWith(`${id}:`),
    );
    setState({ touched: stays ? touched : undefined, ...also, open, typings, saveError: null });
    if (open && typings !== before) saveTypings();
    return true;
  }

  const commit: SessionActions['commit'] = (write) => write(db).then((open) => show(open), failed);

  return {
    reload: () =>
      loadOpenSession(db).then(
        ({ open, typings, own }) => {
          const first = getState().open === undefined;
          const interrupted = own && open?.resume.pausedAt === undefined;
          setState({ open, loadError: null, ...(first && { typings, interrupted }) });
        },
        (loadError: Error) => setState({ loadError }),
      ),
    commit,
    edit: (change) => commit(() => editSession(db, change)),
    tick(at, set) {
      const typed = getState().typings[rowKey(at)];
      return saveSet(db, at, set).then((open) => {
        const { [rowKey(at)]: typedNow, ...typings } = getState().typings;
        return show(open, {
          touched: undefined,
          ticked: { ...at },
          ...(typed && typed === typedNow && { typings }),
        });
      }, failed);
    },
    type(at, typing) {
      const { typings } = getState();
      setState({ typings: { ...typings, [rowKey(at)]: { ...typings[rowKey(at)], ...typing } } });
      saveTypings();
    },
    touch: (at) => setState({ touched: rowKey(at) }),
    pointAt: (at) => setState(({ refusals }) => ({ touched: rowKey(at), refusals: refusals + 1 })),
    markShown: () => setState({ interrupted: false }),
  };
}
