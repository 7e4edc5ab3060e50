import { widthInDigits } from './text-width.ts';

/** About how many digits fit a badge at full size. */
const SHORT_WIDTH = 6;
/** About how many fit the small line under a badge's number. */
const SMALL_LINE_WIDTH = 10;
const TOWARDS = /^(?:往|bound for |(?:route )?to )/i;
const NUMBERED = /^([\u4e00-\u9fffA-Z]?\d+(?:-\d+)?(?:[A-Z](?![A-Za-z]))?路?)(.*)$/;

export function fitsBadge(name: string): boolean {
  return widthInDigits(name) <= SHORT_WIDTH;
}

/** Parts a long name into the number that riders look for and the rest: 205, 中華幹線. */
export function splitRouteNumber(name: string): [lead: string, rest?: string] {
  const [, number, rest] = NUMBERED.exec(name) ?? [];
  return !fitsBadge(name) && number && rest ? [number, rest.trim()] : [name];
}

/**
 * Keeps for the badge what fits it, and leaves the rest to a row's words. Kinmen's names hold their
 * own destination and detours: 5A往金城不繞后沙.
 */
export function splitRouteName(name: string): {
  label: string;
  destination?: string;
  note?: string;
} {
  const [label, rest] = splitRouteNumber(name);
  if (rest && TOWARDS.test(rest)) return { label, destination: rest.replace(TOWARDS, '') };
  return rest && widthInDigits(rest) > SMALL_LINE_WIDTH ? { label, note: rest } : { label: name };
}
