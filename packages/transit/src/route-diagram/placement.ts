import { groupBy, minBy } from '../collections.ts';
import { dueAt, type Eta, type Vehicle } from '../live.ts';
import type { Call, Pattern } from '../network.ts';
import type { Variant } from '../variants.ts';

const visitKey = (stopId: string | undefined, visit = 1): string => `${stopId} ${visit}`;

/** The ETA for each call of a variant. Patterns use different poles, so they meet at the stop. */
export function etasAlong(
  variant: Variant,
  patterns: readonly Pattern[],
  etas: readonly Eta[],
): (Eta | undefined)[] {
  const stopOfPole = new Map(
    patterns.flatMap(({ calls }) => calls.map((call) => [call.stopId, call.stop.id])),
  );
  const byVisit = new Map(
    etas
      .filter((eta) => eta.direction === variant.pattern.direction)
      .map((eta) => [visitKey(stopOfPole.get(eta.stopId), eta.visit), eta]),
  );
  const alike = patterns.filter((pattern) => variant.patternIds.includes(pattern.id));
  return variant.pattern.calls.map((_, index) => {
    const calls = alike.flatMap((pattern) => pattern.calls[index] ?? []);
    const found = calls.flatMap((call) => byVisit.get(visitKey(call.stop.id, call.visit)) ?? []);
    return minBy(found, (eta) => dueAt(eta) ?? Infinity);
  });
}

/**
 * The buses in each gap of a variant's line: gap 0 is before the first stop, and gap n after the
 * nth. A bus of another variant is drawn only where the two share the road.
 */
export function vehiclesAlong(
  variant: Variant,
  patterns: readonly Pattern[],
  vehicles: readonly Vehicle[],
): Map<number, Vehicle[]> {
  const orders = new Map(
    variant.pattern.calls.map((call) => [visitKey(call.stop.id, call.visit), call.order]),
  );
  const orderOf = (call: Call | undefined): number | undefined =>
    call && orders.get(visitKey(call.stop.id, call.visit));

  function sharedOrder({ patternId, nearStopOrder, atStop }: Vehicle): number | undefined {
    if (variant.patternIds.includes(patternId)) return nearStopOrder;
    const calls = patterns.find((pattern) => pattern.id === patternId)?.calls ?? [];
    const staysOnLine = atStop || orderOf(calls[nearStopOrder]) !== undefined;
    return staysOnLine ? orderOf(calls[nearStopOrder - 1]) : undefined;
  }

  const onLine = vehicles.filter(
    (vehicle) => vehicle.direction === variant.pattern.direction && sharedOrder(vehicle),
  );
  return groupBy(onLine, (vehicle) => sharedOrder(vehicle)! - (vehicle.atStop ? 1 : 0));
}
