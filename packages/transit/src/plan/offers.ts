import { MINUTE } from '../time.ts';
import { isFarFetched } from './far-fetched.ts';
import { MAX_ITINERARIES, isRide, type Itinerary, type RideLeg } from './itinerary.ts';

/** Each minute on foot is minded this much more than one aboard, and each fare as these minutes. */
const EFFORT = { walking: 0.5, ride: 3 };
/** Nobody minds this many minutes more of anything. */
const TRIFLE = 3;
const FAR_LATER = 12;
const WORTH_A_LAST_RESORT = 60;
const STROLL = 20;

function minutesAfter(itinerary: Itinerary, other: Itinerary): number {
  return (Date.parse(itinerary.arrTime) - Date.parse(other.arrTime)) / MINUTE;
}

function ridesOf({ legs }: Itinerary): RideLeg[] {
  return legs.filter(isRide);
}

/** The minutes that it is worth to be spared so much of the walk. */
function comfortOf(itinerary: Itinerary, walk: Itinerary): number {
  const spared = walk.walkMin - itinerary.walkMin;
  return EFFORT.walking * spared - EFFORT.ride * ridesOf(itinerary).length;
}

function isOutdone(itinerary: Itinerary, by: Itinerary): boolean {
  const later = minutesAfter(itinerary, by);
  if (later >= -FAR_LATER && itinerary.walkMin > by.walkMin + STROLL) return true;
  if (by.walkMin > itinerary.walkMin + TRIFLE || by.transfers > itinerary.transfers) return false;
  // Many would rather change trains than find their way by bus.
  const changesInVain =
    by.transfers < itinerary.transfers && ridesOf(itinerary).some(({ mode }) => mode === 'bus');
  return changesInVain ? later >= -TRIFLE : later >= FAR_LATER && by.totalMin <= itinerary.totalMin;
}

function ridesTheSame(itinerary: Itinerary, other: Itinerary): boolean {
  const [own, others] = [ridesOf(itinerary), ridesOf(other)];
  const sharesRoute = ({ options }: RideLeg, index: number): boolean =>
    options.some(({ routeId }) => routeId === others[index]!.routeId);
  return own.length === others.length && own.every(sharesRoute);
}

/** Puts in the plain walk where somebody would choose it. */
function withWalk(rides: Itinerary[], walk: Itinerary): Itinerary[] {
  const fewer = rides.slice(0, MAX_ITINERARIES - 1);
  if (rides.every((each) => minutesAfter(each, walk) >= comfortOf(each, walk))) {
    return [walk, ...fewer];
  }
  const isAsQuick = rides.every((each) => minutesAfter(walk, each) <= TRIFLE);
  return isAsQuick || walk.totalMin <= STROLL ? [...fewer, walk] : rides;
}

/**
 * Leaves out what nobody would choose, but for one last resort. The relay does so between two
 * stops, and the phone again between the rider's own places.
 */
export function worthOffering(found: readonly Itinerary[], walk?: Itinerary): Itinerary[] {
  const rides = found
    .filter(({ legs }) => legs.some(isRide))
    .filter((each) => !walk || each.totalMin - walk.totalMin < comfortOf(each, walk));
  const sensible = rides
    .filter((each) => !isFarFetched(each))
    .filter((each, _, all) => !all.some((other) => isOutdone(each, other)))
    .filter((each, index, all) => !all.slice(0, index).some((other) => ridesTheSame(each, other)));
  const offers = walk ? withWalk(sensible, walk) : sensible;
  const lastResort = rides.find(
    (each) =>
      isFarFetched(each) &&
      offers.every((other) => minutesAfter(other, each) > WORTH_A_LAST_RESORT),
  );
  if (!lastResort) return offers;
  return [...offers.slice(0, MAX_ITINERARIES - 1), { ...lastResort, lastResort: true }];
}
