import { timeAtCall, type Pattern } from '@lailo/transit';
import { FIRST_CALL_ONLY } from '../network/profiles.ts';
import type { Timing } from './timing.ts';

/** Most Taipei routes publish only the way out. Each bus turns round at its end and comes back. */
export function returnTiming({ calls }: Pattern, { trips, bands }: Timing): Timing {
  const turnsAt = (departure: number): number =>
    timeAtCall({ departure, offsets: FIRST_CALL_ONLY }, calls, calls.length).minutes;
  return {
    source: 'returning',
    trips: trips.map((trip) => ({
      service: trip.service,
      departure: timeAtCall(trip, calls, calls.length).minutes,
      offsets: FIRST_CALL_ONLY,
    })),
    bands: bands.map((band) => ({ ...band, start: turnsAt(band.start), end: turnsAt(band.end) })),
  };
}
