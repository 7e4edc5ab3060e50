import { BOARDINGS, type StopService } from '@lailo/transit';
import { JSON_LIST, type Bundle } from './driver.ts';
import { unpackDeltas } from './packing.ts';
import type { PatternRow } from './patterns.ts';
import { routesByKey } from './routes.ts';
import { stopKeysById, stopsByKey } from './stops.ts';

const COLUMNS = [
  'id',
  'route_key',
  'direction',
  'headsign_zh',
  'headsign_en',
  'stop_keys',
  'boardings',
  'pole_ids',
] as const;

/** Each route direction at the whole stops that `stopIds` stand for, once for each visit. */
export async function servicesAtStops(
  bundle: Bundle,
  stopIds: readonly string[],
): Promise<StopService[]> {
  const stopKeys = [...(await stopKeysById(bundle, stopIds)).values()];
  const [stops, patterns] = await Promise.all([
    stopsByKey(bundle, stopKeys),
    bundle.all<Pick<PatternRow, (typeof COLUMNS)[number]>>(
      `SELECT ${COLUMNS.join()} FROM patterns
       WHERE key IN (SELECT pattern_key FROM stop_patterns WHERE stop_key IN ${JSON_LIST})
       ORDER BY key`,
      [JSON.stringify(stopKeys)],
    ),
  ]);
  const routes = await routesByKey(bundle, new Set(patterns.map((row) => row.route_key)));

  const services = new Map<string, StopService>();
  for (const pattern of patterns) {
    const keys = unpackDeltas(pattern.stop_keys);
    const boardings = unpackDeltas(pattern.boardings);
    const visits = new Map<number, number>();
    let poleIds: string[] | undefined;
    keys.forEach((key, index) => {
      const stop = stops.get(key);
      if (!stop) return;
      const visit = (visits.get(key) ?? 0) + 1;
      visits.set(key, visit);
      const boarding = BOARDINGS[boardings[index]!]!;
      const terminates = index === keys.length - 1;

      const identity = `${pattern.route_key} ${pattern.direction} ${key} ${visit}`;
      const known = services.get(identity);
      if (known) {
        if (known.boarding !== boarding) known.boarding = 'both';
        known.terminates &&= terminates;
        return;
      }
      poleIds ??= pattern.pole_ids.split(',');
      services.set(identity, {
        stop,
        route: routes.get(pattern.route_key)!,
        direction: pattern.direction,
        headsign: { zh: pattern.headsign_zh, en: pattern.headsign_en },
        patternId: pattern.id,
        stopId: poleIds[index]!,
        order: index + 1,
        visit,
        boarding,
        terminates,
      });
    });
  }
  return [...services.values()];
}
