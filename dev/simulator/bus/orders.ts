import { REGIONS, type Direction, type LatLon } from '@lailo/transit';
import { z } from 'zod';

export const regionSchema = z.object({ region: z.enum(REGIONS) });
export const routeSchema = z.object({ routeId: z.string() });
export const platedBusSchema = routeSchema.extend({ plate: z.string() });
export const vanishSchema = platedBusSchema.partial({ plate: true });

export const busAtStopSchema = routeSchema.extend({
  /** The StopUID that this route uses at the stop. */
  stopId: z.string(),
  direction: z.literal([0, 1]).optional(),
  /** A SubRouteUID, where the variant matters. */
  subRouteId: z.string().optional(),
  /** 2 for a loop's second call at the stop. */
  visit: z.int().positive().optional(),
  /** The bus to move or add. By default, the next one due at the stop. */
  plate: z.string().optional(),
});

export const etaOrderSchema = busAtStopSchema.extend({
  seconds: z.int().min(0).max(86_400),
  lastBus: z.boolean().optional(),
});

export const statusOrderSchema = busAtStopSchema.omit({ plate: true }).extend({
  status: z.enum(['normal', 'lastBus', 'notDeparted', 'skipped', 'ended', 'dayOff']),
});

export const retimeOrderSchema = routeSchema.extend({
  subRouteId: z.string().optional(),
  /** `HH:mm` at the first stop, by the standing schedule. */
  departure: z.string(),
  /** How much later it runs. Null drops the trip. */
  minutes: z.int().min(-720).max(720).nullable(),
});

export type RetimeOrder = z.infer<typeof retimeOrderSchema>;
export type PlatedBus = z.infer<typeof platedBusSchema>;
export type BusAtStop = z.infer<typeof busAtStopSchema>;
export type EtaOrder = z.infer<typeof etaOrderSchema>;
export type StatusOrder = z.infer<typeof statusOrderSchema>;

export interface SteeredBus {
  plate: string;
}

export interface RouteListing {
  id: string;
  name: string;
}

export interface RouteReport extends RouteListing {
  patterns: {
    subRouteId: string;
    direction: Direction;
    stops: (LatLon & { stopId: string; name: string })[];
    /** `order` counts from 1 and is that of the stop that the bus is at or last left. */
    buses: { plate: string; order: number; atStop: boolean }[];
  }[];
}
