import { addDays, dateOf, formatClock, type PatternCall } from '@lailo/transit';
import { serviceResumes, waysThrough } from '@lailo/transit/timetable';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, type ReactElement } from 'react';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Banner } from '../../kit/index.ts';
import { useTimetabled } from './useTimetabled.ts';

/** For a stop with no more buses today: when they start again, if the timetable says. */
export const FirstBusBanner = memo(function FirstBusBanner(way: PatternCall): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const timetabled = useTimetabled(way.pattern.routeId, way.pattern.id);
  if (!timetabled) return null;
  const { patterns, schedule, holidays } = timetabled;
  const first = serviceResumes(waysThrough(way, patterns), schedule, holidays, now);
  if (!first) return null;

  const [today, date] = [dateOf(now), dateOf(first.at)];
  const named = {
    [today]: t('timetable.resumes.today'),
    [addDays(today, 1)]: t('timetable.resumes.tomorrow'),
  };
  const message = t(`timetable.resumes.${first.estimated ? 'about' : 'at'}`, {
    day: named[date] ?? words.day(date),
    time: formatClock(first.at),
    stop: words.say(way.call.stop.name),
  });
  return <Banner glyph={Sunrise} tone="brand" message={message} />;
});
