import { foldText, type Name } from '@lailo/transit';

export function hasEnglish(name: Name): boolean {
  return !/\p{Script=Han}/u.test(name.en);
}

/** Drops the bracketed road, bay or "via" that follows a place's name. */
export function shortName({ zh, en }: Name): Name {
  const shorten = (text: string): string => text.replace(/(?<=\S)\s*[(（[].*$/, '');
  return { zh: shorten(zh), en: shorten(en) };
}

export function isSamePlace(a: Name, b: Name): boolean {
  return foldText(shortName(a).zh) === foldText(shortName(b).zh);
}

/** Whether one name is part of the other, as 板橋 is of 板橋公車站. */
export function resembles(a: Name, b: Name): boolean {
  const [first, second] = [foldText(shortName(a).zh), foldText(shortName(b).zh)];
  return first.includes(second) || second.includes(first);
}
