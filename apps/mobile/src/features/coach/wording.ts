import { addDays, dateOf, type Instant, type LocalDate } from '@lailo/transit';
import type { CoachPair, Leg } from '@lailo/transit/coach';
import type { Words } from '../../i18n/useWords.ts';

/** Today or tomorrow, and undefined after that. Past midnight, yesterday's service is tonight's. */
export function wordNearDay({ t }: Words, date: LocalDate, now: Instant): string | undefined {
  const today = dateOf(now);
  if (date < today) return t('coach.tonight');
  if (date === today) return t('pairs.today');
  return date === addDays(today, 1) ? t('coach.tomorrow') : undefined;
}

export function wordDay(words: Words, date: LocalDate, now: Instant): string {
  return wordNearDay(words, date, now) ?? words.day(date);
}

export function wordOperators(words: Words, { operators }: Leg): string {
  return words.listed(operators.map((operator) => words.say(operator.name)));
}

export function wordPair({ say }: Words, { from, to }: CoachPair): { from: string; to: string } {
  return { from: say(from.name), to: say(to.name) };
}
