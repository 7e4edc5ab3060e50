import type { Pattern, Stop } from '../network.ts';
import { tellingStops, variantsOf } from '../variants.ts';

/** How a timetable marks the departures of a variant other than its own. */
export interface Footnote {
  mark: string;
  pattern: Pattern;
  via: Stop[];
}

const letterOf = ({ name }: Pattern): string | undefined => /\d([A-Z])$/.exec(name.zh)?.[1];

/** For each pattern that isn't the first one's variant: the A of 1571A, or else a number. */
export function footnotesFor(patterns: readonly Pattern[]): Map<string, Footnote> {
  const variants = variantsOf(patterns, patterns[0]?.direction ?? 0);
  const letters = variants.map(({ pattern }) => letterOf(pattern));
  const footnotes = new Map<string, Footnote>();
  let numbered = 0;
  variants.forEach((variant, index) => {
    if (index === 0) return;
    const letter = letters[index];
    const footnote = {
      mark: letter && letters.indexOf(letter) === index ? letter : String(++numbered),
      pattern: variant.pattern,
      via: tellingStops(variant, variants),
    };
    for (const id of variant.patternIds) footnotes.set(id, footnote);
  });
  return footnotes;
}
