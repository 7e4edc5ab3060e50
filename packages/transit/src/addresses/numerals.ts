const DIGITS = '〇一二三四五六七八九';
const UNITS: Record<string, number> = { 十: 10, 廿: 20, 卅: 30, 百: 100, 千: 1000 };

export const CHINESE_NUMBER = '[一二三四五六七八九十廿卅][〇○零一二三四五六七八九十廿卅百千]*';
const CHINESE_NUMBERS = new RegExp(CHINESE_NUMBER, 'g');

/** Reads both 一百零五 and 一〇五. */
function valueOf(numerals: string): number {
  let [total, digits] = [0, 0];
  for (const numeral of numerals) {
    const unit = UNITS[numeral];
    if (unit) [total, digits] = [total + (digits || 1) * unit, 0];
    else digits = digits * 10 + Math.max(0, DIGITS.indexOf(numeral));
  }
  return total + digits;
}

export function toArabic(text: string): string {
  return text.replace(CHINESE_NUMBERS, (numerals) => String(valueOf(numerals)));
}
