import { foldText } from '../text.ts';
import { toArabic } from './numerals.ts';

/** Old forms that the registers keep, and simplified forms of the words of an address. */
const VARIANTS = '鷄舘邨塲峯脚塩双庄衕号区县乡镇邻楼东湾';
const STANDARD = '雞館村場峰腳鹽雙莊衖號區縣鄉鎮鄰樓東灣';
const VARIANT = new RegExp(`[${VARIANTS}]`, 'g');
const NOT_A_WORD = /[^\p{L}\p{N}\p{Co}○]/gu;

/** One spelling for every way of writing a name: letters and digits alone. */
export function nameKey(text: string): string {
  return foldText(text)
    .replace(NOT_A_WORD, '')
    .replace(VARIANT, (variant) => STANDARD.charAt(VARIANTS.indexOf(variant)));
}

/** A way is whatever doors are numbered along: a road's section, a lane, an alley or a hamlet. */
export function wayKey(text: string): string {
  return toArabic(nameKey(text));
}

/** People leave out the section, so ways are looked up without it. */
export function withoutSection(way: string): string {
  return way.replace(/\d+段/, '');
}

const NUMBERED_LANE = /^(.*?\D)(\d{1,5})(?:之\d+)?[巷弄衖]$/;

/** A lane takes its number from where it leaves its road, as a door does. */
export function mouthOf(way: string): { way: string; number: number } | undefined {
  const [, parent, number] = NUMBERED_LANE.exec(way) ?? [];
  return parent ? { way: parent, number: Number(number) } : undefined;
}
