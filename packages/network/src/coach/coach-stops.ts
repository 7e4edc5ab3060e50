import type { Stop } from '@lailo/transit';
import { oncePerBundle } from '../driver.ts';
import { unpackDeltas } from '../packing.ts';
import { stopsByKey } from '../stops.ts';

export interface CoachStop {
  stop: Stop;
  calls: { patternKey: number; order: number }[];
  routeKeys: Set<number>;
}

/** Every stop that a coach calls at. The bundle has no index by city or town, so this is one. */
export const coachStops = oncePerBundle(async (bundle): Promise<CoachStop[]> => {
  const patterns = await bundle.all<{ key: number; route_key: number; stop_keys: Uint8Array }>(
    `SELECT key, route_key, stop_keys FROM patterns
     WHERE route_key IN (SELECT key FROM routes WHERE mode = 'coach')`,
  );
  const served = new Map<number, Omit<CoachStop, 'stop'>>();
  for (const pattern of patterns) {
    unpackDeltas(pattern.stop_keys).forEach((stopKey, index) => {
      let service = served.get(stopKey);
      if (!service) served.set(stopKey, (service = { calls: [], routeKeys: new Set() }));
      service.calls.push({ patternKey: pattern.key, order: index + 1 });
      service.routeKeys.add(pattern.route_key);
    });
  }
  const stops = await stopsByKey(bundle, served.keys());
  return [...served].map(([key, { calls, routeKeys }]) => ({
    stop: stops.get(key)!,
    calls,
    routeKeys,
  }));
});
