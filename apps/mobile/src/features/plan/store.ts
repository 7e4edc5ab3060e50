import { uniqueBy } from '@lailo/transit';
import { z } from 'zod';
import { stored } from '../../storage/stored.ts';
import { tripKey, tripSchema, type Trip } from './trip.ts';

const MAX_RECENT = 8;

export const useRecentTrips = stored('recent-trips', {
  schema: z.object({ trips: z.array(tripSchema) }),
  initial: { trips: [] },
});

export function setRecentTrips(trips: Trip[]): void {
  useRecentTrips.setState({ trips: uniqueBy(trips, tripKey).slice(0, MAX_RECENT) });
}

export function rememberTrip(trip: Trip): void {
  setRecentTrips([tripSchema.parse(trip), ...useRecentTrips.getState().trips]);
}
