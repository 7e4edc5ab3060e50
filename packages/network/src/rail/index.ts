import type { RailKind, Station } from '@lailo/transit';
import type { RailStations } from '@lailo/transit/rail';
import { oncePerBundle } from '../driver.ts';
import { allStations } from '../stations.ts';

/** In the order of their ids, which is their order along the line. */
export const railStations = oncePerBundle(async (bundle): Promise<RailStations> => {
  const stations = [...(await allStations(bundle))].sort((a, b) => (a.id < b.id ? -1 : 1));
  const of = (kind: RailKind): Map<string, Station> =>
    new Map(stations.filter((each) => each.kind === kind).map((each) => [each.id, each]));
  return { tra: of('tra'), thsr: of('thsr') };
});
