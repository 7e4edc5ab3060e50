import { minBy } from '../collections.ts';
import type { Call } from '../network.ts';
import type { RideEnds } from './ends.ts';
import { RIDER_CLASSES, TICKET_KINDS, type Fare, type FareTable } from './fares.ts';
import { alignCalls } from './stop-lists.ts';

export interface Quote {
  operatorId: string | null;
  /** By class of rider, then kind of ticket, then price. */
  fares: Fare[];
  /** A stop isn't a fare stage, so the stages on either side of the ride are used. */
  approximate: boolean;
}

function quoteOf(table: FareTable, calls: readonly Call[], { board, alight }: RideEnds): Quote[] {
  const indexes = alignCalls(calls, table.stopIds);
  const [start, end] = [indexes[board.order - 1]!, indexes[alight.order - 1]!];
  if (start < 0 || end < 0) return [];
  const stagePoints = [...new Set(table.stages.flatMap(([from, to]) => [from, to]))];
  const from = Math.max(...stagePoints.filter((point) => point <= start));
  const to = Math.min(...stagePoints.filter((point) => point >= end));
  const prices = table.stages.find((stage) => stage[0] === from && stage[1] === to)?.[2] ?? [];

  const fares = table.tickets
    .flatMap((ticket, index) => {
      const price = prices[index];
      return typeof price === 'number' ? [{ ...ticket, price }] : [];
    })
    .sort(
      (a, b) =>
        RIDER_CLASSES.indexOf(a.rider) - RIDER_CLASSES.indexOf(b.rider) ||
        TICKET_KINDS.indexOf(a.kind) - TICKET_KINDS.indexOf(b.kind) ||
        a.price - b.price,
    );
  const approximate = from !== start || to !== end;
  return fares.length > 0 ? [{ operatorId: table.operatorId, fares, approximate }] : [];
}

/** What each operator that sells the ride asks for it. */
export function quotesFor(
  tables: readonly FareTable[],
  calls: readonly Call[],
  ends: RideEnds,
): Quote[] {
  return tables.flatMap((table) => quoteOf(table, calls, ends));
}

export interface HeadlineFare {
  price: number;
  /** `from` when some seats, hours or operators cost more. */
  basis: 'exact' | 'from' | 'about';
}

/** The lowest adult single. */
export function headlineFare(quotes: readonly Quote[]): HeadlineFare | undefined {
  const singles = quotes.flatMap(({ fares, approximate }) =>
    fares
      .filter(({ rider, kind }) => rider === 'adult' && kind === 'single')
      .map(({ price }) => ({ price, approximate })),
  );
  const lowest = minBy(singles, ({ price }) => price);
  if (!lowest) return undefined;
  const { price, approximate } = lowest;
  if (approximate) return { price, basis: 'about' };
  return { price, basis: singles.some((single) => single.price > price) ? 'from' : 'exact' };
}
