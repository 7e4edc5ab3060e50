export type Score = readonly (number | boolean)[];

function compare(a: Score, b: Score): number {
  const index = a.findIndex((value, at) => value !== b[at]);
  return index < 0 ? 0 : Number(a[index]) - Number(b[index]);
}

/** Lowest score first. Later parts of a score break ties, and false comes before true. */
export function ranked<Item>(items: readonly Item[], scoreOf: (item: Item) => Score): Item[] {
  return items
    .map((item) => ({ item, score: scoreOf(item) }))
    .sort((a, b) => compare(a.score, b.score))
    .map(({ item }) => item);
}

/** All that share the lowest score. */
export function best<Item>(items: readonly Item[], scoreOf: (item: Item) => Score): Item[] {
  const [first] = ranked(items, scoreOf);
  if (first === undefined) return [];
  const lowest = scoreOf(first);
  return items.filter((item) => compare(scoreOf(item), lowest) === 0);
}
