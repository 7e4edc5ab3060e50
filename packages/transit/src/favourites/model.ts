import type { Ledger, LedgerItem } from '../ledger/index.ts';
import type { Direction, Route, Stop, StopService } from '../network.ts';
import type { Name } from '../text.ts';

export const MAX_FAVOURITES = 50;
export const MAX_PINS = 4;

/** Enough of a stop to find it again in a bundle whose ids have changed. */
export type StopMark = Pick<Stop, 'id' | 'name' | 'lat' | 'lon' | 'heading'>;

/** The same for a route direction, among those at one stop. */
export interface RouteMark extends Pick<Route, 'id' | 'name'> {
  direction: Direction;
  /** Noted at each match with a bundle. It outlasts a direction's number. */
  headsign?: Name | undefined;
}

/** What was starred. */
export interface Starred {
  kind: 'stop' | 'route';
  refId: string;
  direction?: Direction | undefined;
  /** The stop itself, or the one at which a route's ETA is shown. */
  stop: StopMark;
  /** The route itself, or those that a stop is narrowed to. None means all. */
  routes: RouteMark[];
}

export interface Favourite extends Starred, LedgerItem {
  order: number;
  pinnedToWidget: boolean;
  createdAt: string;
}

/** Its items are in the rider's order. */
export type FavouriteList = Ledger<Favourite>;

function markStop({ id, name, lat, lon, heading }: StopMark): StopMark {
  return { id, name, lat, lon, heading };
}

export function markRoute(
  { id, name }: Pick<Route, 'id' | 'name'>,
  direction: Direction,
): RouteMark {
  return { id, name, direction };
}

export function starredStop(stop: StopMark, routes: RouteMark[] = []): Starred {
  return { kind: 'stop', refId: stop.id, stop: markStop(stop), routes };
}

export function starredRoute(route: RouteMark, stop: StopMark): Starred {
  const { id: refId, direction } = route;
  return { kind: 'route', refId, direction, stop: markStop(stop), routes: [route] };
}

export function findFavourite(
  { items }: FavouriteList,
  { kind, refId, direction }: Starred,
): Favourite | undefined {
  return items.find(
    (other) => other.kind === kind && other.refId === refId && other.direction === direction,
  );
}

export function isRouteOf({ route, direction }: StopService, mark: RouteMark): boolean {
  return route.id === mark.id && direction === mark.direction;
}

/** The rows of a favourite. Routes that end at the stop are left out unless nothing else calls. */
export function servicesOfFavourite(
  { stop, routes }: Pick<Starred, 'stop' | 'routes'>,
  services: readonly StopService[],
): StopService[] {
  const chosen = services.filter(
    (service) =>
      service.stop.id === stop.id &&
      (routes.length === 0 || routes.some((mark) => isRouteOf(service, mark))),
  );
  const leaving = chosen.filter((service) => !service.terminates);
  return leaving.length > 0 ? leaving : chosen;
}
