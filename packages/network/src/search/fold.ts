import { foldText } from '@lailo/transit';

/** ASCII and CJK punctuation, and control characters. The hyphen of route 11-1 stays. */
const PUNCTUATION = /(\d-(?=\d))|[^\da-z\u00c0-\u1fff\u3005-\u3007\u3040-\u30fa\u3100-\ufaff]/g;

/** `foldText`, less punctuation and with English abbreviations spelled out. */
export function foldForSearch(text: string): string {
  const spelledOut = text
    .normalize('NFKC')
    .replace(/\bsta\./gi, 'station')
    .replace(/\bst\./gi, 'street')
    .replace(/\brd\b/gi, 'road');
  return foldText(spelledOut).replace(PUNCTUATION, '$1');
}
