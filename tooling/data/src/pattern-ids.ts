import type { Direction } from '@lailo/transit';

/** Hands out `{subRouteId}.{direction}`, adding `.2`, `.3`… each time that a pair comes again. */
export function patternIds(): (subRouteId: string, direction: Direction) => string {
  const counts = new Map<string, number>();
  return (subRouteId, direction) => {
    const id = `${subRouteId}.${direction}`;
    const count = (counts.get(id) ?? 0) + 1;
    counts.set(id, count);
    return count === 1 ? id : `${id}.${count}`;
  };
}
