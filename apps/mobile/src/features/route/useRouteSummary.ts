import { allHolidays, scheduleOfRoute } from '@lailo/network';
import {
  bandsDuring,
  minBy,
  MINUTE,
  type Direction,
  type Pattern,
  type Route,
} from '@lailo/transit';
import { useBundled } from '../../hooks/useBundled.ts';
import { useClock } from '../../hooks/useClock.ts';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';

/** 臺北市・臺北客運・4–6 分一班 */
export function useRouteSummary(route: Route, patterns: Pattern[], direction: Direction): string {
  const { t, say, dotted } = useWords();
  const places = usePlaceNames();
  const holidays = useBundled(allHolidays, []);
  const bands = useBundled(scheduleOfRoute, [route.id])?.bands.filter((band) =>
    patterns.some((pattern) => pattern.id === band.patternId && pattern.direction === direction),
  );
  const band = useClock((now) => {
    const running =
      bands && holidays ? bandsDuring({ from: now, to: now + MINUTE }, bands, holidays) : [];
    return minBy(running, (each) => each.band.maxMinutes)?.band;
  });

  const minutes = band && [...new Set([band.minMinutes, band.maxMinutes])].join('–');
  return dotted(
    route.road ? t(`common.roads.${route.road}`) : places.city(route.region),
    route.operators.map((operator) => say(operator.name)).join(t('common.listComma')),
    // A metro line's services overlap, so no single headway holds along it.
    route.mode !== 'metro' && minutes && t('route.every', { minutes }),
  );
}
