import type { Exercise } from '../model/exercise';
import type { OwnExercise } from '../model/ownExercise';
import { volumeKg } from '../model/session';
import type { MatchedLift } from './matching';

/** A name that matched nothing by itself. */
export interface UnknownName {
  readonly nameKey: string;
  readonly asOwn: OwnExercise;
  readonly matchedByHand?: Exercise;
  readonly sets: number;
}

export interface Preview {
  readonly sessions: number;
  readonly sets: number;
  readonly volumeKg: number;
  /** The most used first. */
  readonly unknown: readonly UnknownName[];
}

export function countSets(lifts: readonly { readonly sets: readonly unknown[] }[]): number {
  return lifts.reduce((sum, lift) => sum + lift.sets.length, 0);
}

export function previewOf(sessions: readonly { readonly lifts: readonly MatchedLift[] }[]): Preview {
  const lifts = sessions.flatMap((session) => session.lifts);
  const unknown = new Map<string, UnknownName>();
  for (const { nameKey, asOwn, exercise, sets } of lifts) {
    if (!asOwn) continue;
    const matchedByHand = exercise.id === asOwn.id ? undefined : exercise;
    unknown.set(nameKey, {
      nameKey,
      asOwn,
      matchedByHand,
      sets: (unknown.get(nameKey)?.sets ?? 0) + sets.length,
    });
  }
  return {
    sessions: sessions.length,
    sets: countSets(lifts),
    volumeKg: lifts.reduce((sum, lift) => sum + volumeKg(lift.sets), 0),
    unknown: [...unknown.values()].sort((a, b) => b.sets - a.sets),
  };
}
