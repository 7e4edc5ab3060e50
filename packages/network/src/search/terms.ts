import { groupBy, type CityCode } from '@lailo/transit';
import { oncePerBundle, type Bundle } from '../driver.ts';
import { allCities } from '../reference.ts';
import { nearestFirst } from './areas.ts';
import type { AreaTerms } from './ranking.ts';

/** In the order that they show when they match equally well. */
export const SEARCH_GROUPS = ['routes', 'stations', 'stops'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

type TermsByGroup = Map<SearchGroup, AreaTerms[]>;

const termsAround = oncePerBundle(async (bundle) => {
  const [rows, cities] = await Promise.all([
    bundle.all<AreaTerms & { kind: SearchGroup }>('SELECT * FROM search_terms'),
    allCities(bundle),
  ]);
  const byHome = new Map<CityCode, TermsByGroup>();
  return (home: CityCode): TermsByGroup => {
    const terms = byHome.get(home) ?? groupBy(nearestFirst(rows, home, cities), (row) => row.kind);
    byHome.set(home, terms);
    return terms;
  };
});

/** A group's term lists, starting with the areas nearest to `home`. */
export async function termsOf(
  bundle: Bundle,
  group: SearchGroup,
  home: CityCode,
): Promise<AreaTerms[]> {
  return (await termsAround(bundle))(home).get(group) ?? [];
}
