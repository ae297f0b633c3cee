import type { Rack } from '../model/preferences';
import type { PlanInputs } from '../model/profile';
import type { Goal, Rating, RepRange, Units, UsualPlace } from '../model/vocabulary';

/** The records of format 1 that format 2 holds in another way. Set logs, notes, milestones and the entitlement are as they were. */
export interface Format1 {
  readonly profile: PlanInputs & { readonly planId: string; readonly createdAt: number };
  readonly preferences: {
    readonly units: Units;
    readonly defaultRestSec: number | null;
    readonly racks: Partial<Record<UsualPlace, Rack>>;
    readonly rackOffered: boolean;
  };
  readonly plan: {
    readonly id: string;
    readonly templateCount: number;
    readonly nextTemplateIndex: number;
    readonly slots: readonly {
      readonly place: UsualPlace;
      readonly templateIndex: number;
      readonly exerciseId: string;
      readonly generatedId: string;
    }[];
  };
  readonly progress: RepRange & {
    readonly id: string;
    readonly place: UsualPlace;
    readonly exerciseId: string;
    readonly goal: Goal;
    readonly targetWeightKg: number;
    readonly targetReps: number;
    readonly isGuess?: boolean;
    readonly easedFromKg?: number;
  };
  readonly session: {
    readonly id: string;
    readonly planId: string;
    readonly templateIndex: number;
    readonly focus: string;
    readonly place: UsualPlace;
    readonly lighter: boolean;
    readonly startedAt: number;
    readonly endedAt: number | null;
    readonly status: 'in_progress' | 'completed' | 'abandoned';
    readonly rating: Rating | null;
    readonly changes: readonly { readonly sessionExerciseId: string; readonly cause: string }[];
  };
  readonly sessionExercise: {
    readonly turn: number;
    readonly handedOverSets: number;
    readonly ratingApplied: boolean;
  };
}

/** These are replaced by records of other entities. */
export const RETIRED_ENTITIES = ['profile', 'preferences', 'plan', 'progress'] as const;
/** These keep their entity, id and stamp. */
export const RESHAPED_ENTITIES = ['session', 'sessionExercise'] as const;

/** What converting one record needs to know of the rest of the account. */
export interface Account1 {
  readonly profile?: Format1['profile'];
  readonly preferences?: Format1['preferences'];
  /** When the latest session that has ended began. The stored targets take in every session up to it. */
  readonly lastStartedAt: number;
}
