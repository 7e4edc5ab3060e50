import { groupBy, type HeadwayBand, type Schedule, type Trip } from '@lailo/transit';

export interface PlannedTrip extends Pick<Trip, 'service' | 'departure' | 'offsets'> {
  /** The call, from 0, where it enters service. `departure` is as if it had come all the way. */
  joinsAt?: number;
}
export type PlannedBand = Omit<HeadwayBand, 'patternId' | 'operatorId'>;

/** When a pattern runs, and how that is known. */
export interface Timing {
  source: 'published' | 'returning' | 'assumed';
  trips: PlannedTrip[];
  bands: PlannedBand[];
}

/** By pattern id, for the patterns that have trips or headways. */
export function publishedTimings(schedule: Schedule): Map<string, Timing> {
  const trips = groupBy(schedule.trips, (trip) => trip.patternId);
  const bands = groupBy(schedule.bands, (band) => band.patternId);
  return new Map(
    [...trips.keys(), ...bands.keys()].map((id) => [
      id,
      { source: 'published', trips: trips.get(id) ?? [], bands: bands.get(id) ?? [] },
    ]),
  );
}
