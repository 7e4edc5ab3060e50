import { z } from 'zod';

/** Pushes carry only numbers, so a Live Activity starts with every word that it may need. */
export const countdownWordsSchema = z.object({
  arriving: z.string(),
  arrived: z.string(),
  stopped: z.string(),
  lastBus: z.string(),
  scheduled: z.string(),
  lost: z.string(),
  stale: z.string(),
  oneStop: z.string(),
  /** `%d` stands for the number. */
  manyStops: z.string(),
});

/** The part of a Live Activity that never changes. */
export const countdownAttributesSchema = z.object({
  id: z.string(),
  url: z.string(),
  route: z.string(),
  stop: z.string(),
  caption: z.string(),
  words: countdownWordsSchema,
});
export type CountdownAttributes = z.output<typeof countdownAttributesSchema>;
