import { displayArrival } from '../arrival-display.ts';
import { dueAt, type Eta } from '../live.ts';
import { hasLiveFeed } from '../network.ts';
import { MINUTE, type Instant } from '../time.ts';
import { isRide, reachedAt, type Itinerary, type RideLeg } from './itinerary.ts';

/** Live times say nothing of a bus that is boarded later than this. */
const LIVE_HORIZON = 30 * MINUTE;

/** The bus ride whose live times matter to someone who leaves at `departAt`. */
export function firstBus({ legs }: Itinerary, departAt: Instant): RideLeg | undefined {
  const bus = legs.filter(isRide).find(({ options }) => hasLiveFeed(options[0]));
  return bus && reachedAt(bus) - departAt <= LIVE_HORIZON ? bus : undefined;
}

export interface LiveBus {
  routeId: string;
  minutes: number;
}

/** The first tracked bus that a rider `minutesAway` can make, or else the one nearest to that. */
export function busToCatch(
  etas: readonly Eta[],
  minutesAway: number,
  now: Instant,
): LiveBus | undefined {
  const buses = etas
    .filter((eta) => {
      const { kind, staleSeconds } = displayArrival(eta, now);
      return staleSeconds === null && (kind === 'minutes' || kind === 'arriving');
    })
    .flatMap((eta) => (eta.following ? [eta, { ...eta, seconds: eta.following.seconds }] : eta))
    .map((eta) => ({
      routeId: eta.routeId,
      minutes: Math.max(0, Math.floor((dueAt(eta)! - now) / MINUTE)),
    }))
    .sort((a, b) => a.minutes - b.minutes);
  return buses.find(({ minutes }) => minutes >= minutesAway) ?? buses.pop();
}
