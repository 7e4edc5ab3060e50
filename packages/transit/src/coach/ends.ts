import { minBy } from '../collections.ts';
import type { Call } from '../network.ts';
import { ranked } from '../ranking.ts';

export interface RideEnds {
  board: Call;
  alight: Call;
}

/** What makes a stop the one to name, among the several that a coach makes in a place. */
export interface Standing {
  nextDoor: boolean;
  terminal: boolean;
  routes: number;
}

/** The stops of a place, by `Stop.id`. */
export type Catchment = ReadonlyMap<string, Standing>;

export const canBoard = (call: Pick<Call, 'boarding'>): boolean => call.boarding !== 'alightOnly';
export const canAlight = (call: Pick<Call, 'boarding'>): boolean => call.boarding !== 'boardOnly';

/** The place's own stops, then terminals, then the route's end, then the busiest. */
function foremost(calls: Call[], place: Catchment, routeEnd: Call | undefined): Call | undefined {
  return ranked(calls, (call) => {
    const { nextDoor, terminal, routes } = place.get(call.stop.id)!;
    return [nextDoor, !terminal, call !== routeEnd, -routes];
  })[0];
}

/** Where to board and alight, if the pattern can be ridden so. Ties go to the shorter ride. */
export function chooseEnds(
  calls: readonly Call[],
  from: Catchment,
  to: Catchment,
): RideEnds | undefined {
  const exits = calls.filter((call) => to.has(call.stop.id) && canAlight(call));
  const lastExit = exits.at(-1)?.order ?? 0;
  const entries = calls.filter(
    (call) => call.order < lastExit && from.has(call.stop.id) && canBoard(call),
  );
  const board = foremost(entries.reverse(), from, calls[0]);
  if (!board) return undefined;
  const onward = exits.filter((call) => call.order > board.order);
  return { board, alight: foremost(onward, to, calls.at(-1))! };
}

/** The calls at which a ride on the pattern can start. */
export function boardingCalls(calls: readonly Call[]): Call[] {
  const lastExit = calls.filter(canAlight).at(-1)?.order ?? 0;
  return calls.filter((call) => call.order < lastExit && canBoard(call));
}

export function alightingCalls(calls: readonly Call[], board: Call): Call[] {
  return calls.filter((call) => call.order > board.order && canAlight(call));
}

/** The ride that can be taken which is nearest to the one asked for: the longest by default. */
export function nearestEnds(
  calls: readonly Call[],
  boardOrder = 1,
  alightOrder = Infinity,
): RideEnds | undefined {
  const board = minBy(boardingCalls(calls), (call) => Math.abs(call.order - boardOrder));
  if (!board) return undefined;
  const exits = alightingCalls(calls, board);
  return { board, alight: exits.find((call) => call.order === alightOrder) ?? exits.at(-1)! };
}
