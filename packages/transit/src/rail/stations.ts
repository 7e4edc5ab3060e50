import { CITY_CODES, type CityCode } from '../cities.ts';
import { groupBy, minBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { City, Station } from '../network.ts';
import { foldText, type Name } from '../text.ts';

export const RAIL_AREAS = ['north', 'central', 'south', 'east'] as const;
export type RailArea = (typeof RAIL_AREAS)[number];

/** Where each area starts in `CITY_CODES`. */
const FIRST_CITIES: CityCode[] = ['Taipei', 'MiaoliCounty', 'Chiayi', 'YilanCounty'];

export function areaOf({ city }: Pick<Station, 'city'>): RailArea {
  const place = CITY_CODES.indexOf(city);
  return RAIL_AREAS[FIRST_CITIES.filter((first) => CITY_CODES.indexOf(first) <= place).length - 1]!;
}

const OPERATOR_OR_STATION = /^(?:台鐵|高鐵|t?hsr)|(?:高鐵|火車|車)?站$|(?:main)?station$/g;

function fold(text: string): string {
  return foldText(text).replace(/['’-]/g, '');
}

/** Stations by name, then those in a city of that name, so that 高雄 finds 左營. */
export function matchStations(
  stations: readonly Station[],
  cities: readonly City[],
  text: string,
): Station[] {
  const query = fold(text).replace(OPERATOR_OR_STATION, '');
  const spellings = ({ zh, en }: Name): string[] => [fold(zh), fold(en)];
  const startsWith = (name: Name): boolean => spellings(name).some((s) => s.startsWith(query));
  const inCities = new Set(cities.filter(({ name }) => startsWith(name)).map(({ code }) => code));
  const rankOf = ({ name, city }: Station): number =>
    [
      spellings(name).includes(query),
      startsWith(name),
      spellings(name).some((spelling) => spelling.includes(query)),
      inCities.has(city),
    ].indexOf(true);

  return stations
    .map((station) => ({ station, rank: rankOf(station) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.station.grade - b.station.grade)
    .map(({ station }) => station);
}

/** Stations of this grade and better are where the fast trains call. */
const MAIN_GRADE = 1;

export function isMainStation({ grade }: Station): boolean {
  return grade <= MAIN_GRADE;
}

/** Of the stations in a city or town, the one named after it, or else the largest. */
export function chiefStation(place: Name, within: readonly Station[]): Station | undefined {
  return (
    within.find(({ name }) => foldText(place.zh).startsWith(foldText(name.zh))) ??
    minBy(within, ({ grade }) => grade)
  );
}

/** The chief station of each city that has any, in the order of `cities`. */
export function cityStations(stations: readonly Station[], cities: readonly City[]): Station[] {
  const byCity = groupBy(stations, ({ city }) => city);
  return cities.flatMap(({ code, name }) => chiefStation(name, byCity.get(code) ?? []) ?? []);
}

export function nearestStation(stations: readonly Station[], to: LatLon): Station | undefined {
  return minBy(stations, (station) => distanceMetres(station, to));
}

const COUNTERPART_METRES = 20_000;

/** The other operator's station for the same place: its namesake, or else one close by. */
export function counterpartOf(station: Station, others: readonly Station[]): Station | undefined {
  const close = others.filter((other) => distanceMetres(station, other) <= COUNTERPART_METRES);
  const namesake = close.find(({ name }) => foldText(name.zh) === foldText(station.name.zh));
  return namesake ?? nearestStation(close, station);
}
