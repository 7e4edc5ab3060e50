import { boxAround, centreOf, enclose, grow, lineMeets, overlap } from './geometry.ts';
import type { Box, Segment } from './geometry.ts';
import { letter, type Lettering } from './lettering.ts';
import { boxesOf, TRACK_WIDTH, type Mark } from './marks.ts';
import { SIDES, type Side } from './notation.ts';

const GAP = { x: 6, y: 5 };
/** At a corner a name sits beside its mark, raised or lowered just enough to clear the line. */
const CORNER_GAPS = { plain: { x: 6, y: -18 }, interchange: { x: 4, y: -8 } };
const CLEARANCE = 1;
/** The width at which an English name is broken in two. */
const ROOM = { narrow: 88, wide: 190 };
const ALIGNMENTS = { '-1': 'end', 0: 'middle', 1: 'start' } as const;

export interface Label extends Lettering, Box {
  align: 'start' | 'middle' | 'end';
}

export interface DiagramStation extends Mark {
  label: Label;
}

function labelBeside({ stop, box, badges }: Mark, side: Side, room: number): Label {
  const { x, y } = SIDES[side];
  const lettering = letter(stop.name, room);
  const gap = x && y ? CORNER_GAPS[badges.length > 1 ? 'interchange' : 'plain'] : GAP;
  const centre = centreOf(box);
  const at = {
    x: centre.x + x * ((box.width + lettering.width) / 2 + gap.x),
    y: centre.y + y * ((box.height + lettering.height) / 2 + gap.y),
  };
  return { align: ALIGNMENTS[x], ...lettering, ...boxAround(at, lettering) };
}

/** Best first. A name that runs away from its line has room to stay unbroken. */
function* choicesFor(mark: Mark): Generator<Label> {
  if (SIDES[mark.side].x && mark.badges.length === 1) yield labelBeside(mark, mark.side, ROOM.wide);
  for (const side of [mark.side, ...(Object.keys(SIDES) as Side[])]) {
    yield labelBeside(mark, side, ROOM.narrow);
  }
}

/** Puts each name on its planned side or, if something is in the way, on the first clear one. */
export function labelMarks(
  marks: readonly Mark[],
  segments: readonly Segment[],
  titles: readonly Box[],
): DiagramStation[] {
  const taken = [...titles, ...marks.flatMap(boxesOf)];
  const lines = segments.map((segment) => ({ segment, extent: enclose(segment) }));
  function isClear(box: Box): boolean {
    const [padded, wide] = [grow(box, CLEARANCE), grow(box, CLEARANCE + TRACK_WIDTH / 2)];
    return (
      !taken.some((other) => overlap(padded, other)) &&
      !lines.some(({ segment, extent }) => overlap(wide, extent) && lineMeets(segment, wide))
    );
  }

  function labelOf(mark: Mark): Label {
    for (const label of choicesFor(mark)) if (isClear(label)) return label;
    return labelBeside(mark, mark.side, ROOM.narrow);
  }

  return marks.map((mark) => {
    const label = labelOf(mark);
    taken.push(label);
    return { ...mark, label };
  });
}
