import type { Itinerary } from './itinerary.ts';

/** What each merit counts, and the least lead over the worst that is worth a mention. */
const MEASURES = {
  fastest: { of: ({ arrTime }: Itinerary) => Date.parse(arrTime), lead: 1 },
  fewestTransfers: { of: ({ transfers }: Itinerary) => transfers, lead: 1 },
  leastWalking: { of: ({ walkMin }: Itinerary) => walkMin, lead: 3 },
};
type Measure = keyof typeof MEASURES;
export type Merit = Measure | 'arrivesFirst';

/** Each merit goes to the first itinerary that is best at it, unless all are alike. */
export function meritsOf(itinerary: Itinerary, all: readonly Itinerary[]): Merit[] {
  const isShortest = all.every(({ totalMin }) => totalMin >= itinerary.totalMin);
  return (Object.keys(MEASURES) as Measure[])
    .filter((measure) => {
      const values = all.map(MEASURES[measure].of);
      const best = Math.min(...values);
      const lead = Math.max(...values) - best;
      return all[values.indexOf(best)] === itinerary && lead >= MEASURES[measure].lead;
    })
    .map((measure) => (measure === 'fastest' && !isShortest ? 'arrivesFirst' : measure));
}
