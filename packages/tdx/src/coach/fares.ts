import type { Fare, FareListing, Ticket } from '@lailo/transit/coach';
import { z } from 'zod';
import { busPath, oneOf } from '../request.ts';
import type { TdxQuery } from '../rows.ts';
import { direction, listOf, maybe, text } from '../static/fields.ts';
import { operatorId, uid, UID_PREFIX } from './ids.ts';

const RIDERS: Record<number, Ticket['rider']> = {
  1: 'adult',
  2: 'student',
  3: 'child',
  4: 'senior',
  5: 'disabled',
  6: 'disabledChild',
  7: 'companion',
  8: 'group',
  9: 'military',
  10: 'half',
};

/** Passes and books of tickets aren't the price of a ride. */
const KINDS: Record<number, Ticket['kind']> = { 1: 'single', 2: 'return', 3: 'card' };

/** In a name such as 半票_不分時段_三排座, these say nothing that its class and type don't. */
const PLAIN_TERMS = ['', '全票', '半票', '電子票證', '不分時段'];

const fare = z
  .object({ FareName: maybe(text), TicketType: z.int(), FareClass: z.int(), Price: z.number() })
  .transform(({ FareName, TicketType, FareClass, Price }): Fare[] => {
    const [rider, kind] = [RIDERS[FareClass], KINDS[TicketType]];
    const terms = FareName?.split('_').filter((term) => !PLAIN_TERMS.includes(term)) ?? [];
    return rider && kind && Price >= 0 ? [{ rider, kind, terms, price: Price }] : [];
  });

const stop = z
  .object({ StopID: uid, Sequence: maybe(z.int()) })
  .transform((row) => ({ stopId: row.StopID, sequence: row.Sequence }));

const priced = z.object({ Direction: direction, Fares: listOf(fare) });

const betweenStages = priced
  .extend({ OriginStage: stop, DestinationStage: stop })
  .transform((row) => ({ ...row, from: row.OriginStage, to: row.DestinationStage }));

const betweenStops = priced
  .extend({ OriginStop: stop, DestinationStop: stop })
  .transform((row) => ({ ...row, from: row.OriginStop, to: row.DestinationStop }));

const listing = z
  .object({
    RouteID: text,
    SubRouteID: maybe(uid),
    IsForAllSubRoutes: maybe(z.number()),
    OperatorID: operatorId,
    StageFares: listOf(betweenStages),
    ODFares: listOf(betweenStops),
  })
  .transform((row): FareListing => ({
    subRouteId: row.IsForAllSubRoutes ? null : row.SubRouteID,
    operatorId: row.OperatorID,
    stages: [...row.StageFares, ...row.ODFares].map(({ Direction, from, to, Fares }) => ({
      direction: Direction,
      from,
      to,
      fares: Fares.flat(),
    })),
  }));

/** Fares carry no UIDs, so the route is asked for by its bare ID. */
export function routeFares(routeId: string): TdxQuery<FareListing> {
  return {
    path: busPath('RouteFare', 'InterCity'),
    filter: oneOf('RouteID', [routeId.slice(UID_PREFIX.length)]),
    row: listing,
  };
}
