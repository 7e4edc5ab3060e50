import { nameSchema, positionSchema } from '@lailo/contract';
import type { AddressMatch } from '@lailo/contract/geocode';
import { PLACE_ROLES, nameOfLabel, roleOfLabel, type SavedPlace } from '@lailo/transit/places';
import { z } from 'zod';

const tripPlaceSchema = positionSchema.extend({
  kind: z.enum([...PLACE_ROLES, 'saved', 'address', 'bus', 'metro', 'ferry', 'tra', 'thsr']),
  name: nameSchema,
});
const tripEndSchema = z.union([z.literal('here'), tripPlaceSchema]);
export const tripSchema = z.object({ from: tripEndSchema, to: tripEndSchema });

/** A stop and a station are each one as they stand. */
export type TripPlace = z.output<typeof tripPlaceSchema>;
export type TripEnd = z.output<typeof tripEndSchema>;
export type Trip = z.output<typeof tripSchema>;
export type TripDraft = Record<keyof Trip, TripEnd | undefined>;

export function placeOfSaved({ label, lat, lon }: SavedPlace): TripPlace {
  return { kind: roleOfLabel(label) ?? 'saved', name: nameOfLabel(label), lat, lon };
}

export function placeOfAddress({ label, name = label, lat, lon }: AddressMatch): TripPlace {
  return { kind: 'address', name: { zh: name, en: name }, lat, lon };
}

export function tripKey({ from, to }: Trip): string {
  return [from, to].map((end) => (end === 'here' ? end : `${end.lat},${end.lon}`)).join(' ');
}
