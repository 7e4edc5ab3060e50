import { groupBy } from './collections.ts';
import type { Direction, Pattern } from './network.ts';

/** Patterns that a rider can't tell apart, such as two operators' copies of a joint route. */
export interface Variant {
  pattern: Pattern;
  patternIds: string[];
}

/** The distinct ways through one direction, in the order of `patterns`. */
export function variantsOf(patterns: readonly Pattern[], direction: Direction): Variant[] {
  const byStops = groupBy(
    patterns.filter((pattern) => pattern.direction === direction),
    (pattern) => pattern.calls.map((call) => call.stop.siteId).join(),
  );
  return [...byStops.values()].map((alike) => ({
    pattern: alike[0],
    patternIds: alike.map((pattern) => pattern.id),
  }));
}
