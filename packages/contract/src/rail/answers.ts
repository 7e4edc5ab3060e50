import {
  CABINS,
  FACILITIES,
  FILTER_NAMES,
  PASSENGERS,
  RAIL_KINDS,
  RAIL_LINES,
  SEAT_STATUSES,
  TRAIN_TYPES,
  WAYS,
  type PairTimetable,
  type StationBoard,
  type Tariff,
  type TrainDetail,
} from '@lailo/transit/rail';
import { z } from 'zod';
import { serviceAlertSchema } from '../arrivals.ts';
import { timestampSchema } from '../fields.ts';

const clock = z.iso.time({ precision: -1 });
const line = z.enum(RAIL_LINES).optional();
const way = z.enum(WAYS).optional();
// A newer relay may know a type that this app doesn't.
const type = z.enum(TRAIN_TYPES).catch('other');
const seatStatus = z.enum(SEAT_STATUSES).optional();
const seats = z.object({ standard: seatStatus, business: seatStatus }).optional();
const fare = z.object({ cabin: z.enum(CABINS), passenger: z.enum(PASSENGERS), price: z.number() });

const summary = z.object({
  kind: z.enum(RAIL_KINDS),
  trainNo: z.string(),
  date: z.iso.date(),
  type,
  chartered: z.boolean(),
  terminus: z.string(),
  facilities: z.array(z.enum(FACILITIES)),
});

const departure = summary.extend({
  departsAt: timestampSchema,
  cancelled: z.boolean(),
  platform: z.string().optional(),
  line,
  live: z.object({ delay: z.number(), left: z.boolean() }).optional(),
});

const ride = departure.extend({
  originStation: z.string(),
  destStation: z.string(),
  dep: clock,
  arr: clock,
  arrivesAt: timestampSchema,
  way,
  fare: z.number().optional(),
  seats,
});

const connection = z.object({ first: ride, second: ride });

const answer = z.object({
  date: z.iso.date(),
  fetchedAt: timestampSchema,
  liveAt: timestampSchema.optional(),
  alerts: z.array(serviceAlertSchema),
});

export const pairTimetableSchema = answer.extend({
  trains: z.array(ride),
  connections: z.array(connection),
  fallbacks: z.array(connection.extend({ filters: z.array(z.enum(FILTER_NAMES)) })),
}) satisfies z.ZodType<PairTimetable>;

export const tariffsSchema = z.array(
  z.object({ from: z.string(), to: z.string(), type, way, fares: z.array(fare) }),
) satisfies z.ZodType<Tariff[]>;

export const stationBoardSchema = answer.extend({
  north: z.array(departure),
  south: z.array(departure),
}) satisfies z.ZodType<StationBoard>;

const call = z.object({
  stationId: z.string(),
  arrivesAt: timestampSchema,
  departsAt: timestampSchema,
  cancelled: z.boolean(),
});

export const trainDetailSchema = answer.extend({
  train: summary,
  line,
  note: z.string().optional(),
  calls: z.array(call).min(2),
  progress: z.object({ delay: z.number(), position: z.number() }).optional(),
  ride: z.object({ board: z.int(), alight: z.int(), fares: z.array(fare), seats }).optional(),
}) satisfies z.ZodType<TrainDetail>;
