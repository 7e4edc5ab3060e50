import { groupBy } from '../collections.ts';
import type { Direction, Pattern } from '../network.ts';
import { callOf, stopIdsOf, type ListedStop } from './stop-lists.ts';

export const RIDER_CLASSES = [
  'adult',
  'half',
  'student',
  'child',
  'senior',
  'disabled',
  'disabledChild',
  'companion',
  'military',
  'group',
] as const;
export const TICKET_KINDS = ['single', 'card', 'return'] as const;

export interface Ticket {
  rider: (typeof RIDER_CLASSES)[number];
  kind: (typeof TICKET_KINDS)[number];
  /** The operator's own words for when and on which seats it holds, such as 原價 and 三排座. */
  terms: string[];
}

export interface Fare extends Ticket {
  price: number;
}

/** One operator's fares as TDX lists them. */
export interface FareListing {
  /** Null when they hold for the whole route. */
  subRouteId: string | null;
  operatorId: string | null;
  stages: { direction: Direction; from: ListedStop; to: ListedStop; fares: Fare[] }[];
}

/** One operator's fares along one pattern. */
export interface FareTable {
  operatorId: string | null;
  stopIds: string[];
  tickets: Ticket[];
  /** Two indexes into `stopIds`, and each ticket's price between them: null if it isn't sold. */
  stages: [from: number, to: number, prices: (number | null)[]][];
}

const ticketKey = ({ rider, kind, terms }: Ticket): string => `${rider} ${kind} ${terms.join()}`;

/** Undefined if the listing prices nothing on the pattern. */
export function fareTableOf(listing: FareListing, pattern: Pattern): FareTable | undefined {
  if ((listing.subRouteId ?? pattern.subRouteId) !== pattern.subRouteId) return undefined;
  const placed = listing.stages.flatMap(({ direction, fares, ...stage }) => {
    if (direction !== pattern.direction) return [];
    const [from, to] = [callOf(pattern.calls, stage.from), callOf(pattern.calls, stage.to)];
    return from && to && from.order < to.order ? [{ from, to, fares }] : [];
  });
  const sold = groupBy(
    placed.flatMap(({ fares }) => fares),
    ticketKey,
  );
  if (sold.size === 0) return undefined;
  return {
    operatorId: listing.operatorId,
    stopIds: stopIdsOf(pattern),
    tickets: [...sold.values()].map(([{ price, ...ticket }]) => ticket),
    stages: placed.map(({ from, to, fares }) => {
      const prices = new Map(fares.map((fare) => [ticketKey(fare), fare.price]));
      return [from.order - 1, to.order - 1, [...sold.keys()].map((key) => prices.get(key) ?? null)];
    }),
  };
}
