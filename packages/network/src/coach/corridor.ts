import { groupBy } from '@lailo/transit';
import {
  chooseEnds,
  isTerminal,
  railOffers,
  subRouteKey,
  type Catchment,
  type CoachPair,
  type Corridor,
  type Leg,
  type RailOffer,
} from '@lailo/transit/coach';
import { JSON_LIST, type Bundle } from '../driver.ts';
import { patternsWhere } from '../patterns.ts';
import { allHolidays, allTowns } from '../reference.ts';
import { routesById } from '../routes.ts';
import { scheduleWhere } from '../schedules.ts';
import { allStations } from '../stations.ts';
import { stopsOfPair, type PlaceStops } from './catchments.ts';
import { reachableFrom } from './coach-stops.ts';

function patternKeysBetween(from: PlaceStops, to: PlaceStops): number[] {
  const isReachable = reachableFrom(from.keys());
  const arrivals = [...to.keys()].flatMap(({ calls }) => calls.filter(isReachable));
  return [...new Set(arrivals.map((call) => call.patternKey))];
}

function catchmentOf(stops: PlaceStops): Catchment {
  return new Map(
    [...stops].map(([{ stop, routeKeys }, { nextDoor }]) => [
      stop.id,
      { nextDoor, terminal: isTerminal(stop.name), routes: routeKeys.size },
    ]),
  );
}

/** Every coach pattern that can be ridden from one place to the other, with its schedule. */
export async function findCorridor(bundle: Bundle, pair: CoachPair): Promise<Corridor> {
  const ends = await stopsOfPair(bundle, pair);
  const condition = `patterns.key IN ${JSON_LIST}`;
  const params = [JSON.stringify(patternKeysBetween(ends.from, ends.to))];
  const [patterns, schedule, holidays] = await Promise.all([
    patternsWhere(bundle, condition, params),
    scheduleWhere(bundle, condition, params),
    allHolidays(bundle),
  ]);
  const routes = await routesById(bundle, [...new Set(patterns.map(({ routeId }) => routeId))]);

  const [from, to] = [catchmentOf(ends.from), catchmentOf(ends.to)];
  const trips = groupBy(schedule.trips, (trip) => trip.patternId);
  const bands = groupBy(schedule.bands, (band) => band.patternId);
  const partners = groupBy(patterns, subRouteKey);
  const legs = patterns.flatMap((pattern): Leg | [] => {
    const chosen = chooseEnds(pattern.calls, from, to);
    if (!chosen) return [];
    const route = routes.get(pattern.routeId)!;
    const operatorIds = partners.get(subRouteKey(pattern))!.flatMap((each) => each.operatorIds);
    return {
      ...chosen,
      route,
      pattern,
      operators: route.operators.filter(({ id }) => operatorIds.includes(id)),
      trips: trips.get(pattern.id) ?? [],
      bands: bands.get(pattern.id) ?? [],
    };
  });
  return { legs, holidays };
}

export async function findRailOffers(bundle: Bundle, pair: CoachPair): Promise<RailOffer[]> {
  return railOffers(pair, await allStations(bundle), await allTowns(bundle));
}
