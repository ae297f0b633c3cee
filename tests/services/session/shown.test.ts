import { createStore } from 'zustand';

import { shownFrom } from '@/services/session/shown';

const mockWaiting = [];
jest.mock('@/utils/afterPaint', () => ({ afterPaint: (callback) => mockWaiting.push(callback) }));
const paint = () => mockWaiting.splice(0).forEach((callback) => callback());

let state, shown;
beforeEach(() => {
  state = createStore(() => ({ open: 'no sets', typings: 'row 1 typed' }));
  shown = shownFrom(state);
});

test('a saved set shows at once, and the session and its typing follow together', () => {
  state.setState({ open: 'one set', typings: 'none', ticked: { number: 1 } });
  expect(shown.getState()).toEqual({ open: 'no sets', typings: 'row 1 typed', ticked: { number: 1 } });
  paint();
  expect(shown.getState()).toEqual({ open: 'one set', typings: 'none' });
});

test('with no frame between them, a second tick hides no set, and an untick is not held back', () => {
  state.setState({ open: 'one set', ticked: { number: 1 } });
  state.setState({ open: 'two sets', ticked: { number: 2 } });
  expect(shown.getState()).toMatchObject({ open: 'one set', ticked: { number: 2 } });
  state.setState({ open: 'second set unticked' });
  expect(shown.getState()).toMatchObject({ open: 'second set unticked', ticked: undefined });
  paint();
  expect(shown.getState()).toMatchObject({ open: 'second set unticked', ticked: undefined });
});

test('a tick on a session that has ended never shows', () => {
  state.setState({ open: null, ticked: { number: 1 } });
  expect(shown.getState()).toMatchObject({ open: null, ticked: undefined });
});
