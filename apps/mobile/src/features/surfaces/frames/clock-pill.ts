import type { Pill } from '@lailo/contract/surfaces';
import { dueAt, formatClock, type ArrivalDisplay, type Eta } from '@lailo/transit';
import { tones, type Tone } from '../../../theme/palette.ts';
import type { ReadingWords } from './board.ts';

export type WordPill = (arrival: ArrivalDisplay, eta: Eta | undefined, words: ReadingWords) => Pill;

/** An arrival as a time of day, which stays true however long it is on show. */
export const clockPill: WordPill = (arrival, eta, words) => {
  const pill = (text: string, tone: Tone): Pill => ({
    text,
    ...tones[arrival.staleSeconds !== null ? 'plain' : arrival.lastBus ? 'lastBus' : tone],
  });
  switch (arrival.kind) {
    case 'arriving':
    case 'minutes':
      return pill(formatClock(dueAt(eta!)!), 'brand');
    case 'scheduled':
      return pill(formatClock(arrival.at), 'plain');
    case 'unknown':
      return pill('—', 'plain');
    default:
      return pill(words[arrival.kind], 'plain');
  }
};
