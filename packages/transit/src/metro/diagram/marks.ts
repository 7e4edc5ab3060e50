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
const EXPRESS_TAG = { width: 52, height: 18 };
const EXPRESS_TAG_OFFSET = 54;

/** A station's symbol: its code, or at an interchange a stack of every line's. */
export interface Mark {
  stop: Stop;
  box: Box;
  radius: number;
  badges: { platform: Platform; box: Box }[];
  /** Where it says that expresses call. */
  expressTag: Box | null;
  /** Where the plan would like its name. */
  side: Side;
}

export function boxesOf({ box, expressTag }: Mark): Box[] {
  return expressTag ? [box, expressTag] : [box];
}

export function marksOf(spots: readonly Spot[], { platformsAt }: MetroNetwork): Mark[] {
  const places = uniqueBy(spots, ({ platform, at }) => [platform.stop.id, at.x, at.y].join());
  return places.map(({ platform: { stop, express }, at, side }) => {
    const badges = platformsAt.get(stop.id)!.map((platform, index, { length }) => {
      const y = at.y + (index - (length - 1) / 2) * BADGE_PITCH;
      return { platform, box: boxAround({ x: at.x, y }, BADGE) };
    });
    const stack = enclose(badges.map(({ box }) => box));
    const rim = badges.length > 1 ? INTERCHANGE_RIM : 0;
    const box = grow(stack, rim);
    const beside = { x: at.x - EXPRESS_TAG_OFFSET, y: at.y };
    const expressTag = express ? boxAround(beside, EXPRESS_TAG) : null;
    return { stop, side, badges, box, radius: BADGE.height / 2 + rim, expressTag };
  });
}
