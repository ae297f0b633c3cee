import type { DeviceDb } from '@/db/database';
import { stopSession } from '@/services/session/ending';
import { startSession } from '@/services/session/logging';

import { inventLifter } from '../simulate/lifter';
import { ORDINARY } from '../simulate/people';
import { ratingFor, workLift, type Worked } from '../simulate/workout';
import { newTrainee } from '../trainee/trainee';

const WARM_UP_MS = 5 * 60_000;
const HOME_EVERY = 5;
const STOPPED_EVERY = 37;

/** An invented lifter trains at each of these times and accepts every suggestion. Gives their phone's database. */
export async function trainAt(starts: readonly number[]): Promise<DeviceDb> {
  const trainee = await newTrainee(ORDINARY.both!.profile, starts[0] ?? Date.now());
  const lifter = inventLifter(await trainee.state(), 'demo');
  for (const [index, now] of starts.entries()) {
    const sinceLatest = starts.length - index;
    const isStopped = sinceLatest % STOPPED_EVERY === 7;
    lifter.newDay();
    trainee.clock.now = now;
    const open = await startSession(trainee.db, { place: sinceLatest % HOME_EVERY === 0 ? 'home' : 'gym' });
    trainee.clock.now += WARM_UP_MS;
    const lifts: Worked[] = [];
    for (const { exerciseId } of open.exercises.slice(0, isStopped ? 2 : undefined))
      lifts.push(await workLift(trainee, lifter, exerciseId, true));
    if (isStopped) await stopSession(trainee.db, open.session.id);
    else await trainee.finish({ rating: ratingFor(lifts) });
  }
  return trainee.db;
}
