import { boundsAround } from '@lailo/transit';
import {
  closenessTo,
  PLACE_KINDS,
  PLACE_METRES,
  townOf,
  type CoachPair,
  type CoachPlace,
} from '@lailo/transit/coach';
import type { Bundle } from '../driver.ts';
import { allTowns } from '../reference.ts';
import { coachStops, type CoachStop } from './coach-stops.ts';

/** A place's stops, each with whether it is merely next door. */
export type PlaceStops = Map<CoachStop, { nextDoor: boolean }>;

const WITHIN = { nextDoor: false };

export async function stopsOf(bundle: Bundle, place: CoachPlace): Promise<PlaceStops> {
  const { all, byCity, byTown } = await coachStops(bundle);
  if (place.kind === 'city' || place.kind === 'town') {
    const within =
      place.kind === 'city'
        ? byCity.get(place.city)
        : byTown.get(townOf(place, await allTowns(bundle))?.id);
    return new Map(within?.map((each) => [each, WITHIN]));
  }
  const { south, north } = boundsAround(place, PLACE_METRES);
  const found: PlaceStops = new Map();
  for (const each of all.filter(({ stop }) => stop.lat >= south && stop.lat <= north)) {
    const closeness = closenessTo(place, each.stop);
    if (closeness) found.set(each, { nextDoor: closeness === 'nextDoor' });
  }
  return found;
}

/** The stops at each end. One in both, as when a town lies in the county, goes to the narrower. */
export async function stopsOfPair(
  bundle: Bundle,
  pair: CoachPair,
): Promise<Record<keyof CoachPair, PlaceStops>> {
  const ends = { from: await stopsOf(bundle, pair.from), to: await stopsOf(bundle, pair.to) };
  const claim = (end: keyof CoachPair, stop: CoachStop): number =>
    ends[end].get(stop)?.nextDoor ? -1 : PLACE_KINDS.indexOf(pair[end].kind);

  for (const stop of [...ends.from.keys()].filter((each) => ends.to.has(each))) {
    const lead = claim('from', stop) - claim('to', stop);
    if (lead <= 0) ends.from.delete(stop);
    if (lead >= 0) ends.to.delete(stop);
  }
  return ends;
}
