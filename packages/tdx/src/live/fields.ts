import type { Direction } from '@lailo/transit';
import { z } from 'zod';

/** Absent, null and nonsense all read as not given, and the rest of the row is kept. */
export function lenient<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

export const instantSchema = z.string().transform(Date.parse).pipe(z.number());

export const routeKeys = {
  RouteUID: z.string(),
  SubRouteUID: lenient(z.string()),
  Direction: lenient(z.number()),
};

/** 2 and 10 are loops. 255 is unknown. */
const DIRECTIONS = new Map<number | undefined, Direction>([
  [0, 0],
  [1, 1],
  [2, 0],
  [10, 0],
]);

export function toDirection(code: number | undefined): Direction | undefined {
  return DIRECTIONS.get(code);
}

/** "No bus" is `-1`, empty or absent, depending on the city. */
export function toPlate(text: string | undefined): string | undefined {
  const plate = text?.trim();
  return plate && plate !== '-1' ? plate : undefined;
}
