import type { TrainingRecords } from './entities';
import type { Catalogue } from './exercise';
import type { Outing } from './outing';
import type { Plan } from './plan';
import type { Preferences } from './preferences';
import type { UserProfile } from './profile';
import type { Equipment, Place } from './vocabulary';

/** How many of a lift's latest outings the rules read. */
export const OUTINGS_READ = 5;

/** Everything that the training rules read. Its size does not grow with the history. */
export interface TrainingState {
  /** With the user's own exercises. */
  readonly catalogue: Catalogue;
  readonly records: TrainingRecords;
  readonly profile: UserProfile;
  readonly preferences: Preferences;
  readonly plan: Plan;
  /** By `liftId`, newest first. */
  readonly outings: Readonly<Record<string, readonly Outing[]>>;
}

export function kitAt(
  { profile, preferences }: Pick<TrainingState, 'profile' | 'preferences'>,
  place: Place,
): readonly Equipment[] {
  return place === 'elsewhere' ? preferences.kitElsewhere : profile.equipment[place];
}
