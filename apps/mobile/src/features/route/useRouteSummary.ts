import { allHolidays, scheduleOfRoute } from '@lailo/network';
import {
  bandsDuring,
  minBy,
  MINUTE,
  timeFromFirstStop,
  type Call,
  type Direction,
  type Pattern,
  type Route,
} from '@lailo/transit';
import { useBundled } from '../../hooks/useBundled.ts';
import { useClock } from '../../hooks/useClock.ts';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { wordHeadway } from '../timetable/wording.ts';

const OPERATORS_NAMED = 2;

/** 臺北市・每 4–6 分一班・臺北客運 */
export function useRouteSummary(
  route: Route,
  patterns: Pattern[],
  direction: Direction,
  riderCall: Call | undefined,
): string {
  const words = useWords();
  const { t, say, dotted } = words;
  const places = usePlaceNames();
  const holidays = useBundled(allHolidays, []);
  const bands = useBundled(scheduleOfRoute, [route.id])?.bands.filter((band) =>
    patterns.some((pattern) => pattern.id === band.patternId && pattern.direction === direction),
  );
  const band = useClock((now) => {
    // The buses now reaching the rider left the first stop a while ago.
    const from = now - (riderCall ? timeFromFirstStop(riderCall) : 0);
    const running =
      bands && holidays ? bandsDuring({ from, to: from + MINUTE }, bands, holidays) : [];
    return minBy(running, (each) => each.band.maxMinutes)?.band;
  });

  const operators = route.operators.map((operator) => say(operator.name));
  return dotted(
    route.road ? t(`common.roads.${route.road}`) : places.city(route.region),
    // A metro line's services overlap, so no single headway holds along it.
    route.mode !== 'metro' && band && wordHeadway(words, band),
    operators.length > OPERATORS_NAMED
      ? t('route.operators', { first: operators[0], others: operators.length - 1 })
      : words.listed(operators),
  );
}
