import { isInService } from '@lailo/transit/bikes';
import { spreadOut, type NearbyEntry } from '@lailo/transit/nearby';

/** At zoom 0 and Taiwan's latitude. Each step of zoom halves it. */
const METRES_PER_POINT = 71_500;
const MARKER_POINTS = 26;
const BIKE_MARKER_POINTS = 44;

export function zoomToFit(metres: number, points: number): number {
  return Math.log2((METRES_PER_POINT * points) / metres);
}

/** The entries with room for a marker, bikes first, then stations. The rest stay dots. */
export function roomyEntries(entries: readonly NearbyEntry[], zoom: number): NearbyEntry[] {
  const metresPerPoint = METRES_PER_POINT / 2 ** zoom;
  const only = (kind: NearbyEntry['kind']): NearbyEntry[] =>
    entries.filter((entry) => entry.kind === kind);
  // A closed station must not crowd out the working one beside it.
  const working = entries.filter((entry) => entry.kind === 'bikes' && isInService(entry.counts));
  const bikes = spreadOut(
    [...new Set([...working, ...only('bikes')])],
    BIKE_MARKER_POINTS * metresPerPoint,
  );
  return spreadOut([...bikes, ...only('station'), ...only('stop')], MARKER_POINTS * metresPerPoint);
}
