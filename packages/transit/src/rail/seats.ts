import { callsOfRide, type Ride } from './timetable.ts';

/** From the emptiest to the fullest. */
export const SEAT_STATUSES = ['available', 'few', 'full'] as const;
export type SeatStatus = (typeof SEAT_STATUSES)[number];

export interface Seats {
  standard?: SeatStatus | undefined;
  business?: SeatStatus | undefined;
}

/** A train's seats from each station to its next, by the first one's id. */
export type SeatsByLeg = ReadonlyMap<string, Seats>;

/** A ride is as full as its fullest leg, and unknown if any leg might be. */
export function seatsOfRide(ride: Ride, byLeg: SeatsByLeg): Seats {
  const legs = callsOfRide(ride).slice(0, -1);
  function fullest(cabin: keyof Seats): SeatStatus | undefined {
    const statuses = legs.map(({ stationId }) => byLeg.get(stationId)?.[cabin]);
    if (statuses.includes('full')) return 'full';
    if (statuses.includes(undefined)) return undefined;
    return statuses.includes('few') ? 'few' : 'available';
  }
  return { standard: fullest('standard'), business: fullest('business') };
}
