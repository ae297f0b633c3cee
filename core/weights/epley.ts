/** Epley's estimate of the heaviest single. A single is its own maximum, and no reps estimate nothing. */
export function estimatedMaxKg(weightKg: number, reps: number): number {
  return reps <= 1 ? weightKg * reps : weightKg * (1 + reps / 30);
}

/** The weight that is as hard for `toReps` as `weightKg` is for `fromReps`. */
export function equivalentKg(weightKg: number, fromReps: number, toReps: number): number {
  return (weightKg * (30 + fromReps)) / (30 + toReps);
}

/** The reps at `toKg` that are as hard as `reps` at `fromKg`. */
export function equivalentReps(reps: number, fromKg: number, toKg: number): number {
  return ((30 + reps) * fromKg) / toKg - 30;
}
