import { uniqueBy } from '../collections.ts';
import type { ServiceAlert } from '../live.ts';
import type { Pattern, Route } from '../network.ts';
import type { Period } from '../service-days.ts';
import { foldText } from '../text.ts';
import { DAY, type Instant } from '../time.ts';

/** Tomorrow's detour is worth knowing about today. */
const NOTICE = DAY;

/** As in `TPE16111`, or in an operator's `Taipei-100`. */
const REGION_PREFIX = /^([A-Z]{3}|[A-Za-z]+-)/;

export interface AlertReport extends Period {
  alert: ServiceAlert;
  /** False for a notice that all is normal. */
  disrupts: boolean;
  /** Ids without their region's prefix. The bundle has none for stations, so those go by name. */
  scope: Record<'routes' | 'subRoutes' | 'stops' | 'stations' | 'operators', string[]>;
}

/** The narrowest part of the scope decides: a detour also names its operator. */
function concerns({ scope }: AlertReport, route: Route, patterns: readonly Pattern[]): boolean {
  const { routes, subRoutes, stops, stations, operators } = scope;
  const names = (ids: string[], id: string): boolean => ids.includes(id.replace(REGION_PREFIX, ''));
  if (routes.length + subRoutes.length > 0) {
    return names(routes, route.id) || patterns.some((each) => names(subRoutes, each.subRouteId));
  }
  if (stops.length + stations.length > 0) {
    const stationNames = stations.map(foldText);
    return patterns
      .flatMap(({ calls }) => calls)
      .some(
        ({ stopId, stop }) => names(stops, stopId) || stationNames.includes(foldText(stop.name.zh)),
      );
  }
  return operators.length === 0 || route.operators.some(({ id }) => names(operators, id));
}

/** Those of its region's alerts that a rider of the route should see at `now`. */
export function alertsOfRoute(
  reports: readonly AlertReport[],
  route: Route,
  patterns: readonly Pattern[],
  now: Instant,
): ServiceAlert[] {
  const alerts = reports
    .filter(({ disrupts, from, to }) => disrupts && from - NOTICE <= now && now < to)
    .filter((report) => concerns(report, route, patterns))
    .map(({ alert }) => alert);
  return uniqueBy(alerts, ({ id }) => id);
}
