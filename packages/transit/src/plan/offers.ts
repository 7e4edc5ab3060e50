import { MINUTE } from '../time.ts';
import { MAX_ITINERARIES, isRide, type Itinerary, type RideLeg } from './itinerary.ts';

/** Each minute on foot is minded this much more than one aboard, and each fare as these minutes. */
const EFFORT = { walking: 0.5, ride: 3 };
/** Nobody minds this many minutes more of anything. */
const TRIFLE = 3;
const FAR_LATER = 12;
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
  if (by.walkMin > itinerary.walkMin + TRIFLE || by.transfers > itinerary.transfers) return false;
  const later = minutesAfter(itinerary, by);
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

/**
 * Leaves out what nobody would choose, and puts in the plain walk where somebody would. The relay
 * does so between two stops, and the phone again between the rider's own places.
 */
export function worthOffering(found: readonly Itinerary[], walk?: Itinerary): Itinerary[] {
  const rides = found
    .filter(({ legs }) => legs.some(isRide))
    .filter((each) => !walk || each.totalMin - walk.totalMin < comfortOf(each, walk))
    .filter((each, _, all) => !all.some((other) => isOutdone(each, other)))
    .filter((each, index, all) => !all.slice(0, index).some((other) => ridesTheSame(each, other)));
  if (!walk) return rides;

  const fewer = rides.slice(0, MAX_ITINERARIES - 1);
  if (rides.every((each) => minutesAfter(each, walk) >= comfortOf(each, walk))) {
    return [walk, ...fewer];
  }
  const isAsQuick = rides.every((each) => minutesAfter(walk, each) <= TRIFLE);
  return isAsQuick || walk.totalMin <= STROLL ? [...fewer, walk] : rides;
}
