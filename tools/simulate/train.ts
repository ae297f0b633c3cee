import { changeSentence, describeChange } from '@/core/adapt/wording';
import { liftId } from '@/core/model/prescription';
import { GOAL_RANGE, placesOf, type Rating, type RepRange } from '@/core/model/vocabulary';
import { startSession } from '@/services/session/logging';

import { newTrainee } from '../trainee/trainee';

import { inventLifter } from './lifter';
import type { Kind } from './people';
import { ratingFor, workLift, type Worked } from './workout';

export interface Judged extends Worked {
  readonly day: number;
  /** 1 the first time that this exercise is done at this place. */
  readonly nth: number;
  readonly goal: RepRange;
  readonly rating: Rating;
  /** What the summary said of it. */
  readonly said: string;
}

/** Trains one lifter, who takes their places in turn, accepts every suggestion and takes no other option. */
export async function train({ profile, answers }: Kind, seed: string, sessions: number): Promise<Judged[]> {
  const trainee = await newTrainee(profile);
  const start = await trainee.state();
  const lifter = inventLifter(start, seed);
  const places = placesOf(start.profile.location);
  const counts = new Map<string, number>();
  const judged: Judged[] = [];
  for (let day = 1; day <= sessions; day++) {
    lifter.newDay();
    const open = await startSession(trainee.db, { place: places[day % places.length]! });
    const lifts: Worked[] = [];
    for (const { exerciseId } of open.exercises)
      lifts.push(await workLift(trainee, lifter, exerciseId, answers));
    const rating = ratingFor(lifts);
    const { suggested, changes } = await trainee.finish({ rating });
    const state = await trainee.state();
    for (const worked of lifts) {
      const { exerciseId } = worked.lift;
      const nth = (counts.get(liftId(worked.lift)) ?? 0) + 1;
      counts.set(liftId(worked.lift), nth);
      const change = changes.find(({ outing }) => outing.exerciseId === exerciseId);
      const text = change && describeChange(change, state);
      const said = text ? `${changeSentence(text)}. ${text.note ?? ''}`.trim() : '';
      judged.push({
        ...worked,
        day,
        nth,
        said,
        goal: GOAL_RANGE[profile.goal],
        rating: suggested.includes(exerciseId) ? rating : 'right',
      });
    }
  }
  await trainee.db.close();
  return judged;
}
