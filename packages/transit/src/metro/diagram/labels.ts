import { boxAround, centreOf, enclose, grow, lineMeets, overlap } from './geometry.ts';
import type { Box, Segment, Size } from './geometry.ts';
import { letter, type Lettering } from './lettering.ts';
import { TRACK_WIDTH, type Mark } from './marks.ts';
import { SIDES, type Side } from './notation.ts';

const GAP = 5;
const CLEARANCE = 1;
/** On a slope, a name tucks in over its badge's round end. */
const TUCK = 6;
const ALIGNMENTS = { '-1': 'end', 0: 'middle', 1: 'start' } as const;

export interface Label extends Lettering, Box {
  align: 'start' | 'middle' | 'end';
}

export interface DiagramStation extends Mark {
  label: Label;
}

function boxBeside({ box, badges }: Mark, side: Side, size: Size): Box {
  const { x, y } = SIDES[side];
  const atCorner = { x: badges.length > 1 ? 2 : -TUCK, y: badges.length > 1 ? -2 * GAP : 2 };
  const gap = x && y ? atCorner : { x: GAP, y: GAP };
  const centre = centreOf(box);
  return boxAround(
    {
      x: centre.x + x * ((box.width + size.width) / 2 + gap.x),
      y: centre.y + y * ((box.height + size.height) / 2 + gap.y),
    },
    size,
  );
}

/** Puts each name on its planned side or, if something is in the way, on the first clear one. */
export function labelMarks(
  marks: readonly Mark[],
  segments: readonly Segment[],
  titles: readonly Box[],
): DiagramStation[] {
  const taken = [...titles, ...marks.map(({ box }) => box)];
  const lines = segments.map((segment) => ({ segment, extent: enclose(segment) }));
  function isClear(box: Box): boolean {
    const [padded, wide] = [grow(box, CLEARANCE), grow(box, CLEARANCE + TRACK_WIDTH / 2)];
    return (
      !taken.some((other) => overlap(padded, other)) &&
      !lines.some(({ segment, extent }) => overlap(wide, extent) && lineMeets(segment, wide))
    );
  }

  return marks.map((mark) => {
    const lettering = letter(mark.stop.name);
    const sides = [mark.side, ...(Object.keys(SIDES) as Side[])];
    const side = sides.find((each) => isClear(boxBeside(mark, each, lettering))) ?? mark.side;
    const box = boxBeside(mark, side, lettering);
    taken.push(box);
    return { ...mark, label: { ...lettering, ...box, align: ALIGNMENTS[SIDES[side].x] } };
  });
}
