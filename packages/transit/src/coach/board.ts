import type { Eta } from '../live.ts';
import type { Instant } from '../time.ts';
import type { Leg } from './corridor.ts';
import { etasOfRides, hasLeft } from './live-rides.ts';
import { lastOf, type Ride } from './rides.ts';

/** A ride as it stands now, among the day's others. */
export interface BoardEntry {
  ride: Ride;
  eta?: Eta | undefined;
  left?: boolean;
  /** The day's last. */
  last?: boolean;
  /** When the same route next leaves the same stop for the rider's destination. */
  thenAt?: Instant | undefined;
}

/** The departure board for one day's rides. */
export function boardOf(
  rides: readonly Ride[],
  etaAtBoarding: (leg: Leg) => Eta | undefined,
  now: Instant,
): BoardEntry[] {
  const etas = etasOfRides(rides, etaAtBoarding);
  const last = lastOf(rides);
  const previous = new Map<string, BoardEntry>();
  return rides.map((ride) => {
    const eta = etas.get(ride);
    const entry: BoardEntry = { ride, eta, left: hasLeft(ride, eta, now), last: ride === last };
    const { route, board } = ride.leg;
    const journey = `${route.id} ${board.stop.siteId}`;
    const before = previous.get(journey);
    if (before?.ride.trip) before.thenAt = ride.departsAt;
    previous.set(journey, entry);
    return entry;
  });
}
