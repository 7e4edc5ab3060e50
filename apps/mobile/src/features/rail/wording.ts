import { MINUTE, type Instant } from '@lailo/transit';
import type { Seats, Standing, TrainSummary } from '@lailo/transit/rail';
import type { Words } from '../../i18n/useWords.ts';
import type { Colour, Tone } from '../../theme/index.ts';

const SOON_MINUTES = 20;
const SEAT_TONES = { available: 'brand', few: 'soon', full: 'plain' } as const;

/** A remark on a train, shown as a tag and read out with its row. */
export interface Mark {
  label: string;
  tone: Tone;
}

export function marks(...candidates: (Mark | false | undefined)[]): Mark[] {
  return candidates.filter((mark) => !!mark);
}

/** 自強 113 次 */
export function wordTrain({ t }: Words, { type, trainNo }: TrainSummary): string {
  return t('rail.named', { type: t(`rail.types.${type}`), trainNo });
}

export function wordPrice({ t }: Words, price: number): string {
  return t('rail.price', { price: price.toLocaleString('en') });
}

/** `faded` is for times that are of no use to the rider. */
export function colourOfTimes(delay: number | undefined, faded: boolean): Colour {
  if (faded) return 'muted';
  return delay ? 'soon' : 'text';
}

/** Nothing for a train whose delay isn't known. */
export function punctualityMark(
  { t }: Words,
  delay: number | undefined,
  cancelled: boolean,
): Mark | undefined {
  if (cancelled) return { label: t('rail.cancelled'), tone: 'urgent' };
  if (delay === undefined) return undefined;
  return delay > 0
    ? { label: t('rail.late', { minutes: delay }), tone: 'soon' }
    : { label: t('rail.onTime'), tone: 'brand' };
}

/** Only for a train that leaves soon. */
export function wordCountdown(
  { t }: Words,
  { expectedAt, left }: Standing,
  now: Instant,
): string | undefined {
  const minutes = Math.ceil((expectedAt - now) / MINUTE);
  if (left || minutes > SOON_MINUTES) return undefined;
  return minutes > 0 ? t('rail.leavesIn', { minutes }) : t('rail.leavesNow');
}

export function seatMarks({ t }: Words, seats: Seats | undefined): Mark[] {
  return (['standard', 'business'] as const).flatMap((cabin) => {
    const status = seats?.[cabin];
    if (!status) return [];
    const label = t(`rail.seats.${status}`, { cabin: t(`rail.cabins.${cabin}`) });
    return { label, tone: SEAT_TONES[status] };
  });
}
