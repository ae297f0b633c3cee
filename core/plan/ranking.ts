type Costs = readonly (number | boolean)[];

function compare(a: Costs, b: Costs): number {
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) return Number(a[index]) - Number(b[index]);
  }
  return 0;
}

/** Sorts by a list of costs, the first the most important. Ties keep their order. */
export function rankBy<T>(items: readonly T[], costsOf: (item: T) => Costs): T[] {
  return items
    .map((item, position) => ({ item, position, costs: costsOf(item) }))
    .sort((a, b) => compare(a.costs, b.costs) || a.position - b.position)
    .map(({ item }) => item);
}
