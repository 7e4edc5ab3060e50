import { readCountdown } from '../arrival-display.ts';
import { groupBy, minBy } from '../collections.ts';
import { dueAt, type Eta } from '../live.ts';
import { MINUTE, type Instant } from '../time.ts';
import type { Leg } from './corridor.ts';
import type { Ride } from './rides.ts';

const MOST_EARLY = 10 * MINUTE;
const MOST_LATE = 60 * MINUTE;

/** The next coach and the one after, each as an ETA of its own. Forecasts are not coaches. */
function trackedCoaches({ following, scheduled, ...next }: Eta): Eta[] {
  if (next.seconds === null || (next.status !== 'normal' && next.status !== 'lastBus')) return [];
  if (!following) return [next];
  const { seconds, plate, patternId } = following;
  return [next, { ...next, seconds, plate, patternId, status: 'normal' }];
}

function rideRunBy(coach: Eta, rides: readonly Ride[]): Ride | undefined {
  const lateness = (ride: Ride): number => dueAt(coach)! - ride.departsAt;
  const fitting = rides.filter(
    (ride) =>
      (!coach.patternId || coach.patternId.startsWith(`${ride.leg.pattern.subRouteId}.`)) &&
      lateness(ride) >= -MOST_EARLY &&
      dueAt(coach)! - ride.lastDepartsAt <= MOST_LATE,
  );
  return minBy(fitting, (ride) => Math.max(-lateness(ride), dueAt(coach)! - ride.lastDepartsAt));
}

/** Gives each tracked coach to the ride of its variant that is timetabled nearest to it. */
export function etasOfRides(
  rides: readonly Ride[],
  etaAtBoarding: (leg: Leg) => Eta | undefined,
): Map<Ride, Eta> {
  const etas = new Map<Ride, Eta>();
  for (const [eta, sharing] of groupBy(rides, (ride) => etaAtBoarding(ride.leg))) {
    let waiting: Ride[] = sharing;
    for (const coach of eta ? trackedCoaches(eta) : []) {
      const ride = rideRunBy(coach, waiting);
      if (!ride || etas.has(ride)) continue;
      etas.set(ride, coach);
      if (ride.trip) waiting = waiting.filter((other) => other !== ride);
    }
  }
  return etas;
}

/** A late coach is still to come after its timetabled minute. */
export function hasLeft(ride: Ride, eta: Eta | undefined, now: Instant): boolean {
  const due = eta && dueAt(eta);
  if (due !== undefined && readCountdown(due, now).kind !== 'unknown') return false;
  return now >= ride.lastDepartsAt + MINUTE;
}
