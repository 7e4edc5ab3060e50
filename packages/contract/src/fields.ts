import type { Name } from '@lailo/transit';
import { z } from 'zod';

/** A route, pattern, stop or station id. A few of TDX's hold Chinese or punctuation. */
export const idSchema = z
  .string()
  .trim()
  .min(1)
  .max(64)
  // eslint-disable-next-line no-control-regex -- PostgreSQL text cannot hold NUL
  .regex(/^[^\u0000-\u001f,]+$/, 'must hold no comma or control character');

export const directionSchema = z.literal([0, 1]);

/** A direction as it is written in a URL. */
export const directionParamSchema = z.enum(['0', '1']).transform((text) => (text === '0' ? 0 : 1));

export const timestampSchema = z.iso.datetime({ offset: true });

export const nameSchema = z.object({ zh: z.string(), en: z.string() }) satisfies z.ZodType<Name>;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** Ids as a URL lists them: `a,b,c`. */
export function idListParamSchema(limit: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').filter((id) => id.trim() !== ''))
    .pipe(z.array(idSchema).min(1).max(limit));
}
