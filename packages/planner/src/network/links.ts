/** Pairs of numbers for each stop, end to end: a stop's run from `first[stop]` to the next stop's. */
export interface Links {
  first: Int32Array;
  targets: Int32Array;
  values: Int16Array;
}

export type Link = [target: number, value: number];

export function packLinks(count: number, linksOf: (stop: number) => Iterable<Link>): Links {
  const first = new Int32Array(count + 1);
  const targets: number[] = [];
  const values: number[] = [];
  for (let stop = 0; stop < count; stop++) {
    for (const [target, value] of linksOf(stop)) {
      targets.push(target);
      values.push(value);
    }
    first[stop + 1] = targets.length;
  }
  return { first, targets: new Int32Array(targets), values: new Int16Array(values) };
}
