/** Lifetime volumes, lightest first. */
export const MILESTONES_KG = [
  1_000, 5_000, 10_000, 25_000, 50_000, 100_000, 250_000, 500_000, 1_000_000,
] as const;
