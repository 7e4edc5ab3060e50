import { distanceMetres, groupBy, type CityCode, type Name } from '@lailo/transit';
import {
  createPlaceSearch,
  isTerminal,
  PLACE_KINDS,
  PLACE_METRES,
  placeNameKey,
  withoutQualifier,
  type CoachPair,
  type CoachPlace,
  type ListedPlace,
} from '@lailo/transit/coach';
import { oncePerBundle, type Bundle } from '../driver.ts';
import { allCities, allTowns } from '../reference.ts';
import { stopsOf } from './catchments.ts';
import { coachStops, reachableFrom, type CoachStop } from './coach-stops.ts';

function listPlace(kind: CoachPlace['kind'], name: Name, members: CoachStop[]): ListedPlace {
  const { city, townId, lat, lon } = members[0]!.stop;
  return {
    place: { kind, city, name, lat, lon },
    townId: kind === 'city' || kind === 'town' ? null : townId,
    routes: new Set(members.flatMap(({ routeKeys }) => [...routeKeys])).size,
  };
}

/** Splits stops of one name into those that stand together, each around its busiest. */
function listNamesakes(namesakes: CoachStop[]): ListedPlace[] {
  const [busiest, ...others] = namesakes.sort((a, b) => b.routeKeys.size - a.routeKeys.size);
  if (!busiest) return [];
  const { zh, en } = busiest.stop.name;
  const name = { zh: withoutQualifier(zh), en: withoutQualifier(en) };
  const isNear = ({ stop }: CoachStop): boolean =>
    distanceMetres(busiest.stop, stop) <= PLACE_METRES;
  return [
    listPlace(isTerminal(name) ? 'terminal' : 'stop', name, [busiest, ...others.filter(isNear)]),
    ...listNamesakes(others.filter((other) => !isNear(other))),
  ];
}

/** The cities and counties that coaches call at, north to south. */
export const coachCities = oncePerBundle(async (bundle): Promise<ListedPlace[]> => {
  const [{ byCity }, cities] = await Promise.all([coachStops(bundle), allCities(bundle)]);
  return cities.flatMap(({ code, name }) => {
    const members = byCity.get(code);
    return members ? listPlace('city', name, members) : [];
  });
});

/** The other cities and counties that a coach goes to directly, north to south. */
export async function citiesReachedFrom(bundle: Bundle, from: CoachPlace): Promise<CoachPlace[]> {
  const { all: stops } = await coachStops(bundle);
  const isReachable = reachableFrom((await stopsOf(bundle, from)).keys());
  const reached = new Set(
    stops.filter(({ calls }) => calls.some(isReachable)).map(({ stop }) => stop.city),
  );
  return (await coachCities(bundle))
    .map(({ place }) => place)
    .filter(({ city }) => city !== from.city && reached.has(city));
}

/** The cities of two places, if a coach runs directly between them. */
export async function widerPair(
  bundle: Bundle,
  pair: Record<keyof CoachPair, { city: CityCode }>,
): Promise<CoachPair | null> {
  const from = (await coachCities(bundle)).find(
    ({ place }) => place.city === pair.from.city,
  )?.place;
  if (!from) return null;
  const to = (await citiesReachedFrom(bundle, from)).find(({ city }) => city === pair.to.city);
  return to ? { from, to } : null;
}

export interface CoachPlaces {
  /** Cities, then towns, terminals and stops, each with the busiest first. */
  all: ListedPlace[];
  search(text: string): ListedPlace[];
}

/** Everywhere that a coach journey can start or end. */
export const coachPlaces = oncePerBundle(async (bundle): Promise<CoachPlaces> => {
  const [{ all: stops, byTown }, towns] = await Promise.all([coachStops(bundle), allTowns(bundle)]);
  const servedTowns = towns.flatMap(({ id, name }) => {
    const members = byTown.get(id);
    return members ? listPlace('town', name, members) : [];
  });
  const byName = groupBy(stops, ({ stop }) => placeNameKey(stop.name));
  const byKind = groupBy(
    [...servedTowns, ...[...byName.values()].flatMap(listNamesakes)].sort(
      (a, b) => b.routes - a.routes,
    ),
    ({ place }) => place.kind,
  );
  const all = [
    ...(await coachCities(bundle)),
    ...PLACE_KINDS.flatMap((kind) => byKind.get(kind) ?? []),
  ];
  return { all, search: createPlaceSearch(all) };
});
