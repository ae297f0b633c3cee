import type { Catalogue } from './exercise';
import type { Plan } from './plan';
import type { Preferences, UserProfile } from './profile';
import type { LiftProgress } from './progress';

/** Everything that the training rules read. Its size does not grow with the history. */
export interface TrainingState {
  readonly catalogue: Catalogue;
  readonly profile: UserProfile;
  readonly preferences: Preferences;
  readonly plan: Plan;
  /** By `progressId`. */
  readonly progress: Readonly<Record<string, LiftProgress>>;
}
