import { splitDoor, tidy, type Door } from './door.ts';

/** An address in the post office's English: No. 7, Aly. 2, Ln. 150, Sec. 5, Xinyi Rd. */
export interface EnglishAddress {
  /** Every run of words that may be a name, earliest and then longest first. */
  phrases: string[];
  /** Section, lane and alley as they follow the road in Chinese: 5段150巷2弄. */
  branch: string;
  door: Door | undefined;
  postcode: string | undefined;
}

const MOST_WORDS = 6;
const ABBREVIATIONS = new Map(
  Object.entries({
    ...{ road: 'rd', street: 'st', boulevard: 'blvd', avenue: 'blvd', ave: 'blvd' },
    ...{ section: 'sec', lane: 'ln', alley: 'aly', number: 'no', district: 'dist' },
    ...{ north: 'n', south: 's', east: 'e', west: 'w', floor: 'f', fl: 'f' },
    ...{ first: '1st', second: '2nd', third: '3rd', fourth: '4th', fifth: '5th' },
  }),
);
const BRANCHES = [
  ['Sec', '段'],
  ['Ln', '巷'],
  ['Aly', '弄'],
] as const;
const NUMBER = '(\\d+(?:-\\d+)*)\\b';
const FLOOR = /\b(?:\d+(?:st|nd|rd|th)? ?f|b\d)\b(?: ?-\d+)?/;

function plain(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/#/g, ' no ')
    .replace(/[^a-z\d-]+/g, ' ')
    .replace(/[a-z]+/g, (word) => ABBREVIATIONS.get(word) ?? word);
}

/** The same for "Ren’ai Rd." and "Ren Ai Road". */
export function englishKey(name: string): string {
  return plain(name).replace(/[ -]/g, '');
}

export function isEnglish(text: string): boolean {
  return /[a-z]{2}/i.test(text.normalize('NFKC')) && !/\p{Script=Han}/u.test(text);
}

function phrasesOf(text: string): string[] {
  const words = text.match(/[a-z\d]+/g) ?? [];
  return words.flatMap((_, start) => {
    const run = words.slice(start, start + MOST_WORDS);
    return run.map((_, dropped) => run.slice(0, run.length - dropped).join(''));
  });
}

export function readEnglish(text: string): EnglishAddress {
  let rest = plain(text).replace(FLOOR, ' ');
  function take(pattern: string): string | undefined {
    const expression = new RegExp(pattern, 'i');
    const value = expression.exec(rest)?.[1];
    rest = rest.replace(expression, ' ');
    return value;
  }
  const branches = BRANCHES.map(([word, unit]) => {
    const number = take(`\\b${word} ?${NUMBER}`);
    return number ? number + unit : '';
  });
  const number = take(`\\bno ?${NUMBER}`) ?? take(`^ *${NUMBER}`);
  return {
    postcode: take('\\b(\\d{3})(?:\\d{2,3})?\\b'),
    phrases: phrasesOf(rest),
    branch: tidy(branches.join('')),
    door: splitDoor(tidy(number ?? '')).door,
  };
}

export function writeEnglish(road: string, way: string, door?: Door): string {
  const branches = BRANCHES.flatMap(([word, unit]) => {
    const number = new RegExp(`([\\d之]+)${unit}`).exec(way)?.[1];
    return number && !road.includes(`${word}.`) ? [`${word}. ${number}`] : [];
  });
  const number = door ? [`No. ${door.plate.replace(/[臨特號]/g, '')}`] : [];
  return [...number, ...branches.reverse(), road].join(', ').replace(/[之附]/g, '-');
}
