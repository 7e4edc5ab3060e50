import { groupBy, uniqueBy } from '../collections.ts';
import type { Operator, Pattern, Route } from '../network.ts';
import type { HeadwayBand, Trip } from '../schedule.ts';
import type { Holidays } from '../service-days.ts';
import type { RideEnds } from './ends.ts';

/** The part of one pattern that leads from the rider's origin to their destination. */
export interface Leg extends RideEnds {
  route: Route;
  pattern: Pattern;
  /** All who run the variant, as TDX often files a joint route's trips under the partner. */
  operators: Operator[];
  trips: Trip[];
  bands: HeadwayBand[];
}

/** Every direct way from one place to another, whatever the day. */
export interface Corridor {
  legs: Leg[];
  holidays: Holidays;
}

/** Those with the most trips first. */
export function operatorsOf({ legs }: Corridor): Operator[] {
  const shares = legs.flatMap(({ operators, trips }) =>
    operators.map((operator) => ({ operator, trips: trips.length })),
  );
  return [...groupBy(shares, ({ operator }) => operator)]
    .map(([operator, own]) => ({ operator, trips: own.reduce((sum, { trips }) => sum + trips, 0) }))
    .sort((a, b) => b.trips - a.trips)
    .map(({ operator }) => operator);
}

export function runBy(operatorId: string, corridor: Corridor): Corridor {
  const legs = corridor.legs.filter((leg) => leg.operators.some(({ id }) => id === operatorId));
  return { ...corridor, legs };
}

export const isTimed = (leg: Leg): boolean => leg.trips.length + leg.bands.length > 0;

/** A leg of each route that makes the journey but publishes no times for it. */
export function untimedLegs({ legs }: Corridor): Leg[] {
  const timed = new Set(legs.filter(isTimed).map((leg) => leg.route.id));
  const untimed = legs.filter((leg) => !timed.has(leg.route.id));
  return uniqueBy(untimed, (leg) => leg.route.id);
}
