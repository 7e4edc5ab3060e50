import type { FrameRow, FrameStop } from '@lailo/contract/surfaces';
import type { ArrivalReading, Eta, Instant } from '@lailo/transit';

export const READING_WORDS = [
  'departed',
  'notDeparted',
  'skipped',
  'ended',
  'dayOff',
  'noService',
  'scheduled',
  'estimated',
  'lastBus',
] as const satisfies (ArrivalReading['kind'] | 'estimated' | 'lastBus')[];
export type ReadingWords = Record<(typeof READING_WORDS)[number], string>;

/** Stands for the time in `words.updated`. */
export const TIME_SLOT = '%t';

/** Its id is its `callKey`. */
export type BoardRow = Pick<FrameRow, 'id' | 'badge' | 'headsign'>;

/** Favourites in words, without times. It is plain JSON, so that the iOS widget can keep it. */
export interface Board {
  stops: (Omit<FrameStop, 'rows'> & { rows: BoardRow[] })[];
  /** Where the rider finds a stop to put on it. */
  url: string;
  words: ReadingWords & Record<'updated' | 'noTimes' | 'empty', string>;
}

export interface Arrivals {
  etas: Eta[];
  fetchedAt: Instant;
}
