import { z } from 'zod';
import { positionSchema } from '../fields.ts';

export const MAX_ADDRESS_LENGTH = 120;

export const geocodeQuerySchema = z.object({ q: z.string().trim().min(1).max(MAX_ADDRESS_LENGTH) });

export const addressMatchSchema = positionSchema.extend({ label: z.string() });
export const addressMatchesSchema = z.array(addressMatchSchema);
export type AddressMatch = z.output<typeof addressMatchSchema>;
