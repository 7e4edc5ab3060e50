import { CITY_CODES, type CityCode } from '../cities.ts';
import type { LatLon } from '../geo.ts';
import { MINUTE, type Instant } from '../time.ts';

const WITHOUT_FEED: readonly CityCode[] = [
  'Keelung',
  'NantouCounty',
  'YilanCounty',
  'PenghuCounty',
  'KinmenCounty',
  'LienchiangCounty',
];

/** The cities whose bike share TDX publishes. */
export const BIKE_CITIES = CITY_CODES.filter((city) => !WITHOUT_FEED.includes(city));

/** Counts pass through the operator's, TDX's and the relay's refresh, so fresh ones are not new. */
const BIKES_STALE_AFTER = 5 * MINUTE;

export interface BikeCounts {
  /** Every bike that can be rented, electric ones included. */
  bikes: number;
  /** Absent where the operator doesn't say. */
  electric?: number | undefined;
  /** Free docks. */
  docks: number;
  open: boolean;
  /** The source's own time. */
  updatedAt: string;
}

export interface BikeSite extends LatLon {
  id: string;
  name: string;
  nameEn: string;
}

export type BikeStation = BikeSite & BikeCounts;

export interface BikeDisplay {
  state: 'ready' | 'empty' | 'full' | 'closed' | 'unknown';
  /** The counts' age once they are too old to trust. */
  staleMinutes: number | null;
}

function stateOf({ open, bikes, docks }: BikeCounts): BikeDisplay['state'] {
  if (!open || bikes + docks === 0) return 'closed';
  if (bikes === 0) return 'empty';
  return docks === 0 ? 'full' : 'ready';
}

export function isInService(counts: BikeCounts | undefined): boolean {
  return !counts || stateOf(counts) !== 'closed';
}

/** What a rider is told about a station at `now`. */
export function displayBikes(counts: BikeCounts | undefined, now: Instant): BikeDisplay {
  if (!counts) return { state: 'unknown', staleMinutes: null };
  const age = now - Date.parse(counts.updatedAt);
  return {
    state: stateOf(counts),
    staleMinutes: age > BIKES_STALE_AFTER ? Math.floor(age / MINUTE) : null,
  };
}
