import { uniqueBy } from '../../collections.ts';
import type { Stop } from '../../network.ts';
import type { MetroNetwork, Platform } from '../network.ts';
import { boxAround, enclose, grow, type Box } from './geometry.ts';
import type { Side } from './notation.ts';
import type { Spot } from './strokes.ts';

export const TRACK_WIDTH = 7;
const BADGE = { width: 36, height: 18 };
const BADGE_PITCH = BADGE.height + 1.5;
const INTERCHANGE_RIM = 3.5;

/** A station's symbol: its code, or at an interchange a stack of every line's. */
export interface Mark {
  stop: Stop;
  box: Box;
  badges: { platform: Platform; box: Box }[];
  /** Where the plan would like its name. */
  side: Side;
}

export function marksOf(spots: readonly Spot[], { platformsAt }: MetroNetwork): Mark[] {
  const places = uniqueBy(spots, ({ platform, at }) => [platform.stop.id, at.x, at.y].join());
  return places.map(({ platform: { stop }, at, side }) => {
    const badges = platformsAt.get(stop.id)!.map((platform, index, { length }) => {
      const y = at.y + (index - (length - 1) / 2) * BADGE_PITCH;
      return { platform, box: boxAround({ x: at.x, y }, BADGE) };
    });
    const stack = enclose(badges.map(({ box }) => box));
    return { stop, side, badges, box: badges.length > 1 ? grow(stack, INTERCHANGE_RIM) : stack };
  });
}
