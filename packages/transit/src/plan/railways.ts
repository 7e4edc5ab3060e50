import type { RailOffer } from '../coach/rail-offers.ts';
import { minBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { Station } from '../network.ts';

/** The shortest trip that is worth a train, and how far riders go to a station, in metres. */
const RAILWAYS = [
  { kind: 'thsr', shortest: 55_000, reach: 10_000 },
  { kind: 'tra', shortest: 18_000, reach: 3000 },
] as const;

/** Few trains call at a small station, so a larger one a little further off is better. */
const METRES_PER_GRADE = 500;

/** The railways with a station near each end of a long trip. */
export function railwaysBetween(
  from: LatLon,
  to: LatLon,
  stations: readonly Station[],
): RailOffer[] {
  return RAILWAYS.flatMap(({ kind, shortest, reach }) => {
    if (distanceMetres(from, to) < shortest) return [];
    const [start, end] = [from, to].map((place) =>
      minBy(
        stations.filter((near) => near.kind === kind && distanceMetres(place, near) <= reach),
        (near) => distanceMetres(place, near) + near.grade * METRES_PER_GRADE,
      ),
    );
    return start && end ? { kind, from: start, to: end } : [];
  });
}
