import { randomUUID } from 'node:crypto';

import { finishSession } from '@/core/adapt/finish';
import { suggestTicks } from '@/core/adapt/suggest';
import type { PerformedSession, SessionLog } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import { planSession } from '@/core/plan/today';
import { beginSession, endedSession, lastSetAt } from '@/core/session/lifecycle';
import { tickSet } from '@/core/session/logging';
import type { OpenSession } from '@/core/session/openSession';
import { performedSession } from '@/core/session/slots';

import { stateWith } from '../replay/profile';
import { inventLifter } from '../simulate/lifter';

const WARM_UP_MS = 5 * 60_000;
const SET_MS = 45_000;
const HOME_EVERY = 5;
const STOPPED_EVERY = 37;

export interface Training {
  readonly state: TrainingState;
  readonly logs: readonly SessionLog[];
}

function withSets(begun: OpenSession, lifts: PerformedSession['exercises']): OpenSession {
  let open = begun;
  let now = begun.session.startedAt + WARM_UP_MS;
  for (const { id, doneSets, restSec } of lifts) {
    for (const [index, set] of doneSets.entries()) {
      open = tickSet(open, { sessionExerciseId: id, number: index + 1 }, set, { now, newId: randomUUID });
      now += SET_MS + restSec * 1000;
    }
  }
  return open;
}

/** An invented lifter trains at each of these times, by the app's own rules, and accepts every suggestion. */
export function trainAt(starts: readonly number[]): Training {
  let state = stateWith({
    goal: 'muscle',
    experience: 'some',
    daysPerWeek: 3,
    sessionMinutes: 45,
    units: 'kg',
    places: {
      gym: { equipment: ['barbell', 'dumbbells', 'bench', 'cable', 'machines', 'pullup_bar'] },
      home: { equipment: ['dumbbells'] },
    },
  });
  const lifter = inventLifter(state, 'demo');
  const logs = starts.map((now, index): SessionLog => {
    const sinceLatest = starts.length - index;
    const planned = planSession(state, { place: sinceLatest % HOME_EVERY === 0 ? 'home' : 'gym' });
    const begun = beginSession(planned, state.plan.id, { now, newId: randomUUID });
    const { performed, rating } = lifter(performedSession(begun));
    if (sinceLatest % STOPPED_EVERY === 7) {
      const cut = withSets(begun, performed.exercises.slice(0, 2));
      return { ...cut, session: endedSession(cut, 'abandoned', lastSetAt(cut)) };
    }
    const log = withSets(begun, performed.exercises);
    const rows = rating === 'right' ? [] : suggestTicks(performed, rating);
    const ticked = rows.filter((row) => row.suggested).map((row) => row.id);
    const finished = finishSession(state, performed, { rating, ticked, routes: {} });
    state = finished.state;
    return {
      session: { ...endedSession(log, 'completed', lastSetAt(log)), rating, changes: finished.changes },
      exercises: log.exercises.map((each) => ({ ...each, ratingApplied: ticked.includes(each.id) })),
      sets: log.sets,
    };
  });
  return { state, logs };
}
