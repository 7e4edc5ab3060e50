import type { RailKind, Station } from '@lailo/transit';
import type { RailStations } from '@lailo/transit/rail';
import { oncePerBundle, type Bundle } from '../driver.ts';
import { allStations } from '../stations.ts';

/** In the order of their ids, which is their order along the line. */
export const railStations = oncePerBundle(async (bundle): Promise<RailStations> => {
  const stations = [...(await allStations(bundle))].sort((a, b) => (a.id < b.id ? -1 : 1));
  const of = (kind: RailKind): Map<string, Station> =>
    new Map(stations.filter((each) => each.kind === kind).map((each) => [each.id, each]));
  return { tra: of('tra'), thsr: of('thsr') };
});

/** Whether a train ran on the day that the bundle's data was fetched. */
export async function listsTrain(
  bundle: Bundle,
  kind: RailKind,
  trainNo: string,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM train_numbers WHERE kind = ? AND number = ?';
  return (await bundle.all(sql, [kind, trainNo])).length > 0;
}
