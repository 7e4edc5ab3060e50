import type { RailTrain } from './answers.ts';
import { adultFare, chargedAs, faresFor, type FareBasis, type Tariff } from './fares.ts';
import type { RailPair } from './train.ts';

export interface RailTicket extends FareBasis {
  pair: RailPair;
}

function ticketFor(first: RailTrain, last = first): RailTicket {
  const { kind, type, chartered, originStation: from } = first;
  const way = first.way ?? last.way;
  return { pair: { kind, from, to: last.destStation }, type, chartered, way };
}

/** One ticket covers two local trains. A train with reserved seats needs its own. */
export function ticketsForChange(first: RailTrain, second: RailTrain): RailTicket[] {
  const allLocal = [first, second].every(({ type }) => chargedAs(type) === 'local');
  return allLocal ? [ticketFor(first, second)] : [ticketFor(first), ticketFor(second)];
}

/** What an adult pays, given each ticket's tariffs. Undefined unless every price is known. */
export function totalFare(
  tickets: readonly RailTicket[],
  tariffs: readonly (readonly Tariff[])[],
): number | undefined {
  const prices = tickets.flatMap(
    (ticket, index) => adultFare(faresFor(ticket, tariffs[index] ?? [])) ?? [],
  );
  return prices.length < tickets.length ? undefined : prices.reduce((sum, price) => sum + price, 0);
}
