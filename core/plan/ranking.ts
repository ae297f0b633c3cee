/** Sorts by a list of costs, the first the most important. Ties keep their order. */
export function rankBy<T>(items: readonly T[], costsOf: (item: T) => readonly (number | boolean)[]): T[] {
  return items
    .map((item, position) => ({ item, costs: [...costsOf(item).map(Number), position] }))
    .sort((a, b) => a.costs.reduce((order, cost, index) => order || cost - (b.costs[index] ?? 0), 0))
    .map(({ item }) => item);
}
