import type { CityCode } from '@lailo/transit';
import { collectKeys, type Match } from './term-list.ts';

/** One area's term lists for routes, stops or stations. */
export interface AreaTerms {
  area: CityCode;
  names: string;
  /** Count only when typed in full: the 18 of 小18, or a station's BL12. */
  codes: string;
  /** Count after every name: a coach's operator and terminals. */
  keywords: string;
}

export type TermField = Exclude<keyof AreaTerms, 'area'>;
type Pass = [where: 'home' | 'away', field: TermField, match: Match];

/** Exact names rank first, then the rider's own area. */
const PASSES: readonly Pass[] = [
  ['home', 'names', 'whole'],
  ['home', 'names', 'number'],
  ['away', 'names', 'whole'],
  ['home', 'codes', 'whole'],
  ['home', 'names', 'start'],
  ['home', 'names', 'part'],
  ['away', 'codes', 'whole'],
  ['away', 'names', 'start'],
  ['home', 'keywords', 'part'],
  ['away', 'names', 'part'],
  ['away', 'keywords', 'part'],
];

export const STRICT_PASSES = PASSES.filter(([, , match]) => match !== 'part');

export interface Ranking {
  keys: number[];
  /** How good the first match is, from 0. It is worst when there is none. */
  rank: number;
}

/** The best `limit` entries. Within a pass they keep the order of `areas` and of their lists. */
export function rankEntries(
  areas: readonly AreaTerms[],
  home: CityCode,
  folded: string,
  limit: number,
  passes = PASSES,
): Ranking {
  const candidates = areas.map((terms) => ({ ...terms, names: fromFirst(terms.names, folded) }));
  const found = new Set<number>();
  let rank = PASSES.length;
  passes.forEach(([where, field, match], pass) => {
    // A number stands for a longer name only where no route has that number alone.
    if (match === 'number' && found.size > 0) return;
    for (const terms of candidates) {
      const isHere = (terms.area === home) === (where === 'home');
      if (isHere) collectKeys(terms[field], folded, match, found, limit);
    }
    if (found.size > 0) rank = Math.min(rank, pass);
  });
  return { keys: [...found], rank };
}

/** Names are long and get three passes, so what can't match is cut off once for all of them. */
function fromFirst(list: string, folded: string): string {
  const at = list.indexOf(folded);
  return at < 0 ? '' : list.slice(list.lastIndexOf('\n', at) + 1);
}
