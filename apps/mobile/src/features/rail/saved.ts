import { pairTimetableSchema, railPairSchema } from '@lailo/contract/rail';
import type { PairTimetable, RailPair } from '@lailo/transit/rail';
import { z } from 'zod';
import { stored } from '../../storage/stored.ts';
import { createPairStore } from '../pairs/pair-store.ts';

/** A busy pair is 70 kB, and Android stores no more than 2 MB under one name. */
const MAX_TIMETABLES = 16;

export const railPairs = createPairStore<RailPair>('rail-pairs', railPairSchema, (pair) =>
  [pair.kind, pair.from, pair.to].join(),
);

/** The timetables that the rider has seen today, newest first. */
export const useSeenTimetables = stored<{ seen: { key: string; timetable: PairTimetable }[] }>(
  'rail-timetables',
  {
    schema: z.object({
      seen: z.array(z.object({ key: z.string(), timetable: pairTimetableSchema })),
    }),
    initial: { seen: [] },
  },
);

export function keepTimetable(key: string, timetable: PairTimetable): void {
  useSeenTimetables.setState(({ seen }) => {
    const others = seen.filter(
      (each) => each.key !== key && each.timetable.date === timetable.date,
    );
    return { seen: [{ key, timetable }, ...others].slice(0, MAX_TIMETABLES) };
  });
}
