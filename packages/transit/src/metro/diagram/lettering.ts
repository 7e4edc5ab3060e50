import type { Name } from '../../text.ts';
import type { Size } from './geometry.ts';

/** A name takes its `secondSize` when it is not in the rider's language. */
export const LETTERING = {
  zh: { size: 14, secondSize: 11.5, leading: 17 },
  en: { size: 11, secondSize: 10.5, leading: 12.5 },
  code: { size: 10 },
  title: { size: 12, leading: 24 },
} as const;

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

/** One line if it fits, else the two most even ones. */
function wrapEnglish(text: string, room: number): string[] {
  if (widestOf([text]) <= room) return [text];
  const breaks = text.includes('(') ? /.(?=\()/g : /[ /]/g;
  return [...text.matchAll(breaks)]
    .map(({ index }) => [text.slice(0, index + 1).trim(), text.slice(index + 1)])
    .reduce((best, lines) => (widestOf(lines) < widestOf(best) ? lines : best), [text]);
}

export interface Lettering extends Size {
  zh: string;
  en: string[];
}

export function letter({ zh, en }: Name, room: number): Lettering {
  const lines = en === zh ? [] : wrapEnglish(en, room);
  return {
    zh,
    en: lines,
    width: Math.max(textWidth(zh, LETTERING.zh.size), widestOf(lines)),
    height: LETTERING.zh.leading + lines.length * LETTERING.en.leading,
  };
}
