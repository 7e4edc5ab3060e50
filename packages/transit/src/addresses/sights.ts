import { SIGHT_NAMES } from './sight-names.ts';

export interface Sight {
  /** The text that finds its landmark. */
  zh: string;
  en: string;
}

const FEWEST_LETTERS = 3;
const MOST_SIGHTS = 6;

function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]|\bthe\b/g, '');
  return plain.match(/[a-z]+|\d+/g) ?? [];
}

export const SIGHTS = SIGHT_NAMES.trim()
  .split('\n')
  .map((line) => {
    const [zh = '', en = '', ...others] = line.split('; ');
    return { zh, en, spellings: [en, ...others].map(wordsOf) };
  });

/** The sights whose English name has every word typed, or their beginnings. */
export function sightsCalled(text: string): Sight[] {
  const typed = wordsOf(text);
  const letters = typed.join('');
  if (letters.length < FEWEST_LETTERS) return [];
  const matches = (words: string[]): boolean =>
    words.join('').startsWith(letters) ||
    typed.every((start) => words.some((word) => word.startsWith(start)));
  return SIGHTS.filter(({ spellings }) => spellings.some(matches)).slice(0, MOST_SIGHTS);
}
