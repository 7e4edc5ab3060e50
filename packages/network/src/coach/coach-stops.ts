import { BOARDINGS, groupBy, type Boarding, type CityCode, type Stop } from '@lailo/transit';
import { canAlight, canBoard } from '@lailo/transit/coach';
import { oncePerBundle } from '../driver.ts';
import { unpackDeltas } from '../packing.ts';
import type { PatternRow } from '../patterns.ts';
import { stopsByKey } from '../stops.ts';

interface CoachCall {
  patternKey: number;
  order: number;
  boarding: Boarding;
}

export interface CoachStop {
  stop: Stop;
  calls: CoachCall[];
  routeKeys: Set<number>;
}

interface CoachStops {
  all: CoachStop[];
  byCity: Map<CityCode, CoachStop[]>;
  byTown: Map<Stop['townId'] | undefined, CoachStop[]>;
}

/** Every stop that a coach calls at. The bundle has no index by city or town, so this is one. */
export const coachStops = oncePerBundle(async (bundle): Promise<CoachStops> => {
  type Row = Pick<PatternRow, 'route_key' | 'stop_keys' | 'boardings'> & { key: number };
  const patterns = await bundle.all<Row>(
    `SELECT key, route_key, stop_keys, boardings FROM patterns
     WHERE route_key IN (SELECT key FROM routes WHERE mode = 'coach')`,
  );
  const served = new Map<number, Omit<CoachStop, 'stop'>>();
  for (const pattern of patterns) {
    const boardings = unpackDeltas(pattern.boardings);
    unpackDeltas(pattern.stop_keys).forEach((stopKey, index) => {
      let service = served.get(stopKey);
      if (!service) served.set(stopKey, (service = { calls: [], routeKeys: new Set() }));
      const boarding = BOARDINGS[boardings[index]!]!;
      service.calls.push({ patternKey: pattern.key, order: index + 1, boarding });
      service.routeKeys.add(pattern.route_key);
    });
  }
  const stops = await stopsByKey(bundle, served.keys());
  const all = [...served].map(([key, { calls, routeKeys }]) => ({
    stop: stops.get(key)!,
    calls,
    routeKeys,
  }));
  return {
    all,
    byCity: groupBy(all, ({ stop }) => stop.city),
    byTown: groupBy(all, ({ stop }) => stop.townId),
  };
});

/** Tells the calls at which someone who boarded at one of `stops` can alight. */
export function reachableFrom(stops: Iterable<CoachStop>): (call: CoachCall) => boolean {
  const earliest = new Map<number, number>();
  for (const { calls } of stops) {
    for (const { patternKey, order } of calls.filter(canBoard)) {
      earliest.set(patternKey, Math.min(order, earliest.get(patternKey) ?? order));
    }
  }
  return (call) => call.order > (earliest.get(call.patternKey) ?? Infinity) && canAlight(call);
}
