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

async function rankGroup(
  bundle: Bundle,
  group: SearchGroup,
  folded: string,
  { city = DEFAULT_CITY, limit = DEFAULT_LIMIT }: SearchOptions,
): Promise<Ranking> {
  const areas = await termsOf(bundle, group, areaOf(city));
  const ranking = rankEntries(areas, areaOf(city), folded, folded ? limit : 0);
  if (ranking.keys.length > 0) return ranking;

  // Nothing is called 台中307, so it means the 307 of Taichung. 新竹 may be the city or the county.
  for (const { area, prefix } of await prefixesOf(bundle)) {
    if (folded === prefix) break;
    if (!folded.startsWith(prefix)) continue;
    const there = areas.filter((terms) => terms.area === area);
    const local = rankEntries(there, area, folded.slice(prefix.length), limit, STRICT_PASSES);
    // It ranks after any group that has the text as typed.
    if (local.keys.length > 0) return { keys: local.keys, rank: ranking.rank + local.rank };
  }
  return ranking;
}

export async function searchNetwork(
  bundle: Bundle,
  text: string,
  options: SearchOptions = {},
): Promise<SearchResults> {
  const folded = foldForSearch(text);
  async function find<Item>(
    group: SearchGroup,
    load: (bundle: Bundle, keys: number[]) => Promise<Map<number, Item>>,
  ): Promise<{ items: Item[]; rank: number }> {
    const { keys, rank } = await rankGroup(bundle, group, folded, options);
    if (keys.length === 0) return { items: [], rank };
    const byKey = await load(bundle, keys);
    return { items: keys.map((key) => byKey.get(key)!), rank };
  }

  const [routes, stops, stations] = await Promise.all([
    find('routes', routesByKey),
    find('stops', stopsByKey),
    find('stations', stationsByKey),
  ]);
  const found = { routes, stops, stations };
  const groups = SEARCH_GROUPS.filter((group) => found[group].items.length > 0).sort(
    (a, b) => found[a].rank - found[b].rank,
  );
  return { routes: routes.items, stops: stops.items, stations: stations.items, groups };
}
