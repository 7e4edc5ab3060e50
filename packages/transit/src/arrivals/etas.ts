import type { Eta } from '../live.ts';
import type { Schedule } from '../schedule.ts';
import type { Holidays } from '../service-days.ts';
import type { Instant } from '../time.ts';
import { gatherNews } from './call-news.ts';
import type { RouteLayout } from './layout.ts';
import { outlookAt } from './outlook.ts';
import { patternDay } from './pattern-day.ts';
import type { EstimateReport } from './reports.ts';
import { trackedArrival } from './tracked.ts';
import { untrackedArrival } from './untracked.ts';

export interface TimetabledRoute {
  layout: RouteLayout;
  schedule: Schedule;
  holidays: Holidays;
}

/** One ETA for each call of a route, as things stood when `reports` were fetched. */
export function readEtas(
  { layout, schedule, holidays }: TimetabledRoute,
  reports: readonly EstimateReport[],
  fetchedAt: Instant,
  onlyStopId?: string,
): Eta[] {
  const routeNews = gatherNews(layout, reports, fetchedAt);
  const days = new Map(
    layout.patterns.map((pattern) => [pattern, patternDay(pattern, schedule, holidays, fetchedAt)]),
  );
  const wanted = layout.sharedCalls.filter(
    ([{ call }]) => !onlyStopId || call.stop.id === onlyStopId,
  );
  return wanted.map((shared) => {
    const [{ pattern, call }] = shared;
    const scene = {
      shared,
      routeNews,
      days,
      news: routeNews.get(call)!,
      outlook: outlookAt(shared, days, fetchedAt),
      now: fetchedAt,
    };
    return {
      routeId: pattern.routeId,
      direction: pattern.direction,
      stopId: call.stopId,
      visit: call.visit > 1 ? call.visit : undefined,
      ...(trackedArrival(scene) ?? untrackedArrival(scene)),
    };
  });
}
