/** In points, with y running down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its top left corner. */
export type Box = Point & Size;
export type Segment = [Point, Point];

export function lengthOf([from, to]: Segment): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function segmentsOf(path: readonly Point[]): Segment[] {
  return path.slice(1).map((to, index) => [path[index]!, to]);
}

/** A path's ends and bends alone. */
export function cornersOf(path: readonly Point[]): Point[] {
  return path.filter(({ x, y }, index) => {
    const [before, after] = [path[index - 1], path[index + 1]];
    return !before || !after || (x - before.x) * (after.y - y) !== (y - before.y) * (after.x - x);
  });
}

/** Past the path's end, it carries straight on. */
export function pointAlong(path: readonly Point[], distance: number): Point {
  const [from, to] = path as Segment;
  const length = lengthOf([from, to]);
  if (distance > length && path.length > 2) return pointAlong(path.slice(1), distance - length);
  const share = distance / length;
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function boxAround({ x, y }: Point, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function centreOf({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function grow({ x, y, width, height }: Box, margin: number): Box {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function enclose(things: readonly (Point & Partial<Size>)[]): Box {
  const x = Math.min(...things.map((each) => each.x));
  const y = Math.min(...things.map((each) => each.y));
  return {
    x,
    y,
    width: Math.max(...things.map((each) => each.x + (each.width ?? 0))) - x,
    height: Math.max(...things.map((each) => each.y + (each.height ?? 0))) - y,
  };
}

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Whether the endless line through a segment passes through a box. */
export function lineMeets([from, to]: Segment, box: Box): boolean {
  const [dx, dy, centre] = [to.x - from.x, to.y - from.y, centreOf(box)];
  const offLine = Math.abs(dx * (centre.y - from.y) - dy * (centre.x - from.x));
  return 2 * offLine < Math.abs(dx) * box.height + Math.abs(dy) * box.width;
}

export function distanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}
