import { formatClock } from '@lailo/transit';
import type { Journey } from '@lailo/transit/rail';
import { unbroken, type Words } from '../../../i18n/useWords.ts';
import { marks, punctualityMark, wordTrain, type Mark } from '../wording.ts';

interface Moment {
  countdown: string | undefined;
  leavesTomorrow: boolean;
}

export function journeyMarks(words: Words, journey: Journey, moment: Moment): Mark[] {
  const { t } = words;
  const { train, change, cancelled } = journey;
  const punctuality = punctualityMark(words, journey.delay, cancelled);
  if (cancelled) return marks(punctuality);
  return marks(
    train.chartered && { label: t('rail.chartered'), tone: 'plain' },
    change?.atRisk === false && { label: t('rail.oneChange'), tone: 'plain' },
    change?.atRisk && { label: t('rail.changeAtRisk'), tone: 'urgent' },
    journey.fastest && { label: t('rail.fastest'), tone: 'brand' },
    moment.leavesTomorrow && { label: t('rail.afterMidnight'), tone: 'lastBus' },
    journey.last && { label: t('rail.last'), tone: 'lastBus' },
    journey.left && { label: t('rail.left'), tone: 'plain' },
    !!moment.countdown && { label: moment.countdown, tone: 'soon' },
    punctuality,
  );
}

/** 原定 08:37 – 11:31・2A 月台 */
export function wordBoarding({ t, dotted }: Words, journey: Journey): string {
  const { train, change, delay, expectedArrival } = journey;
  const { arr } = change?.train ?? train;
  const retimed = !!delay || formatClock(expectedArrival) !== arr;
  const platform = journey.left || journey.cancelled ? undefined : train.platform;
  return dotted(
    retimed && t('rail.scheduled', { time: `${train.dep} – ${arr}` }),
    platform && t('rail.platform', { platform }),
  );
}

/** 在瑞芳轉 09:02 的區間 4707 次・等 12 分 */
export function wordChange(
  words: Words,
  { train, waitMinutes }: NonNullable<Journey['change']>,
  station: string,
): string {
  const { t } = words;
  return words.dotted(
    t('rail.changeAt', { station, time: train.dep, train: wordTrain(words, train) }),
    waitMinutes > 0 && t('rail.wait', { duration: unbroken(words.duration(waitMinutes)) }),
  );
}
