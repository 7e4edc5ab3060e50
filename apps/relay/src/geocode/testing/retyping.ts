/** A row of the merged register, by its own columns. */
export interface Row {
  city: string;
  town: string;
  village: string;
  neighbourhood: string;
  road: string;
  section: string;
  /** Lane and alley, or the hamlet where there is no road. */
  branches: string[];
  /** Without the floor. */
  number: string;
}

/** What the post office's list has for the row's town. */
export interface Postal {
  postcode: string;
  english: string;
  roads: Map<string, string>;
}

export type Pick = <Option>(...options: Option[]) => Option;

const NUMERALS = '〇一二三四五六七八九';

function inChinese(digits: string): string {
  const units = ['千', '百', '十', ''].slice(-digits.length);
  return [...digits]
    .map((digit, place) => (digit === '0' ? '零' : NUMERALS.charAt(Number(digit)) + units[place]))
    .join('')
    .replace(/零+/g, '零')
    .replace(/^一(?=十)|零$/g, '');
}

const fullWidth = (digits: string): string =>
  digits.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));

const inArabic = (section: string): string =>
  section.replace(/^[一-龥](?=段$)/, (numeral) => String(NUMERALS.indexOf(numeral)));

function english(row: Row, postal: Postal, withArea: boolean): string | undefined {
  const road = postal.roads.get(row.road + inArabic(row.section));
  const numbers = /^(?:([\d之]+)巷)?(?:([\d之]+)弄)?([\d之]+)$/.exec(
    row.branches.join('') + row.number.replace('號', ''),
  );
  if (!road || !numbers) return undefined;
  const [, lane, alley, door] = numbers;
  const parts = [`No. ${door}`, alley && `Aly. ${alley}`, lane && `Ln. ${lane}`, road];
  return [...parts, withArea && postal.english].filter(Boolean).join(', ').replaceAll('之', '-');
}

/** The address as someone might type it. It shares no code with the parser. */
export function retype(
  row: Row,
  postal: Postal | undefined,
  withArea: boolean,
  pick: Pick,
): string {
  const inEnglish =
    postal && pick(true, false, false, false, false) && english(row, postal, withArea);
  if (inEnglish) return inEnglish;

  const number = pick(row.number, row.number, row.number.replace(/^(\d+)(之\d+)號$/, '$1號$2'));
  const local = [
    pick('', '', row.village, row.village + row.neighbourhood),
    row.road,
    pick(row.section, inArabic(row.section)),
    ...row.branches,
    number.replaceAll('之', pick('之', '-', '－')),
    pick('', '', ' 3樓', ' 12樓之2', ' 5F'),
  ]
    .join(pick('', '', ' '))
    .replace(/\d+/g, pick<(digits: string) => string>(String, fullWidth, inChinese));
  const area = withArea ? pick('', postal?.postcode ?? '') + row.city + row.town : '';
  return (area + local).replace(/[台臺]/g, pick('台', '臺'));
}
