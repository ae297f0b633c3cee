import { daysSince } from '@/core/session/gap';
import { durationSec, redated } from '@/core/session/length';
import { endedSession, wasLeftOpen } from '@/core/session/lifecycle';
import { carryOn, pauseSession } from '@/core/session/pause';

import { stateFor } from '../../support/plans';
import { opened, ticked } from '../../support/sessions';

const MINUTE = 60_000;
const fresh = opened(stateFor());
const tickedAt = (open, order, minutes) =>
  minutes.reduce((each, at, index) => ticked(each, order, index + 1, { now: at * MINUTE }), open);
const ended = (open, minutes) => ({ ...open, session: endedSession(open, 'completed', minutes * MINUTE) });
const inMinutes = (log) => ({ startedAt: log.session.startedAt / MINUTE, length: durationSec(log) / 60 });

test('a session ends at Finish, or at its last set when it was left open', () => {
  const open = tickedAt(fresh, 0, [20]);
  expect([25, 14 * 60].map((minutes) => durationSec(ended(open, minutes)) / 60)).toEqual([25, 20]);
});

test('Start, and training 20 hours later, has the later date and the time trained', () => {
  expect(inMinutes(ended(tickedAt(fresh, 0, [1200, 1203, 1206]), 1207))).toEqual({
    startedAt: 1199,
    length: 8,
  });
});

test('a pause is left out, however short', () => {
  const back = carryOn(pauseSession(tickedAt(fresh, 0, [4]), 5 * MINUTE), 15 * MINUTE);
  expect(inMinutes(ended(tickedAt(back, 1, [17]), 18))).toEqual({ startedAt: 0, length: 8 });
  expect(inMinutes(ended(pauseSession(tickedAt(fresh, 0, [4]), 5 * MINUTE), 20)).length).toBe(5);
});

test('a session done in two parts has the date of the larger', () => {
  const begun = tickedAt(fresh, 0, [2, 4]);
  expect(inMinutes(ended(tickedAt(begun, 1, [9000]), 9000))).toEqual({ startedAt: 0, length: 5 });
  expect(inMinutes(ended(tickedAt(begun, 1, [9000, 9002, 9004]), 9004))).toEqual({
    startedAt: 8999,
    length: 9,
  });
});

test('a session with no stored length has one from its times, which a new date leaves alone', () => {
  const session = { ...fresh.session, status: 'completed', endedAt: 1210 * MINUTE };
  const old = { ...fresh, session, sets: tickedAt(fresh, 0, [1200, 1205]).sets };
  const imported = { ...fresh, session: { ...session, source: 'import', endedAt: 50 * MINUTE } };
  const moved = (log) => ({ ...log, session: redated(log.session, 99_999 * MINUTE) });
  expect([old, moved(old), imported, moved(imported)].map((log) => durationSec(log) / 60)).toEqual([
    11, 11, 50, 50,
  ]);
  expect(durationSec({ ...imported, session: { ...imported.session, endedAt: 0 } })).toBeNull();
  expect(durationSec({ ...old, session: { ...session, correctedSec: 1800 } })).toBe(1800);
});

test('it counts as left open 12 hours after the last set', () => {
  const open = tickedAt(fresh, 0, [40]);
  expect([12 * 60 + 39, 12 * 60 + 41].map((minutes) => wasLeftOpen(open, minutes * MINUTE))).toEqual([
    false,
    true,
  ]);
});

test('days are calendar days, and never negative', () => {
  const night = new Date(2027, 0, 3, 23, 40).getTime();
  expect([10, 45, -5000].map((minutes) => daysSince(night, night + minutes * MINUTE))).toEqual([0, 1, 0]);
});
