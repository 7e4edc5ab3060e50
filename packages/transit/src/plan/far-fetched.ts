import { distanceMetres, type LatLon } from '../geo.ts';
import { isRide, type Itinerary } from './itinerary.ts';
import { walkMinutes } from './walking.ts';

/** A way is roundabout at this many times the straight line, and these metres more. */
const ROUNDABOUT = { times: 2.5, metres: 2000 };
/** Round a river or by way of the market town, riders put up with this many minutes. */
const BEARABLE = 60;
const LONGEST_WAIT_TO_CHANGE = 120;
const LONGEST_ON_FOOT = 60;
const MOSTLY_WALKING = { minutes: 20, share: 0.7 };

export function isRoundabout(way: readonly LatLon[]): boolean {
  const metres = way.reduce((sum, end, at) => sum + distanceMetres(way[at - 1] ?? end, end), 0);
  return (
    metres > ROUNDABOUT.times * distanceMetres(way[0]!, way[way.length - 1]!) + ROUNDABOUT.metres
  );
}

/** It strands the rider, is mostly walking, goes far round or is slower than walking. */
export function isFarFetched({ legs, totalMin, walkMin }: Itinerary): boolean {
  const [first, ...changes] = legs.filter(isRide);
  if (!first) return false;
  if (changes.some(({ waitMin }) => waitMin > LONGEST_WAIT_TO_CHANGE)) return true;

  const way = [legs[0]!.from, ...legs.map(({ to }) => to)];
  const allOnFoot = walkMinutes(way[0]!, way[legs.length]!);
  if (walkMin > LONGEST_ON_FOOT) return true;
  if (walkMin > Math.max(MOSTLY_WALKING.minutes, MOSTLY_WALKING.share * allOnFoot)) return true;

  // Nobody goes to a rare bus without looking up its time.
  const minutes = totalMin - first.waitMin;
  return minutes > BEARABLE && (isRoundabout(way) || minutes > allOnFoot);
}
