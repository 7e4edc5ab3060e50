import { areaOf, packTerms, type SearchGroup, type TermField } from '@lailo/network/search';
import { CITY_CODES } from '@lailo/transit';
import { routeEntries, stationEntries, stopEntries } from '../search/entries.ts';
import type { SearchEntry } from '../search/entry.ts';
import { inserter, type Step } from './step.ts';

export const writeSearchTerms: Step = (build) => {
  const insert = inserter(build.database, 'search_terms');
  const groups: Record<SearchGroup, SearchEntry[]> = {
    routes: routeEntries(build),
    stations: stationEntries(build),
    stops: stopEntries(build),
  };
  for (const [kind, entries] of Object.entries(groups)) {
    for (const area of new Set(CITY_CODES.map(areaOf))) {
      const local = entries.filter(({ cities }) => cities.some((city) => areaOf(city) === area));
      const pack = (field: TermField): string =>
        packTerms(local.map((entry) => ({ key: entry.key, terms: entry[field] ?? [] })));
      insert({
        kind,
        area,
        names: pack('names'),
        codes: pack('codes'),
        keywords: pack('keywords'),
      });
    }
  }
};
