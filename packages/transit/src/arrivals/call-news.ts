import { groupBy, uniqueBy } from '../collections.ts';
import type { Call, PatternCall } from '../network.ts';
import { MINUTE, SECOND, type Instant } from '../time.ts';
import type { RouteLayout } from './layout.ts';
import { isCurrent, type EstimateReport, type ReportedBus } from './reports.ts';

/** A row that promised a bus this long ago, and has not been renewed, is about one that has gone. */
const GONE_AFTER = 2 * MINUTE;
/** Estimates of one bus at different stops disagree by about this much. */
export const SLACK = MINUTE;

export interface ExpectedBus extends Omit<ReportedBus, 'seconds'> {
  due: Instant;
  reportedAt: Instant;
  patternId: string | undefined;
  tracked: boolean;
}

/** What the feed says about one shared call. */
export interface CallNews {
  reports: EstimateReport[];
  /** Each bus once, soonest first. */
  buses: ExpectedBus[];
}

export type RouteNews = ReadonlyMap<Call, CallNews>;

/** Once a bus has passed, its last estimate stays in the feed beside the row that replaced it. */
function withoutReplaced(reports: EstimateReport[]): EstimateReport[] {
  return reports.filter(
    ({ subRouteId, at }) =>
      !reports.some((other) => other.subRouteId === subRouteId && other.at > at),
  );
}

function busesIn(report: EstimateReport, { pattern }: PatternCall): ExpectedBus[] {
  const tracked = report.state === 'running';
  if (!tracked && report.state !== 'notDeparted') return [];
  return report.buses.map(({ seconds, plate, last }) => ({
    due: report.at + seconds * SECOND,
    reportedAt: report.at,
    patternId: report.subRouteId === pattern.subRouteId ? pattern.id : undefined,
    plate,
    last,
    tracked,
  }));
}

/** Every call of the route has an entry, and calls that share an ETA share it. */
export function gatherNews(
  layout: RouteLayout,
  reports: readonly EstimateReport[],
  fetchedAt: Instant,
): RouteNews {
  const reportsByCall = groupBy(
    reports.filter((report) => isCurrent(report, fetchedAt)),
    (report) => layout.locate(report),
  );
  const routeNews = new Map<Call, CallNews>();
  for (const shared of layout.sharedCalls) {
    const news: CallNews = { reports: [], buses: [] };
    for (const place of shared) {
      routeNews.set(place.call, news);
      for (const report of withoutReplaced(reportsByCall.get(place) ?? [])) {
        news.reports.push(report);
        news.buses.push(
          ...busesIn(report, place).filter(({ due }) => due > fetchedAt - GONE_AFTER),
        );
      }
    }
    if (news.buses.length > 1) {
      news.buses.sort((a, b) => a.due - b.due);
      news.buses = uniqueBy(news.buses, (bus) => bus.plate ?? bus.due);
    }
  }
  return routeNews;
}
