/** About how wide a text is, counting a Chinese character as two digits. */
export function widthInDigits(text: string): number {
  return [...text].reduce((width, character) => width + (character > '\u2e7f' ? 2 : 1), 0);
}
