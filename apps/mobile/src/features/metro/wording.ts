import type { Language, Name } from '@lailo/transit';

/** A name in the language that the rider didn't choose, to match against the signs. */
export function otherName({ zh, en }: Name, language: Language): string | undefined {
  if (zh === en) return undefined;
  return language === 'en' ? zh : en;
}
