import { widthInDigits } from './text-width.ts';

/** About how many digits fit a badge at full size. */
const SHORT_WIDTH = 6;
const NUMBERED = /^([\u4e00-\u9fffA-Z]?\d+(?:-\d+)?(?:[A-Z](?![A-Za-z]))?路?)(.*)$/;

export function fitsBadge(name: string): boolean {
  return widthInDigits(name) <= SHORT_WIDTH;
}

/** Parts a long name into the number that riders look for and the rest: 205, 中華幹線. */
export function splitRouteNumber(name: string): [lead: string, rest?: string] {
  const [, number, rest] = NUMBERED.exec(name) ?? [];
  return !fitsBadge(name) && number && rest ? [number, rest.trim()] : [name];
}
