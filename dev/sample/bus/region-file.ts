import type { Region } from '@lailo/transit';
import { z } from 'zod';
import { linesOf, nameSchema, readPlace, readYaml, wordsOf } from '../notation.ts';
import { DAY_KINDS, headwaysSchema, readDepartures } from '../services.ts';

/** A pattern without its own takes its route's. */
const service = {
  headways: headwaysSchema.optional(),
  trips: z.partialRecord(z.enum(DAY_KINDS), z.string().transform(readDepartures)).optional(),
};

const patternSchema = z.strictObject({
  id: z.string(),
  direction: z.coerce.number(),
  name: nameSchema.optional(),
  headsign: nameSchema.optional(),
  /** From end to end. */
  minutes: z.coerce.number().optional(),
  /** Publishes no times between the first stop and the last. */
  timed: z.literal('ends').optional(),
  ...service,
  stops: z.string().transform(wordsOf),
});

const routeSchema = z.strictObject({
  id: z.string(),
  name: nameSchema,
  from: nameSchema.optional(),
  to: nameSchema.optional(),
  operators: z.array(z.string()),
  road: z.enum(['freeway', 'highway']).optional(),
  /** An adult's, from end to end. */
  fare: z.coerce.number().optional(),
  alert: z.strictObject({ title: z.string(), description: z.string() }).optional(),
  ...service,
  patterns: z.array(patternSchema),
});

const regionSchema = z.strictObject({
  operators: z.record(
    z.string(),
    z.strictObject({ name: nameSchema, phone: z.string().optional(), url: z.url().optional() }),
  ),
  routes: z.array(routeSchema),
  places: z.string().transform((text) => linesOf(text).map(wordsOf).map(readPlace)),
});

export type PatternEntry = z.output<typeof patternSchema>;
export type RouteEntry = z.output<typeof routeSchema>;
export type RegionFile = z.output<typeof regionSchema> & { region: Region };

export function readRegion(region: Region): RegionFile {
  return { region, ...readYaml(new URL(`regions/${region}.yaml`, import.meta.url), regionSchema) };
}
