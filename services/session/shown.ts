import { createStore, type StoreApi } from 'zustand';

import { afterPaint } from '@/utils/afterPaint';

import type { SessionState } from './live';

/**
 * The session as the screens draw it. A set that has reached the disk shows first, by itself. What follows from it,
 * such as the next row and the rest, comes once that has been painted, or with any other change.
 */
export function shownFrom(state: StoreApi<SessionState>): StoreApi<SessionState> {
  const shown = createStore(state.getState);
  const catchUp = (): void => shown.setState({ ...state.getState(), ticked: undefined });
  state.subscribe(({ open, ticked }, before) => {
    // A session that another phone has ended takes no set.
    if (!open || ticked === before.ticked) return catchUp();
    if (shown.getState().ticked) shown.setState(before);
    shown.setState({ ticked });
    afterPaint(catchUp);
  });
  return shown;
}
