import { pairTimetableSchema } from '@lailo/contract/rail';
import { dateOf, SECOND } from '@lailo/transit';
import type { PairTimetable, RailAnswer, RailPair } from '@lailo/transit/rail';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useClock } from '../../hooks/useClock.ts';
import { useLive, type Live } from '../../hooks/useLive.ts';
import type { RelayRequest } from '../../relay/client.ts';
import { keepTimetable, railPairs, useSeenTimetables } from './saved.ts';

/** Today's answer from the relay. At midnight in Taiwan it is dropped and asked for again. */
export function useRail<Answer extends RailAnswer>(
  path: string,
  schema: z.ZodType<Answer>,
  enquiry: RelayRequest['query'],
): Live<Answer> {
  // With the day in its address, no cache on the way can answer with yesterday's.
  const query = { ...enquiry, today: useClock(dateOf) };
  return useLive({
    key: [path, query],
    load: (relay, signal) => relay.call(path, schema, { query, signal }),
    every: 30 * SECOND,
  });
}

/** Falls back on what the phone kept earlier today. */
export function usePairTimetable(pair: RailPair): Live<PairTimetable> {
  const key = railPairs.keyOf(pair);
  const today = useClock(dateOf);
  const live = useRail<PairTimetable>('/rail', pairTimetableSchema, { ...pair });
  const kept = useSeenTimetables(({ seen }) => seen.find((each) => each.key === key)?.timetable);

  useEffect(() => {
    if (live.data) keepTimetable(key, live.data);
  }, [key, live.data]);

  return { ...live, data: [live.data, kept].find((timetable) => timetable?.date === today) };
}
