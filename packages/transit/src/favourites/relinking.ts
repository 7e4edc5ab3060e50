import { minBy } from '../collections.ts';
import { distanceMetres, HEADINGS } from '../geo.ts';
import type { Stop, StopService } from '../network.ts';
import { foldText, type Name } from '../text.ts';
import {
  markRoute,
  starredRoute,
  starredStop,
  type Favourite,
  type RouteMark,
  type Starred,
  type StopMark,
} from './model.ts';

/** How far a stop that keeps its name or its id may have moved. */
export const MOVED_METRES = 300;
/** A stop with a new name and a new id is the same one only if it stands on the same spot. */
const RENAMED_METRES = 20;
/** An eighth of a turn weighs as much as this distance. */
const METRES_PER_TURN = 15;

const sameName = (a: Name, b: Name): boolean => foldText(a.zh) === foldText(b.zh);

function firstFilled(...choices: StopService[][]): StopService[] {
  return choices.find((services) => services.length > 0) ?? [];
}

/** In eighths of a turn, from 0 to 4. */
function turnsBetween(a: StopMark, b: StopMark): number {
  if (!a.heading || !b.heading) return a.heading === b.heading ? 0 : 1;
  const steps = Math.abs(HEADINGS.indexOf(a.heading) - HEADINGS.indexOf(b.heading));
  return Math.min(steps, HEADINGS.length - steps);
}

/** Whether the stop that now has a mark's id is still the one that was marked. Ids get reused. */
export function isStillMarked(mark: StopMark, stop: Stop): boolean {
  return distanceMetres(mark, stop) <= MOVED_METRES && turnsBetween(mark, stop) <= 2;
}

function goesSameWay(mark: RouteMark, { route, headsign }: StopService): boolean {
  return !!mark.headsign && sameName(mark.name, route.name) && sameName(mark.headsign, headsign);
}

/**
 * A favourite's stop, from the services around where it stood. It is the one across the road only
 * when the rider's route now calls there on its way to the same place.
 */
export function recogniseStop(
  { stop: mark, routes }: Starred,
  around: readonly StopService[],
): Stop | undefined {
  const sameSide = around.filter(({ stop }) => isStillMarked(mark, stop));
  const named = sameSide.filter(({ stop }) => sameName(mark.name, stop.name));
  const renamed = sameSide.filter(
    ({ stop }) => distanceMetres(mark, stop) <= RENAMED_METRES && turnsBetween(mark, stop) <= 1,
  );
  const alike = firstFilled(named, renamed);
  const taken = alike.filter(({ route, direction }) =>
    routes.some((own) => own.direction === direction && sameName(own.name, route.name)),
  );
  const sameWay = around.filter(
    (service) =>
      sameName(mark.name, service.stop.name) && routes.some((own) => goesSameWay(own, service)),
  );
  return minBy(
    firstFilled(sameWay, taken, alike),
    ({ stop }) => distanceMetres(mark, stop) + turnsBetween(mark, stop) * METRES_PER_TURN,
  )?.stop;
}

function recogniseRoute(mark: RouteMark, services: readonly StopService[]): RouteMark {
  const named = services.filter(({ route }) => sameName(route.name, mark.name));
  const sameWay = named.filter((service) => goesSameWay(mark, service));
  const found = minBy(
    firstFilled(
      sameWay,
      named,
      services.filter(({ route }) => route.id === mark.id),
    ),
    ({ route, direction }) =>
      2 * Number(route.id !== mark.id) + Number(direction !== mark.direction),
  );
  return found ? { ...markRoute(found.route, found.direction), headsign: found.headsign } : mark;
}

/**
 * A favourite in the ids of the bundle that `stop` and its `services` come from. The rider changed
 * nothing, so `updatedAt` stays.
 */
export function relinkFavourite(
  favourite: Favourite,
  stop: Stop,
  services: readonly StopService[],
): Favourite {
  const routes = favourite.routes.map((mark) => recogniseRoute(mark, services));
  const route = favourite.kind === 'route' && routes[0];
  return { ...favourite, ...(route ? starredRoute(route, stop) : starredStop(stop, routes)) };
}
