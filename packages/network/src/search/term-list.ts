import { foldForSearch } from './fold.ts';

/*
 * A term list is one string with a line for each entry, best first: its key, then its terms between
 * tabs. Searching it is `indexOf`, which is native code even on Hermes and needs no index built at
 * start. Keys are spelled in capitals, A for 0 to J for 9, so that no folded text matches them.
 */

const DIGITS = 'ABCDEFGHIJ';

export interface TermEntry {
  key: number;
  terms: readonly string[];
}

export function packTerms(entries: readonly TermEntry[]): string {
  const lines = entries.map(({ key, terms }) => {
    const folded = [...new Set(terms.map(foldForSearch))].filter(Boolean);
    const spelledKey = String(key).replace(/\d/g, (digit) => DIGITS.charAt(Number(digit)));
    return folded.length > 0 ? `${spelledKey}\t${folded.join('\t')}\t\n` : '';
  });
  return lines.join('');
}

/** `number` is a start that ends where the term's number does: the 205 of 205中華幹線. */
export type Match = 'whole' | 'number' | 'start' | 'part';

const END_OF_NUMBER = /^\d[^\d-]/;

/** Adds the keys of the entries with a matching term to `found`, until it holds `limit`. */
export function collectKeys(
  list: string,
  folded: string,
  match: Match,
  found: Set<number>,
  limit: number,
): void {
  const needle = (match === 'part' ? '' : '\t') + folded + (match === 'whole' ? '\t' : '');
  for (let from = 0; found.size < limit;) {
    const at = list.indexOf(needle, from);
    if (at < 0) return;
    from = at + needle.length;
    if (match === 'number' && !END_OF_NUMBER.test(list.slice(from - 1, from + 1))) continue;
    let key = 0;
    for (let index = list.lastIndexOf('\n', at) + 1; list[index] !== '\t'; index++) {
      key = key * 10 + DIGITS.indexOf(list.charAt(index));
    }
    found.add(key);
    from = list.indexOf('\n', at);
  }
}
