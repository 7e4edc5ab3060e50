import { groupBy } from '../collections.ts';
import type { Pattern, PatternCall } from '../network.ts';
import type { CallReport } from './reports.ts';

/** The calls that share one ETA: the same visit to the same stop in one direction, main one first. */
export type SharedCall = readonly [PatternCall, ...PatternCall[]];

/** Keeps those that fit, unless none does. */
function prefer<Item>(items: readonly Item[], fits: (item: Item) => boolean): readonly Item[] {
  const fitting = items.filter(fits);
  return fitting.length > 0 ? fitting : items;
}

/** A route's patterns, arranged for finding the call that a feed's row means. */
export class RouteLayout {
  readonly sharedCalls: readonly SharedCall[];
  /** Nearly always one of `sharedCalls` itself, which spares a list for each pole in the country. */
  private readonly callsByPole = new Map<string, readonly PatternCall[]>();

  constructor(readonly patterns: readonly Pattern[]) {
    const calls = patterns.flatMap((pattern) => pattern.calls.map((call) => ({ pattern, call })));
    const shared = groupBy(
      calls,
      ({ pattern, call }) => `${pattern.direction} ${call.stop.id} ${call.visit}`,
    );
    // A copy drops the spare room of a list that grew.
    this.sharedCalls = [...shared.values()].map((group) => [...group]);
    for (const group of this.sharedCalls) {
      for (const pole of new Set(group.map(({ call }) => call.stopId))) {
        this.callsByPole.set(pole, this.callsByPole.get(pole)?.concat(group) ?? group);
      }
    }
  }

  /** The pole decides. Sub-route, sequence and direction only break ties, in that order. */
  locate({ stopId, subRouteId, sequence, direction }: CallReport): PatternCall | undefined {
    let calls = this.callsByPole.get(stopId) ?? [];
    if (calls.length > 1) {
      calls = calls.filter(({ call }) => call.stopId === stopId);
      calls = prefer(calls, ({ pattern }) => pattern.subRouteId === subRouteId);
      calls = prefer(calls, ({ call }) => call.sequence === sequence);
      calls = prefer(calls, ({ pattern }) => pattern.direction === direction);
    }
    return calls[0];
  }
}
