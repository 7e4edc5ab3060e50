import type { Name } from '../../text.ts';
import type { Size } from './geometry.ts';

export const LETTERING = {
  zh: { size: 14, leading: 17 },
  en: { size: 10.5, leading: 12 },
  code: { size: 10 },
  title: { size: 12, leading: 24 },
} as const;

const WIDEST_ENGLISH_LINE = 84;

/** In ems, a little over the bold widths of the phones' system fonts. */
function emsOf(character: string): number {
  if (character > '\u2e7f') return 1;
  if (" ijlI.,'".includes(character)) return 0.3;
  if ('frt-/()'.includes(character)) return 0.43;
  if ('mwMW'.includes(character)) return 0.96;
  return character >= 'a' ? 0.62 : 0.72;
}

/** SVG text can't be measured before it is drawn, so this errs on the wide side. */
export function textWidth(text: string, size: number): number {
  return size * [...text].reduce((ems, character) => ems + emsOf(character), 0);
}

function widestOf(lines: readonly string[]): number {
  return Math.max(...lines.map((line) => textWidth(line, LETTERING.en.size)));
}

/** One line if it is short, else the two most even ones. */
function wrapEnglish(text: string): string[] {
  if (widestOf([text]) <= WIDEST_ENGLISH_LINE) return [text];
  return [...text.matchAll(/[ /]|.(?=\()/g)]
    .map(({ index }) => [text.slice(0, index + 1).trim(), text.slice(index + 1)])
    .reduce((best, lines) => (widestOf(lines) < widestOf(best) ? lines : best), [text]);
}

export interface Lettering extends Size {
  zh: string;
  en: string[];
}

export function letter({ zh, en }: Name): Lettering {
  const lines = en === zh ? [] : wrapEnglish(en);
  return {
    zh,
    en: lines,
    width: Math.max(textWidth(zh, LETTERING.zh.size), widestOf(lines)),
    height: LETTERING.zh.leading + lines.length * LETTERING.en.leading,
  };
}
