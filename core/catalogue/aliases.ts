/** Other names for each exercise, by id. */
export const ALIASES: Readonly<Partial<Record<string, string[]>>> = {};
