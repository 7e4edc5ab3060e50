import { z } from 'zod';
import { positionSchema } from '../fields.ts';

export const MAX_ADDRESS_LENGTH = 120;

export const geocodeQuerySchema = z.object({ q: z.string().trim().min(1).max(MAX_ADDRESS_LENGTH) });

export const addressMatchSchema = positionSchema.extend({
  /** In full and in Chinese: 臺北市信義區信義路五段7號. */
  label: z.string(),
  /** The label in two lines, 信義路五段7號 and 臺北市信義區, in English if the text was. */
  name: z.string().optional(),
  area: z.string().optional(),
  /** Lets the phone put the rider's own city first without saying which that is. */
  city: z.string().optional(),
  /** `nearest` stands in for a house number that the register lacks. */
  kind: z.enum(['address', 'nearest', 'road', 'landmark']).optional(),
});
export const addressMatchesSchema = z.array(addressMatchSchema);
export type AddressMatch = z.output<typeof addressMatchSchema>;
