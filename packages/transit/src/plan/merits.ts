import type { Itinerary } from './itinerary.ts';

const MEASURES = {
  fastest: ({ arrTime }: Itinerary) => Date.parse(arrTime),
  fewestTransfers: ({ transfers }: Itinerary) => transfers,
  leastWalking: ({ walkMin }: Itinerary) => walkMin,
};
export type Merit = keyof typeof MEASURES;

/** Each merit goes to the first itinerary that is best at it, unless all are alike. */
export function meritsOf(itinerary: Itinerary, all: readonly Itinerary[]): Merit[] {
  return (Object.keys(MEASURES) as Merit[]).filter((merit) => {
    const values = all.map(MEASURES[merit]);
    const best = Math.min(...values);
    return all[values.indexOf(best)] === itinerary && Math.max(...values) > best;
  });
}
