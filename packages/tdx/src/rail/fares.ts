import type { Fare, Tariff } from '@lailo/transit/rail';
import { z } from 'zod';
import { tdxPath } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { coded, toTrainType, way } from './fields.ts';

const SINGLE_TICKET = 1;

function faresSchema(passengers: Record<number, Fare['passenger']>): z.ZodType<Fare[]> {
  const fare = z.object({
    TicketType: z.number(),
    FareClass: coded(passengers),
    CabinClass: coded({ 1: 'standard', 2: 'business', 3: 'unreserved' }),
    Price: z.number(),
  });
  return z
    .array(fare)
    .transform((fares) =>
      fares.flatMap(({ TicketType, FareClass: passenger, CabinClass: cabin, Price: price }) =>
        TicketType === SINGLE_TICKET && passenger && cabin && price > 0
          ? { cabin, passenger, price }
          : [],
      ),
    );
}

const ends = z.object({ OriginStationID: z.string(), DestinationStationID: z.string() });

const traTariff = ends
  .extend({
    Direction: way,
    TrainType: z.number(),
    Fares: faresSchema({ 1: 'adult', 3: 'child', 4: 'senior', 5: 'disabled' }),
  })
  .transform((row): Tariff => ({
    from: row.OriginStationID,
    to: row.DestinationStationID,
    type: toTrainType(row.TrainType),
    way: row.Direction,
    fares: row.Fares,
  }));

/** TRA's whole table is far too large to fetch, so it is read a pair at a time. */
export function traFaresQuery(from: string, to: string): TdxQuery<Tariff> {
  return { path: tdxPath`/v3/Rail/TRA/ODFare/${from}/to/${to}`, row: traTariff };
}

export const THSR_FARES: TdxQuery<Tariff> = {
  path: '/v2/Rail/THSR/ODFare',
  row: ends
    .extend({ Fares: faresSchema({ 1: 'adult', 9: 'concession' }) })
    .transform((row): Tariff => ({
      from: row.OriginStationID,
      to: row.DestinationStationID,
      type: 'highSpeed',
      way: undefined,
      fares: row.Fares,
    })),
};
