import { groupBy } from '../collections.ts';
import type { Call, Pattern } from '../network.ts';
import type { CallReport } from './reports.ts';

export interface PatternCall {
  pattern: Pattern;
  call: Call;
}

/** The calls that share one ETA: the same visit to the same stop in one direction, main one first. */
export type SharedCall = readonly [PatternCall, ...PatternCall[]];

/** Keeps those that fit, unless none does. */
function prefer<Item>(items: Item[], fits: (item: Item) => boolean): Item[] {
  const fitting = items.filter(fits);
  return fitting.length > 0 ? fitting : items;
}

/** A route's patterns, arranged for finding the call that a feed's row means. */
export class RouteLayout {
  readonly sharedCalls: readonly SharedCall[];
  private readonly callsByPole: Map<string, PatternCall[]>;

  constructor(readonly patterns: readonly Pattern[]) {
    const calls = patterns.flatMap((pattern) => pattern.calls.map((call) => ({ pattern, call })));
    const shared = groupBy(
      calls,
      ({ pattern, call }) => `${pattern.direction} ${call.stop.id} ${call.visit}`,
    );
    this.sharedCalls = [...shared.values()];
    this.callsByPole = groupBy(calls, ({ call }) => call.stopId);
  }

  /** The pole decides. Sub-route, sequence and direction only break ties, in that order. */
  locate({ stopId, subRouteId, sequence, direction }: CallReport): PatternCall | undefined {
    let calls = this.callsByPole.get(stopId) ?? [];
    if (calls.length > 1) {
      calls = prefer(calls, ({ pattern }) => pattern.subRouteId === subRouteId);
      calls = prefer(calls, ({ call }) => call.sequence === sequence);
      calls = prefer(calls, ({ pattern }) => pattern.direction === direction);
    }
    return calls[0];
  }
}
