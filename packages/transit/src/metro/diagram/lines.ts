import type { LineCourses, MetroLine } from '../network.ts';
import { boxAround, enclose, type Box, type Point } from './geometry.ts';
import { LETTERING, textWidth } from './lettering.ts';
import { GRID, readPoint, readStroke, type DiagramPlan } from './notation.ts';
import { layRow, layStroke, type Stroke } from './strokes.ts';

const ROWS_APART = 8 * GRID;
const TITLE_ABOVE_ROW = 3.5 * GRID;

export interface Track extends Stroke {
  line: MetroLine;
}

export interface LineTitle {
  line: MetroLine;
  box: Box;
}

function titleAt(centre: Point, line: MetroLine): LineTitle {
  const { size, leading } = LETTERING.title;
  const width = textWidth(`${line.name.zh} ${line.name.en}`, size) + size;
  return { line, box: boxAround(centre, { width, height: leading }) };
}

/** Each line by its plan. Whatever the plans miss goes in rows underneath. */
export function layLines(
  lines: readonly LineCourses[],
  plans: DiagramPlan['lines'],
): { tracks: Track[]; titles: LineTitle[] } {
  const tracks: Track[] = [];
  const titles: LineTitle[] = [];
  for (const { line, courses } of lines) {
    const plan = plans[line.id];
    plan?.strokes.forEach((text, index) => {
      const stroke = layStroke(readStroke(text), courses, index > 0);
      if (stroke) tracks.push({ ...stroke, line });
      if (stroke && index === 0) titles.push(titleAt(readPoint(plan.title), line));
    });
  }

  const drawn = new Set(tracks.flatMap(({ spots }) => spots.map(({ platform }) => platform.id)));
  for (const { line, courses } of lines) {
    for (const course of courses.filter((each) => each.some(({ id }) => !drawn.has(id)))) {
      const { x, y, height } = enclose([{ x: 0, y: 0 }, ...tracks.flatMap(({ path }) => path)]);
      const start = { x, y: y + height + ROWS_APART };
      tracks.push({ ...layRow(course, start), line });
      titles.push(titleAt({ x, y: start.y - TITLE_ABOVE_ROW }, line));
    }
  }
  return { tracks, titles };
}
