import { CHINESE_NUMBER, toArabic } from './numerals.ts';

export interface Door {
  /** 35, of 35之18號. */
  number: number;
  /** As on the plate, in Arabic numerals: 35之18號, 119號之3, 臨20號. */
  plate: string;
}

const HIGHEST_NUMBER = 99_999;
const NUMBER = `(?:\\d+(?!\\d)|${CHINESE_NUMBER})`;
const SUB_NUMBERS = `(?:[之附][A-Z]?${NUMBER})*[A-EG-Z甲乙丙丁]?`;
const FLOOR = '[樓楼層F]';
const PLATE = new RegExp(
  // 五號路 is a road, and the 之3 of 7號5樓之3 is a flat.
  `([臨特]?)(${NUMBER})(${SUB_NUMBERS})之?[號号](?![路街巷])(之${NUMBER}(?!${FLOOR}))?`,
  'i',
);
const UNFINISHED_PLATE = new RegExp(
  `([臨特]?)(\\d+(?!\\d))(${SUB_NUMBERS})(?:之?$|,?${NUMBER}${FLOOR})`,
  'i',
);
const HYPHEN = new RegExp(`(${NUMBER}|[號号])[-‐-―−~](?=${NUMBER})`, 'g');

/** Half-width and unspaced, with 之 for a hyphen. A comma keeps two numbers apart. */
export function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/(\d)[\s,、]+(?=\d)/g, '$1,')
    .replace(/[\s\p{Cc}\p{Cf}]/gu, '')
    .replace(HYPHEN, '$1之');
}

export function doorNumbered(number: number): Door {
  return { number, plate: `${number}號` };
}

/** Splits tidy text at its house number, and drops the floor and whatever else follows. */
export function splitDoor(text: string): { before: string; door?: Door } {
  const match = PLATE.exec(text) ?? UNFINISHED_PLATE.exec(text);
  if (!match) return { before: text };
  const [, prefix, main = '', subNumbers, suffix = ''] = match;
  const number = Math.min(Number(toArabic(main)), HIGHEST_NUMBER);
  const plate = toArabic(`${prefix}${number}${subNumbers}號${suffix}`).toUpperCase();
  return { before: text.slice(0, match.index), door: { number, plate } };
}

const subNumberOf = ({ plate }: Door): number => Number(/[之附]\D?(\d+)/.exec(plate)?.[1] ?? 0);

/** People write 119之3號 and 119號之3 for one another. */
export function isSameDoor(a: Door, b: Door): boolean {
  return a.plate.replace('號', '') === b.plate.replace('號', '');
}

/** How unlike two doors of one number are. */
export function plateGap(a: Door, b: Door): number {
  if (isSameDoor(a, b)) return a.plate === b.plate ? 0 : 1;
  return 2 + Math.abs(subNumberOf(a) - subNumberOf(b));
}
