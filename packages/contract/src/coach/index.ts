import { RIDER_CLASSES, TICKET_KINDS, type Correction, type FareTable } from '@lailo/transit/coach';
import { z } from 'zod';
import { idListParamSchema, idSchema } from '../fields.ts';

export const MAX_ROUTES_PER_REQUEST = 100;

export const coachTimetableQuerySchema = z.object({
  route: idListParamSchema(MAX_ROUTES_PER_REQUEST),
});

export const coachFaresQuerySchema = z.object({ route: idSchema, pattern: idSchema });

const alongPattern = { operatorId: z.string().nullable(), stopIds: z.array(z.string()) };

export const correctionsSchema = z.array(
  z.object({
    date: z.iso.date(),
    patternId: z.string(),
    ...alongPattern,
    trips: z.array(z.object({ departure: z.int(), offsets: z.array(z.int().nullable()) })),
  }),
) satisfies z.ZodType<Correction[]>;

export const fareTablesSchema = z.array(
  z.object({
    ...alongPattern,
    tickets: z.array(
      z.object({
        rider: z.enum(RIDER_CLASSES),
        kind: z.enum(TICKET_KINDS),
        terms: z.array(z.string()),
      }),
    ),
    stages: z.array(z.tuple([z.int(), z.int(), z.array(z.number().nullable())])),
  }),
) satisfies z.ZodType<FareTable[]>;
