import type { LiftName } from '../adapt/recall';
import { targetFor } from '../adapt/target';
import { aimText } from '../adapt/wording';
import { liftId } from '../model/prescription';
import type { SessionLog } from '../model/session';
import type { TrainingState } from '../model/state';

/** The session's lifts, and the variations that its rating moved on to. */
function liftsShownBy({ session, exercises }: SessionLog): LiftName[] {
  const lifts = exercises.flatMap(({ id, place, exerciseId }) =>
    [exerciseId, session.decisions[id]?.movedToId ?? exerciseId].map((each) => ({ place, exerciseId: each })),
  );
  return [...new Map(lifts.map((lift) => [liftId(lift), lift])).values()];
}

/** One line for each of the session's lifts whose target is not what it was. */
export function movedTargets(before: TrainingState, after: TrainingState, log: SessionLog): string[] {
  return liftsShownBy(log).flatMap((lift) => {
    const exercise = after.catalogue.get(lift.exerciseId);
    const [was, now] = [before, after].map((state) =>
      aimText(targetFor(state, lift), exercise, after.preferences.units),
    );
    const place = after.profile.location === 'both' || lift.place === 'elsewhere' ? ` (${lift.place})` : '';
    return was === now ? [] : [`${exercise.name}${place}: now ${now} (was ${was})`];
  });
}
