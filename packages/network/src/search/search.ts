import { DEFAULT_CITY, type CityCode, type Route, type Station, type Stop } from '@lailo/transit';
import { oncePerBundle, type Bundle } from '../driver.ts';
import { allCities } from '../reference.ts';
import { routesByKey } from '../routes.ts';
import { stationsByKey } from '../stations.ts';
import { stopsByKey } from '../stops.ts';
import { areaOf, cityPrefixes } from './areas.ts';
import { foldForSearch } from './fold.ts';
import { STRICT_PASSES, rankEntries, type Ranking } from './ranking.ts';
import { SEARCH_GROUPS, termsOf, type SearchGroup } from './terms.ts';

export interface SearchOptions {
  /** The rider's. */
  city?: CityCode | undefined;
  /** For each group. */
  limit?: number | undefined;
}

export interface SearchResults {
  routes: Route[];
  /** Bus stops: the busiest side of each site. */
  stops: Stop[];
  stations: Station[];
  /** The groups that have results, the one with the best match first. */
  groups: SearchGroup[];
}

const DEFAULT_LIMIT = 20;

const prefixesOf = oncePerBundle(async (bundle) => cityPrefixes(await allCities(bundle)));

async function rank(
  bundle: Bundle,
  group: SearchGroup,
  folded: string,
  { city = DEFAULT_CITY, limit = DEFAULT_LIMIT }: SearchOptions,
): Promise<Ranking> {
  const areas = await termsOf(bundle, group, areaOf(city));
  const ranking = rankEntries(areas, areaOf(city), folded, folded ? limit : 0);
  if (ranking.keys.length > 0) return ranking;

  // Nothing is called 台中307, so it means the 307 of Taichung.
  const named = (await prefixesOf(bundle)).find(({ prefix }) => folded.startsWith(prefix));
  const rest = folded.slice(named?.prefix.length);
  if (!named || !rest) return ranking;
  const there = areas.filter(({ area }) => area === named.area);
  return rankEntries(there, named.area, rest, limit, STRICT_PASSES);
}

function searcher<Item>(
  group: SearchGroup,
  load: (bundle: Bundle, keys: number[]) => Promise<Map<number, Item>>,
) {
  return async (bundle: Bundle, text: string, options: SearchOptions = {}) => {
    const ranking = await rank(bundle, group, foldForSearch(text), options);
    if (ranking.keys.length === 0) return { ...ranking, items: [] };
    const byKey = await load(bundle, ranking.keys);
    return { ...ranking, items: ranking.keys.map((key) => byKey.get(key)!) };
  };
}

const findRoutes = searcher('routes', routesByKey);
const findStops = searcher('stops', stopsByKey);
const findStations = searcher('stations', stationsByKey);

type Search<Result> = (bundle: Bundle, text: string, options?: SearchOptions) => Promise<Result>;

export const searchRoutes: Search<Route[]> = async (...query) => (await findRoutes(...query)).items;

export const searchStops: Search<Stop[]> = async (...query) => (await findStops(...query)).items;

export const searchStations: Search<Station[]> = async (...query) =>
  (await findStations(...query)).items;

export const searchNetwork: Search<SearchResults> = async (...query) => {
  const [routes, stops, stations] = await Promise.all([
    findRoutes(...query),
    findStops(...query),
    findStations(...query),
  ]);
  const found = { routes, stops, stations };
  const groups = SEARCH_GROUPS.filter((group) => found[group].items.length > 0).sort(
    (a, b) => found[a].rank - found[b].rank,
  );
  return { routes: routes.items, stops: stops.items, stations: stations.items, groups };
};
