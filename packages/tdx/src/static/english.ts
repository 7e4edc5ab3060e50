/** MRT and HSR have no vowel; NTU, NCKU and their like are universities. */
const INITIALS = /^(?!(LTD|RD|ST)$)([^AEIOUY]+|N[^AEIOU]+U\w*)$/;
/** A name this short in capitals is likely to be initials, as NTUST is. */
const LONGEST_INITIALS = 5;

/** Some names were copied from web pages, entities and all. */
function unescaped(name: string): string {
  return name
    .replace(/&#(\d{2,4});/g, (_, code) => String.fromCharCode(Number(code)))
    .replaceAll('&amp;', '&');
}

/** Null for the stray letter or digit that some records hold in place of a name. */
export function tidyEnglish(published: string): string | null {
  // Without a space, Station(Rear Entrance) wraps in the middle of a word.
  const name = unescaped(published).replace(/(?<=[a-z.])\(/g, ' (');
  if (name.length === 1) return null;
  // TRA tells its namesakes apart as Zhongli_Taoyuan and Zhongli_Yilan.
  if (/^[A-Z][a-z]+_[A-Z][a-z]+$/.test(name)) return `${name.replace('_', ' (')})`;
  if (name.length <= LONGEST_INITIALS || /[a-z\p{Script=Han}]/u.test(name)) return name;
  return name.replace(/\b[A-Z]{2,}\b/g, (word) =>
    INITIALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

export function withoutLegalForm(company: string): string {
  return company.replace(/\s*(Co\.?,?\s*Ltd\.?|(股份)?有限公司)$/i, '');
}
